import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';

import { configureApiClient } from '@/lib/api/http-client';
import { useMeQuery } from '@/lib/api/me';
import { QueryProvider } from '@/lib/api/query-provider';
import { buildUserKey } from '@/lib/storage/stored-value';
import { API_URL } from '@/tests/support/fake-api';
import { createFakeDevice } from '@/tests/support/fake-device';
import { signIn } from '@/tests/support/render';
import { buildWorker } from '@/tests/support/users';

const WORKER = buildWorker();

function MeQueryObserver() {
  useMeQuery();
  return null;
}

const flushThrottledWrites = () => act(() => jest.advanceTimersByTimeAsync(1000));
const readStoredCache = () => AsyncStorage.getItem(buildUserKey(WORKER.id, 'cache', 'queries'));

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  configureApiClient(API_URL);
  await signIn(createFakeDevice(), WORKER);
  render(
    <QueryProvider userId={WORKER.id}>
      <MeQueryObserver />
    </QueryProvider>,
  );
});

afterEach(() => jest.useRealTimers());

it('keeps the stored cache when the app unmounts without a sign-out', async () => {
  await flushThrottledWrites();
  await flushThrottledWrites();
  expect(await readStoredCache()).toContain(WORKER.email);

  screen.unmount();
  await flushThrottledWrites();

  expect(await readStoredCache()).toContain(WORKER.email);
});

it('drops a throttled write that is still pending when the app unmounts', async () => {
  await act(() => jest.advanceTimersByTimeAsync(10));

  screen.unmount();
  await AsyncStorage.clear();
  await flushThrottledWrites();

  expect(await readStoredCache()).toBeNull();
});
