import { alarms } from './alarms';
import { auth } from './auth';
import { common } from './common';
import { earlyWarnings } from './earlyWarnings';
import { energy, energyErrors } from './energy';
import { equipment } from './equipment';
import { errors } from './errors';
import { inspections, inspectionsErrors } from './inspections';
import { location, locationErrors } from './location';
import { maintenance, maintenanceErrors } from './maintenance';
import { notifications } from './notifications';
import { photos } from './photos';
import { portfolio } from './portfolio';
import { queue } from './queue';
import { reports, reportsErrors } from './reports';
import { scan } from './scan';
import { settings } from './settings';
import { setup, setupErrors } from './setup';
import { staff, staffErrors } from './staff';
import { workOrders, workOrdersErrors } from './workOrders';

export const en = {
  alarms,
  auth,
  common,
  earlyWarnings,
  energy,
  equipment,
  inspections,
  location,
  maintenance,
  notifications,
  photos,
  portfolio,
  queue,
  reports,
  scan,
  settings,
  setup,
  staff,
  workOrders,
  errors: {
    ...errors,
    ...energyErrors,
    ...inspectionsErrors,
    ...locationErrors,
    ...maintenanceErrors,
    ...reportsErrors,
    ...setupErrors,
    ...staffErrors,
    ...workOrdersErrors,
  },
};
