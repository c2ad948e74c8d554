import { NavigationContainer, type NavigationContainerProps } from '@react-navigation/native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { useMeQuery } from '@/lib/api/me';

import { OperatorNavigator } from './operator-navigator';
import { SignedOutNavigator } from './signed-out-navigator';
import { WorkerNavigator } from './worker-navigator';

export type InitialNavigationState = NavigationContainerProps['initialState'];

function SignedInNavigator({ initialState }: { initialState: InitialNavigationState }) {
  const meQuery = useMeQuery();
  return (
    <Screen>
      {!meQuery.data && (
        <SafeAreaView edges={['top']} testID={meQuery.error ? undefined : 'account-loading'} />
      )}
      <QueryContent query={meQuery}>
        {(me) => (
          <NavigationContainer initialState={initialState}>
            {me.role === 'operator' ? <OperatorNavigator /> : <WorkerNavigator />}
          </NavigationContainer>
        )}
      </QueryContent>
    </Screen>
  );
}

export function RootNavigator({
  isSignedIn,
  initialState,
}: {
  isSignedIn: boolean;
  initialState: InitialNavigationState;
}) {
  if (isSignedIn) return <SignedInNavigator initialState={initialState} />;
  return (
    <NavigationContainer initialState={initialState}>
      <SignedOutNavigator />
    </NavigationContainer>
  );
}
