import { restoreSession, saveSession, useSessionStore } from '@/lib/auth/session-store';
import { LiveClient } from '@/lib/live/live-client';
import { createErrorResponse, fakeApi } from '@/tests/support/fake-api';
import { createFakeDevice } from '@/tests/support/fake-device';

const BOX = { west: 139, south: 35, east: 140, north: 36 };

async function connectClient() {
  const { secureStore, webSocket } = createFakeDevice();
  await restoreSession(secureStore);
  await saveSession('worker-1', { access_token: 'access-1', refresh_token: 'refresh-1' });
  const client = new LiveClient(webSocket, 'ws://api.test/events', jest.fn());
  client.connect();
  return { client, webSocket };
}

/** Returns the time until the next connection attempt. */
function measureRetryDelayMs(): number {
  const startTime = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
});

it('sends the token first, then the boxes that were set before the connection opened', async () => {
  const { client, webSocket } = await connectClient();
  client.setBoxes([BOX]);

  webSocket.acceptConnection();

  expect(webSocket.getConnection().sentMessages).toEqual([
    { type: 'authenticate', access_token: 'access-1' },
    { type: 'subscribe', boxes: [BOX] },
  ]);
});

it('doubles the retry delay up to 30 s', async () => {
  const { webSocket } = await connectClient();

  const delaysMs = Array.from({ length: 8 }, () => {
    webSocket.dropConnection();
    return measureRetryDelayMs();
  });

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the retry delay after a successful connection', async () => {
  const { webSocket } = await connectClient();
  webSocket.dropConnection();
  jest.advanceTimersToNextTimer();

  webSocket.acceptConnection();
  webSocket.dropConnection();

  expect(measureRetryDelayMs()).toBe(500);
});

it('replaces a connection that does not open within 15 s', async () => {
  const { webSocket } = await connectClient();

  jest.advanceTimersByTime(15_500);

  expect(webSocket.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('replaces a connection that receives nothing for 60 s', async () => {
  const { webSocket } = await connectClient();
  webSocket.acceptConnection();

  jest.advanceTimersByTime(60_500);

  expect(webSocket.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('keeps a connection that receives heartbeats', async () => {
  const { webSocket } = await connectClient();
  webSocket.acceptConnection();

  jest.advanceTimersByTime(50_000);
  webSocket.receiveMessage({ type: 'heartbeat' });
  jest.advanceTimersByTime(50_000);

  expect(webSocket.connections).toHaveLength(1);
});

it('reconnects with a refreshed token after close code 4401', async () => {
  fakeApi.setRoute('POST /auth/refresh', { access_token: 'access-2', refresh_token: 'refresh-2' });
  const { webSocket } = await connectClient();

  webSocket.dropConnection(4401);
  await jest.advanceTimersByTimeAsync(500);
  webSocket.acceptConnection();

  expect(webSocket.getConnection().sentMessages[0].access_token).toBe('access-2');
});

it('ends the session when the refresh after close code 4401 is refused', async () => {
  fakeApi.setRoute('POST /auth/refresh', createErrorResponse(401, 'unauthenticated'));
  const { webSocket } = await connectClient();

  webSocket.dropConnection(4401);
  await jest.advanceTimersByTimeAsync(100);

  expect(useSessionStore.getState().session).toBeNull();
});

it('cancels a pending retry on disconnect', async () => {
  const { client, webSocket } = await connectClient();
  webSocket.dropConnection();

  client.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(webSocket.connections).toHaveLength(1);
});
