import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { MyTasksScreen } from '@/app/assignments/my-tasks-screen';
import { EarningsScreen } from '@/app/earnings/earnings-screen';
import { MapScreen } from '@/app/map/map-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { useWorkerTabBadges } from '@/lib/live/tab-badges';
import type { WorkerTabParams } from '@/lib/navigation/routes';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<WorkerTabParams>();

export function WorkerTabs() {
  const isFocused = useIsFocused();
  // The navigator keeps this screen's `route` object when the tab changes, so it causes no render.
  const [focusedTabName, setFocusedTabName] = useState<string>();
  const badges = useWorkerTabBadges(isFocused ? focusedTabName : undefined);
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => setFocusedTabName(route.name) })}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen
        name="MyTasks"
        component={MyTasksScreen}
        options={{ tabBarBadge: badges.MyTasks }}
        listeners={({ navigation }) => ({
          tabPress(event) {
            if (!badges.areUnseenDecisionsFinal) return;
            event.preventDefault();
            navigation.navigate('MyTasks', { tab: 'done' });
          },
        })}
      />
      <Tabs.Screen
        name="Earnings"
        component={EarningsScreen}
        options={{ tabBarBadge: badges.Earnings }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ tabBarBadge: badges.Settings }}
      />
    </Tabs.Navigator>
  );
}
