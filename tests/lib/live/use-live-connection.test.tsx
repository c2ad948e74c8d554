import { focusManager, useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { SubscribedBox } from '@/lib/api/generated';
import { queryRoots } from '@/lib/api/query-keys';
import { useTaskEvents } from '@/lib/live/subscriptions';
import { useLiveConnection } from '@/lib/live/use-live-connection';
import { createFakeDevice } from '@/tests/support/fake-device';
import { renderComponent, signIn } from '@/tests/support/render';
import { buildWorker } from '@/tests/support/users';

const BOX = { west: 139, south: 35, east: 140, north: 36 };
const TASK_EVENT = { type: 'task_changed', task_id: 'task-1', lat: 35.5, lng: 139.5 };

async function renderConnection({
  box = BOX as SubscribedBox,
  root = 'me' as keyof typeof queryRoots,
} = {}) {
  const onTaskEvent = jest.fn();
  const fetchData = jest.fn().mockResolvedValue('data');
  function Subscriber() {
    useLiveConnection();
    useTaskEvents(box, onTaskEvent);
    useQuery({ queryKey: queryRoots[root], queryFn: fetchData, notifyOnChangeProps: [] });
    return null;
  }
  const device = createFakeDevice();
  await signIn(device, buildWorker());
  await renderComponent(<Subscriber />, device);
  act(() => device.webSocket.getConnection().handlers.onOpen());
  fetchData.mockClear();
  const receiveMessage = (message: object) =>
    act(async () => device.webSocket.receiveMessage(message));
  return { webSocket: device.webSocket, receiveMessage, onTaskEvent, fetchData };
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

it('connects to /events on the API host', async () => {
  const { webSocket } = await renderConnection();

  expect(webSocket.getConnection().url).toBe('ws://api.test/events');
});

it('subscribes a zoomed-out box clamped to the valid range', async () => {
  const { webSocket } = await renderConnection({ box: { ...BOX, east: 200, north: 90 } });

  expect(webSocket.getConnection().sentMessages.at(-1).boxes).toEqual([
    { ...BOX, east: 180, north: 85 },
  ]);
});

it('passes only the task changes inside the box to the listener', async () => {
  const { receiveMessage, onTaskEvent } = await renderConnection();

  await receiveMessage({ ...TASK_EVENT, lat: 34 });
  await receiveMessage(TASK_EVENT);

  expect(onTaskEvent.mock.calls).toEqual([[TASK_EVENT]]);
});

it.each([
  ['assignments', { type: 'refetch' }],
  ['assignments', { type: 'tasks_changed' }],
  ['operatorTasks', TASK_EVENT],
  ['reviews', { type: 'review_queue_changed' }],
  ['me', { type: 'account_changed', change: 'identity_approved' }],
  ['earnings', { type: 'account_changed', change: 'report_approved' }],
  ['payoutAccount', { type: 'account_changed', change: 'payout_failed' }],
] as const)('refetches %s after %j', async (root, message) => {
  const { receiveMessage, fetchData } = await renderConnection({ root });

  await receiveMessage(message);

  expect(fetchData).toHaveBeenCalledTimes(1);
});

it('refetches twice for a burst of events: at once, and after the interval', async () => {
  const { webSocket, fetchData } = await renderConnection({ root: 'operatorTasks' });

  act(() => Array.from({ length: 20 }, () => webSocket.receiveMessage(TASK_EVENT)));

  await waitFor(() => expect(fetchData).toHaveBeenCalledTimes(2));
});

it('closes in the background and reconnects in the foreground', async () => {
  const { webSocket } = await renderConnection();

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  expect(webSocket.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('closes on unmount', async () => {
  const { webSocket } = await renderConnection();

  screen.unmount();

  expect(webSocket.getConnection().isClosed).toBe(true);
});
