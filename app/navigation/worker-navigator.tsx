import { AssignmentScreen } from '@/app/assignments/assignment-screen';
import { CompletionReportScreen } from '@/app/assignments/completion-report-screen';
import { TermsScreen } from '@/app/assignments/terms/terms-screen';
import { BankAccountScreen } from '@/app/earnings/bank-account-screen';
import { EarningsTotalsScreen } from '@/app/earnings/earnings-totals-screen';
import { PayoutDetailScreen } from '@/app/earnings/payout-detail-screen';
import { TaskDetailScreen } from '@/app/map/task-detail-screen';
import { IdUploadScreen } from '@/app/onboarding/id-upload-screen';
import { ProfileSetupScreen } from '@/app/onboarding/profile-setup-screen';
import { RoutePlannerScreen } from '@/app/route-planning/route-planner-screen';
import { DeleteAccountScreen } from '@/app/settings/delete-account-screen';
import { EditProfileScreen } from '@/app/settings/edit-profile-screen';
import type { Me } from '@/lib/api/generated';
import { useMe } from '@/lib/api/me';
import { useSavedTermsQueries } from '@/lib/api/terms';
import { useWorkerTabBadges } from '@/lib/live/tab-badges';
import { useAccountBanners } from '@/lib/live/use-account-banners';
import { useDeadlineBanners } from '@/lib/live/use-deadline-banners';
import { useLiveConnection } from '@/lib/live/use-live-connection';
import { useOfflineSync } from '@/lib/offline-queue/use-offline-sync';

import { accountScreens } from './account-screens';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';
import { WorkerTabs } from './worker-tabs';

/** Onboarding resumes at the first step that the worker has not finished. */
function getInitialRouteName(me: Me) {
  if (me.full_name === null) return 'ProfileSetup';
  return me.identity_status === null ? 'IdUpload' : 'WorkerTabs';
}

export function WorkerNavigator() {
  const me = useMe();
  useOfflineSync();
  useSavedTermsQueries();
  useLiveConnection();
  useAccountBanners();
  useDeadlineBanners();
  // Records what has been seen during onboarding too, before the tabs are mounted.
  useWorkerTabBadges();
  return (
    <Stack.Navigator
      initialRouteName={getInitialRouteName(me)}
      screenOptions={STACK_SCREEN_OPTIONS}
    >
      <Stack.Screen name="WorkerTabs" component={WorkerTabs} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      <Stack.Screen name="IdUpload" component={IdUploadScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="RoutePlanner" component={RoutePlannerScreen} />
      <Stack.Screen name="ActiveTask" component={AssignmentScreen} />
      <Stack.Screen name="CompletionReport" component={CompletionReportScreen} />
      <Stack.Screen name="AssignmentDetail" component={AssignmentScreen} />
      <Stack.Screen name="AssignmentTerms" component={TermsScreen} />
      <Stack.Screen name="BankAccount" component={BankAccountScreen} />
      <Stack.Screen name="PayoutDetail" component={PayoutDetailScreen} />
      <Stack.Screen name="EarningsTotals" component={EarningsTotalsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
