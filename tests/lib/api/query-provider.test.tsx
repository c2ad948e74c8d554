import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';

import { useMeQuery } from '@/lib/api/me';
import { QueryProvider } from '@/lib/api/query-provider';
import { buildUserKey } from '@/lib/storage/stored-value';
import { createFakeDevice } from '@/tests/support/fake-device';
import { signIn } from '@/tests/support/render';
import { advanceTimers } from '@/tests/support/timers';
import { buildWorker } from '@/tests/support/users';

const WORKER = buildWorker();

function MeQueryObserver() {
  useMeQuery();
  return null;
}

const flushThrottledWrites = () => advanceTimers(1000);
const readStoredCache = () => AsyncStorage.getItem(buildUserKey(WORKER.id, 'cache', 'queries'));

beforeEach(async () => {
  await signIn(createFakeDevice(), WORKER);
  await renderAsync(
    <QueryProvider userId={WORKER.id}>
      <MeQueryObserver />
    </QueryProvider>,
  );
});

it('keeps the stored cache when the app unmounts without a sign-out', async () => {
  await flushThrottledWrites();
  await flushThrottledWrites();
  expect(await readStoredCache()).toContain(WORKER.email);

  await screen.unmountAsync();
  await flushThrottledWrites();

  expect(await readStoredCache()).toContain(WORKER.email);
});

it('drops a throttled write that is still pending when the app unmounts', async () => {
  await advanceTimers(10);

  await screen.unmountAsync();
  await AsyncStorage.clear();
  await flushThrottledWrites();

  expect(await readStoredCache()).toBeNull();
});
