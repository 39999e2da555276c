import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIsTechnician } from '@/hooks/useIsTechnician';
import { DevicesScreen } from '@/screens/devices/DevicesScreen';
import { usePendingPhotoRecovery } from '@/screens/guide/usePendingPhotoRecovery';
import { WorkOrdersScreen } from '@/screens/orders/WorkOrdersScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { RootScreenProps, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>): ReactElement {
  usePendingPhotoRecovery();
  const isTechnician = useIsTechnician();
  const onCreate = isTechnician ? () => navigation.navigate('NewOrder') : undefined;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} onCreate={onCreate} />}
    >
      <Tab.Screen name="WorkOrders" component={WorkOrdersScreen} />
      {isTechnician && <Tab.Screen name="Devices" component={DevicesScreen} />}
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
