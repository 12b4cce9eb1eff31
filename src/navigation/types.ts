import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EquipmentFilters } from '../hooks/equipment/useEquipment';
import type { EnergyType } from '../types/api';
import type { WorkOrderFormParams } from '../types/workOrderForm';

type TabParams = {
  Portfolio: undefined;
  ProjectDashboard: { projectId: string };
  MyWork: undefined;
  Alarms: { view: 'open' } | undefined;
  WorkOrders: { filter?: 'overdue' | 'unassigned'; assigneeId?: string } | undefined;
  Inspections: { view: 'today' | 'overdue' } | undefined;
  Equipment: { filters?: EquipmentFilters } | undefined;
  Energy: undefined;
  Staff: undefined;
  Settings: undefined;
  More: undefined;
};

type StackParams = {
  Main: NavigatorScreenParams<TabParams>;
  AlarmDetail: { alarmId: string };
  EarlyWarningDetail: { earlyWarningId: string };
  EquipmentDetail: { equipmentId: string; pointId?: string };
  FaultLocation: { equipmentId: string };
  WorkOrderDetail: { workOrderId: string };
  WorkOrderForm: WorkOrderFormParams;
  Round: { roundId: string };
  MonthlyReport: { projectId: string };
  EnergySettings: { projectId: string };
  Templates: undefined;
  TemplateForm: { projectId?: string; templateId?: string };
  ProjectSetup: { projectId: string };
  ProjectForm: { projectId?: string };
  BuildingForm: { projectId: string; buildingId?: string };
  FloorPlans: { buildingId: string };
  PlanPosition: { equipmentId: string };
  EquipmentSetup: { equipmentId: string };
  EquipmentForm: { projectId?: string; equipmentId?: string; code?: string };
  PointForm: { equipmentId: string; pointId?: string; pointKey?: string; energyType?: EnergyType };
  Thresholds: { pointId: string };
  GatewayDetail: { gatewayId: string };
  StaffDetail: { userId: string };
  StaffForm: { userId?: string; projectId?: string };
};

/** Every screen of the app, with its parameters. */
export type ScreenParams = TabParams & StackParams;
export type TabName = keyof TabParams;
export type TabArguments = { [Name in TabName]: [name: Name, params?: TabParams[Name]] }[TabName];
export type RouteProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()`. A tab is opened with `useOpenTab`, which works from any screen.
    interface RootParamList extends StackParams {}
  }
}
