import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type WorkerTabParams = {
  Map: undefined;
  MyTasks: { tab?: 'active' | 'reported' | 'done' | 'closed' } | undefined;
  Earnings: undefined;
  Settings: undefined;
};

export type OperatorTabParams = {
  Tasks: undefined;
  Reviews: { queue?: 'reports' | 'identity' } | undefined;
  Payouts: { tab?: 'batches' | 'waiting' } | undefined;
  Settings: undefined;
};

export type RootStackParams = {
  // Signed out
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: { email?: string } | undefined;

  // Signed in
  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  About: undefined;

  // Worker
  WorkerTabs: NavigatorScreenParams<WorkerTabParams> | undefined;
  ProfileSetup: undefined;
  IdUpload: undefined;
  TaskDetail: { taskId: string };
  RoutePlanner: undefined;
  ActiveTask: { assignmentId: string };
  CompletionReport: { assignmentId: string };
  AssignmentDetail: { assignmentId: string };
  AssignmentTerms: { assignmentId: string };
  BankAccount: undefined;
  PayoutDetail: { payoutId: string };
  EarningsTotals: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;

  // Operator
  OperatorTabs: NavigatorScreenParams<OperatorTabParams> | undefined;
  OperatorTask: { taskId: string };
  TaskEditor:
    | { taskId: string; mode: 'edit' | 'duplicate' | 'editSeries'; initialStep?: 'availability' }
    | undefined;
  TaskSeries: { seriesId: string };
  IdentityReview: { documentId: string };
  /** With `hasDefects`, a decision opens the next report that has a defect note. */
  ReportReview: { reportId: string; hasDefects?: boolean };
  PayoutBatch: { batchId: string };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
