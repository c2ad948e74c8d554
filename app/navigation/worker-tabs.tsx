import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MyTasksScreen } from '@/app/assignments/my-tasks-screen';
import { EarningsScreen } from '@/app/earnings/earnings-screen';
import { MapScreen } from '@/app/map/map-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import type { WorkerTabParams } from '@/lib/navigation/routes';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<WorkerTabParams>();

export function WorkerTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="MyTasks" component={MyTasksScreen} />
      <Tabs.Screen name="Earnings" component={EarningsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
