import {
  createMaintenancePlan,
  createMaintenanceWindow,
  deleteMaintenancePlan,
  endMaintenanceWindow,
  updateMaintenancePlan,
} from '../../api';
import { defineAction } from '../actionDefinition';

export const maintenanceActions = {
  createMaintenancePlan: defineAction(createMaintenancePlan, 'maintenance.plans.createTitle'),
  updateMaintenancePlan: defineAction(updateMaintenancePlan, 'maintenance.plans.editTitle'),
  deleteMaintenancePlan: defineAction(deleteMaintenancePlan, 'maintenance.plans.delete'),
  createMaintenanceWindow: defineAction(createMaintenanceWindow, 'maintenance.windows.startTitle'),
  endMaintenanceWindow: defineAction(endMaintenanceWindow, 'maintenance.windows.endAction'),
};
