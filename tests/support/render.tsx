import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { App } from '@/app/app';
import { Providers } from '@/app/providers';
import type { Me } from '@/lib/api/generated';
import { QueryProvider } from '@/lib/api/query-provider';
import { restoreSession, saveSession } from '@/lib/auth/session-store';

import { API_URL, fakeApi } from './fake-api';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { advanceTimers } from './timers';
import { buildWorker } from './users';

const TAB_NAMES = ['Map', 'MyTasks', 'Earnings', 'Settings', 'Tasks', 'Reviews', 'Payouts'];

interface RenderOptions {
  /** The signed-in user: a verified worker by default, and null for signed out. */
  user?: Me | null;
  params?: object;
  device?: FakeDevice;
}

export async function signIn(device: FakeDevice, user: Me) {
  await restoreSession(device.secureStore);
  await saveSession(user.id, { access_token: 'access-1', refresh_token: 'refresh-1' });
  fakeApi.setRoute('GET /me', user);
}

function buildNavigationState(name: string, params: object | undefined, user: Me | null) {
  if (!user)
    return { routes: name === 'Welcome' ? [{ name }] : [{ name: 'Welcome' }, { name, params }] };
  const tabsName = user.role === 'operator' ? 'OperatorTabs' : 'WorkerTabs';
  const createTabs = (tab: object) => ({ name: tabsName, state: { routes: [tab] } });
  // Settings makes no requests of its own, so it is the screen under the one being tested.
  return TAB_NAMES.includes(name)
    ? { routes: [createTabs({ name, params })] }
    : { routes: [createTabs({ name: 'Settings' }), { name, params }] };
}

/** Starts the whole app, as a launch does. With `name` it opens on that route or tab. */
export async function renderScreen(name?: string, options: RenderOptions = {}) {
  const { user = buildWorker(), params, device = createFakeDevice() } = options;
  if (user) await signIn(device, user);
  const initialState = name ? buildNavigationState(name, params, user) : undefined;
  render(<App apiUrl={API_URL} device={device} initialNavigationState={initialState} />);
  await advanceTimers();
  await waitFor(() => expect(screen.queryByTestId('account-loading')).toBeNull());
  return { device };
}

/** Renders a component that needs no navigator. */
export async function renderComponent(element: ReactElement, device = createFakeDevice()) {
  render(
    <Providers device={device}>
      <QueryProvider>{element}</QueryProvider>
    </Providers>,
  );
  await advanceTimers();
  return { device };
}

export function setOnline(device: FakeDevice, isOnline: boolean) {
  fakeApi.isOffline = !isOnline;
  act(() => device.network.setConnected(isOnline));
}
