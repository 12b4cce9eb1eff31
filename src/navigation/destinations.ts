import type { TabName } from './types';
import type { IconName } from '../components/ui';
import type { Role } from '../types/api';

export type Destination = Exclude<TabName, 'ProjectDashboard'>;

export const DESTINATION_ICONS: Record<Destination, [inactive: IconName, active: IconName]> = {
  Portfolio: ['business-outline', 'business'],
  MyWork: ['home-outline', 'home'],
  Alarms: ['notifications-outline', 'notifications'],
  WorkOrders: ['construct-outline', 'construct'],
  Inspections: ['clipboard-outline', 'clipboard'],
  Equipment: ['hardware-chip-outline', 'hardware-chip'],
  Energy: ['flash-outline', 'flash'],
  Staff: ['people-outline', 'people'],
  Settings: ['settings-outline', 'settings'],
  More: ['grid-outline', 'grid'],
};

const MANAGEMENT_DESTINATIONS: Destination[] = [
  'Portfolio',
  'Alarms',
  'WorkOrders',
  'Inspections',
  'Equipment',
  'Energy',
  'Staff',
  'Settings',
];

export const ROLE_DESTINATIONS: Record<Role, Destination[]> = {
  admin: MANAGEMENT_DESTINATIONS,
  manager: MANAGEMENT_DESTINATIONS,
  technician: [
    'Portfolio',
    'MyWork',
    'Alarms',
    'WorkOrders',
    'Inspections',
    'Equipment',
    'Settings',
  ],
};
