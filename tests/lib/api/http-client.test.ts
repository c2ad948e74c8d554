import { onlineManager } from '@tanstack/react-query';

import { watchConnectivity } from '@/lib/api/connectivity';
import { getErrorMessage } from '@/lib/api/errors';
import { getHealth, getMe, signIn } from '@/lib/api/generated';
import { httpClient } from '@/lib/api/http-client';
import { getServerNow, restoreServerClockOffset } from '@/lib/api/server-clock';
import { endSession, restoreSession, saveSession, useSessionStore } from '@/lib/auth/session-store';
import {
  createErrorResponse,
  fakeApi,
  FakeResponse,
  failWithNetworkError,
  failWithTimeout,
} from '@/tests/support/fake-api';
import { createFakeDevice } from '@/tests/support/fake-device';
import { buildWorker } from '@/tests/support/users';

const UNAUTHENTICATED = createErrorResponse(401, 'unauthenticated');
const OLD_TOKENS = { access_token: 'access-1', refresh_token: 'refresh-1' };
const NEW_TOKENS = { access_token: 'access-2', refresh_token: 'refresh-2' };

let device;

beforeEach(async () => {
  device = createFakeDevice();
  await restoreSession(device.secureStore);
  await saveSession('worker-1', OLD_TOKENS);
});

describe('with an expired access token', () => {
  beforeEach(() => {
    fakeApi.setRoute('GET /me', ({ authorization }) =>
      authorization === 'Bearer access-2' ? buildWorker() : UNAUTHENTICATED,
    );
    fakeApi.setRoute('POST /auth/refresh', NEW_TOKENS);
  });

  it('repeats the request with the refreshed token', async () => {
    expect((await getMe()).data.id).toBe('worker-1');
  });

  it('refreshes once for five concurrent 401s', async () => {
    await Promise.all(Array.from({ length: 5 }, () => getMe()));

    expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('keeps the refreshed tokens across a restart', async () => {
    await getMe();

    await restoreSession(device.secureStore);

    expect(useSessionStore.getState().session?.refreshToken).toBe('refresh-2');
  });

  it('ends the session when the refresh gets a 401', async () => {
    fakeApi.setRoute('POST /auth/refresh', UNAUTHENTICATED);

    await expect(getMe()).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(useSessionStore.getState().session).toBeNull();
  });

  it.each([
    ['a network error', failWithNetworkError],
    ['a 503', createErrorResponse(503, 'service_unavailable')],
  ])('keeps the session when the refresh gets %s', async (_, reply) => {
    fakeApi.setRoute('POST /auth/refresh', reply);

    await expect(getMe()).rejects.toThrow();

    expect(useSessionStore.getState().session?.refreshToken).toBe('refresh-1');
  });

  it('gives up after a second 401', async () => {
    fakeApi.setRoute('GET /me', UNAUTHENTICATED);

    await expect(getMe()).rejects.toThrow();

    expect(fakeApi.getRequests('GET /me')).toHaveLength(2);
  });

  it('does not repeat a request as the next user', async () => {
    fakeApi.setRoute('GET /me', async () => {
      await endSession();
      await saveSession('worker-2', NEW_TOKENS);
      return UNAUTHENTICATED;
    });

    await expect(getMe()).rejects.toThrow();

    expect(fakeApi.getRequests('GET /me')).toHaveLength(1);
  });
});

it('sends no token to a public route', async () => {
  fakeApi.setRoute('POST /auth/login', NEW_TOKENS);

  await signIn({ body: { email: 'hanako@example.com', password: 'password' } });

  expect(fakeApi.requests[0].authorization).toBeUndefined();
});

it('times out after 15 seconds', () => {
  expect(httpClient.defaults.timeout).toBe(15_000);
});

it('reports a timeout with its own code', async () => {
  fakeApi.setRoute('GET /me', failWithTimeout);

  await expect(getMe()).rejects.toMatchObject({ code: 'timeout' });
});

it("treats a captive portal's 200 as a network error", async () => {
  fakeApi.setRoute('GET /me', new FakeResponse(200, '<html>', { 'x-server-time': undefined }));

  await expect(getMe()).rejects.toMatchObject({ code: 'network' });
});

it('shows the generic message for an error code from a newer server', async () => {
  fakeApi.setRoute('GET /me', new FakeResponse(409, { code: 'new_code', message: 'new' }));

  expect(await getMe().catch(getErrorMessage)).toBe('Something went wrong. Try again.');
});

it.each([2, -2])(
  'corrects a device clock that is off by %d hours after a restart',
  async (hours) => {
    const serverTime = Date.now() + hours * 3_600_000;
    const headers = { 'x-server-time': new Date(serverTime).toISOString() };
    fakeApi.setRoute('GET /health', new FakeResponse(200, {}, headers));

    await getHealth();
    await restoreServerClockOffset();

    expect(Math.abs(getServerNow() - serverTime)).toBeLessThan(10_000);
  },
);

it('goes back online when the server answers although the system reports no network', async () => {
  fakeApi.setRoute('GET /health', { status: 'ok' });
  device.network.setConnected(false);
  const stopWatching = watchConnectivity(device.network);

  await jest.advanceTimersByTimeAsync(5000);
  stopWatching();

  expect(onlineManager.isOnline()).toBe(true);
});

it('starts signed out when the secure store cannot decrypt', async () => {
  device.secureStore.getItem.mockRejectedValue(new Error('Could not decrypt the value'));

  await restoreSession(device.secureStore);

  expect(useSessionStore.getState().session).toBeNull();
});
