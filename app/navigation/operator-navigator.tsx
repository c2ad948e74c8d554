import { TaskEditorScreen } from '@/app/operator/editor/task-editor-screen';
import { IdentityReviewScreen } from '@/app/operator/identity/identity-review-screen';
import { PayoutBatchScreen } from '@/app/operator/payouts/payout-batch-screen';
import { ReportReviewScreen } from '@/app/operator/reviews/report-review-screen';
import { TaskSeriesScreen } from '@/app/operator/series/task-series-screen';
import { OperatorTaskScreen } from '@/app/operator/tasks/operator-task-screen';
import { useLiveConnection } from '@/lib/live/use-live-connection';

import { accountScreens } from './account-screens';
import { OperatorTabs } from './operator-tabs';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

export function OperatorNavigator() {
  useLiveConnection();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="OperatorTabs" component={OperatorTabs} />
      <Stack.Screen name="OperatorTask" component={OperatorTaskScreen} />
      <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
      <Stack.Screen name="TaskSeries" component={TaskSeriesScreen} />
      <Stack.Screen name="IdentityReview" component={IdentityReviewScreen} />
      <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
      <Stack.Screen name="PayoutBatch" component={PayoutBatchScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
