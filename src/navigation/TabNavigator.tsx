import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar } from './TabBar';
import type { ScreenParams } from './types';
import { useProfile } from '../hooks/session/useProfile';
import { AlarmsScreen } from '../screens/alarms/AlarmsScreen';
import { EnergyScreen } from '../screens/energy/EnergyScreen';
import { EquipmentScreen } from '../screens/equipment/EquipmentScreen';
import { InspectionsScreen } from '../screens/inspections/InspectionsScreen';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import { ProjectDashboardScreen } from '../screens/portfolio/ProjectDashboardScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { MyWorkScreen } from '../screens/workOrders/MyWorkScreen';
import { WorkOrdersScreen } from '../screens/workOrders/WorkOrdersScreen';

const Tab = createBottomTabNavigator<ScreenParams>();

export function TabNavigator(): ReactNode {
  const { canManage } = useProfile();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Portfolio" component={PortfolioScreen} />
      <Tab.Screen name="ProjectDashboard" component={ProjectDashboardScreen} />
      <Tab.Screen name="Alarms" component={AlarmsScreen} />
      <Tab.Screen name="WorkOrders" component={WorkOrdersScreen} />
      <Tab.Screen name="Inspections" component={InspectionsScreen} />
      <Tab.Screen name="Equipment" component={EquipmentScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
      {canManage ? (
        <>
          <Tab.Screen name="Energy" component={EnergyScreen} />
          <Tab.Screen name="Staff" component={StaffScreen} />
        </>
      ) : (
        <Tab.Screen name="MyWork" component={MyWorkScreen} />
      )}
    </Tab.Navigator>
  );
}
