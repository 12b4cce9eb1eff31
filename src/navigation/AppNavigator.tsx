import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { RailLayout } from './RailLayout';
import { ignoreStaleActions } from './stackRouter';
import { TabNavigator } from './TabNavigator';
import type { ScreenParams } from './types';
import { PushBanner } from '../components/notifications/PushBanner';
import { useProfile } from '../hooks/session/useProfile';
import { useOfflinePrefetch } from '../hooks/workOrders/useOfflinePrefetch';
import { AlarmDetailScreen } from '../screens/alarms/AlarmDetailScreen';
import { EarlyWarningDetailScreen } from '../screens/earlyWarnings/EarlyWarningDetailScreen';
import { EnergySettingsScreen } from '../screens/energy/EnergySettingsScreen';
import { EquipmentDetailScreen } from '../screens/equipment/EquipmentDetailScreen';
import { RoundScreen } from '../screens/inspections/RoundScreen';
import { TemplateFormScreen } from '../screens/inspections/TemplateFormScreen';
import { TemplatesScreen } from '../screens/inspections/TemplatesScreen';
import { FaultLocationScreen } from '../screens/location/FaultLocationScreen';
import { FloorPlansScreen } from '../screens/location/FloorPlansScreen';
import { PlanPositionScreen } from '../screens/location/PlanPositionScreen';
import { MonthlyReportScreen } from '../screens/reports/MonthlyReportScreen';
import { BuildingFormScreen } from '../screens/setup/BuildingFormScreen';
import { EquipmentFormScreen } from '../screens/setup/EquipmentFormScreen';
import { EquipmentSetupScreen } from '../screens/setup/EquipmentSetupScreen';
import { GatewayDetailScreen } from '../screens/setup/GatewayDetailScreen';
import { PointFormScreen } from '../screens/setup/PointFormScreen';
import { ProjectFormScreen } from '../screens/setup/ProjectFormScreen';
import { ProjectSetupScreen } from '../screens/setup/ProjectSetupScreen';
import { ThresholdsScreen } from '../screens/setup/ThresholdsScreen';
import { StaffDetailScreen } from '../screens/staff/StaffDetailScreen';
import { StaffFormScreen } from '../screens/staff/StaffFormScreen';
import { WorkOrderDetailScreen } from '../screens/workOrders/WorkOrderDetailScreen';
import { WorkOrderFormScreen } from '../screens/workOrders/WorkOrderFormScreen';
import { colors } from '../theme';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

const Stack = createNativeStackNavigator<ScreenParams>();

/** The signed-in app. A screen is registered only for the roles that may open it. */
export function AppNavigator(): ReactNode {
  const { isAdmin, canManage } = useProfile();
  useOfflinePrefetch();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        UNSTABLE_router={ignoreStaleActions}
        layout={(props) => <RailLayout {...props} />}
      >
        <Stack.Screen name="Main" component={TabNavigator} />
        <Stack.Screen name="AlarmDetail" component={AlarmDetailScreen} />
        <Stack.Screen name="EarlyWarningDetail" component={EarlyWarningDetailScreen} />
        <Stack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
        <Stack.Screen name="FaultLocation" component={FaultLocationScreen} />
        <Stack.Screen name="WorkOrderDetail" component={WorkOrderDetailScreen} />
        <Stack.Screen name="WorkOrderForm" component={WorkOrderFormScreen} />
        <Stack.Screen name="Round" component={RoundScreen} />
        {canManage && (
          <>
            <Stack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
            <Stack.Screen name="EnergySettings" component={EnergySettingsScreen} />
          </>
        )}
        {isAdmin && (
          <>
            <Stack.Screen name="Templates" component={TemplatesScreen} />
            <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
            <Stack.Screen name="ProjectSetup" component={ProjectSetupScreen} />
            <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
            <Stack.Screen name="BuildingForm" component={BuildingFormScreen} />
            <Stack.Screen name="FloorPlans" component={FloorPlansScreen} />
            <Stack.Screen name="PlanPosition" component={PlanPositionScreen} />
            <Stack.Screen name="EquipmentSetup" component={EquipmentSetupScreen} />
            <Stack.Screen name="EquipmentForm" component={EquipmentFormScreen} />
            <Stack.Screen name="PointForm" component={PointFormScreen} />
            <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
            <Stack.Screen name="GatewayDetail" component={GatewayDetailScreen} />
            <Stack.Screen name="StaffDetail" component={StaffDetailScreen} />
            <Stack.Screen name="StaffForm" component={StaffFormScreen} />
          </>
        )}
      </Stack.Navigator>
      <PushBanner />
    </NavigationContainer>
  );
}
