import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AssignmentTab } from '@/lib/api/generated';
import type { RootStackParams } from '@/lib/navigation/routes';

/** Returns the function that closes the stacked screens and shows a tab of My tasks. */
export function useOpenMyTasks(): (tab: AssignmentTab) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  return (tab) => navigation.popTo('WorkerTabs', { screen: 'MyTasks', params: { tab } });
}
