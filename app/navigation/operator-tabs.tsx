import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { PayoutsScreen } from '@/app/operator/payouts/payouts-screen';
import { ReviewsScreen } from '@/app/operator/reviews/reviews-screen';
import { TasksScreen } from '@/app/operator/tasks/tasks-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { useReviewCountsQuery } from '@/lib/api/report-reviews';
import type { OperatorTabParams, ScreenProps } from '@/lib/navigation/routes';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<OperatorTabParams>();

export function OperatorTabs({ navigation }: ScreenProps<'OperatorTabs'>) {
  const { data: counts } = useReviewCountsQuery();
  const reviewCount = counts && counts.report_count + counts.identity_document_count;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} onCreate={() => navigation.navigate('TaskEditor')} />}
    >
      <Tabs.Screen name="Tasks" component={TasksScreen} />
      <Tabs.Screen
        name="Reviews"
        component={ReviewsScreen}
        options={{ tabBarBadge: reviewCount }}
      />
      <Tabs.Screen name="Payouts" component={PayoutsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
