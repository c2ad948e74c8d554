import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { getBoundsAround, getBoundsCenter, getBoundsRadiusMeters } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/distance';
import { createErrorResponse, fakeApi, neverRespond } from '@/tests/support/fake-api';
import { createFakeDevice, DEVICE_POSITION } from '@/tests/support/fake-device';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildTaskChangedEvent, buildTaskSummary } from '@/tests/support/tasks';
import { buildWorker } from '@/tests/support/users';

const TASK = buildTaskSummary();
const TASK_PIN = '¥500, Check bulbs';
const TOKYO_STATION = { lat: 35.6812, lng: 139.7671 };
const SHIBUYA = { name: '渋谷駅', lat: 35.658, lng: 139.7016, kind: 'station', context: '東京都' };

beforeEach(() => {
  fakeApi.setRoute('GET /tasks', [TASK]);
  fakeApi.setRoute('GET /places/search', [SHIBUYA]);
});

afterEach(() => jest.useRealTimers());

function findButton(name: string | RegExp) {
  return screen.findByLabelText(name);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await findButton(name));
  await act(async () => {});
}

function createDeviceWithPermission(permission: string) {
  const device = createFakeDevice();
  device.location.getPermission.mockResolvedValue(permission);
  return device;
}

function getTargetBounds() {
  return screen.getByTestId('map-view').props.targetBounds;
}

function getLastSearch() {
  const { bbox = '', ...filters } = fakeApi.getRequests('GET /tasks').at(-1)!.query;
  const [west = 0, south = 0, east = 0, north = 0] = bbox.split(',').map(Number);
  return { center: getBoundsCenter({ west, south, east, north }), filters };
}

function matchPosition({ lat, lng }: Position) {
  return { lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) };
}

function panTo(position: Position) {
  fireEvent(screen.getByTestId('map-view'), 'boundsChange', getBoundsAround(position, 700), {
    isGesture: true,
  });
}

async function chooseShibuya() {
  fireEvent.changeText(await screen.findByRole('searchbox'), 'しぶや');
  await pressButton(/^渋谷駅/);
}

async function applyRewardFilter() {
  await pressButton('Filters');
  await pressButton('¥800+');
  await pressButton('Show tasks');
}

async function restartApp(options?: Parameters<typeof renderScreen>[1]) {
  screen.unmount();
  return renderScreen('Map', options);
}

describe('markers', () => {
  it('shows the card of a pressed pin with its distance', async () => {
    await renderScreen('Map');
    await pressButton(TASK_PIN);

    expect(await findButton(/^Check bulbs, ¥500, 15 min, 220 m/)).toBeOnTheScreen();
  });

  it('hides the card after a press on the map', async () => {
    await renderScreen('Map');
    await pressButton(TASK_PIN);

    fireEvent(screen.getByTestId('map-view'), 'mapPress', DEVICE_POSITION);

    expect(screen.queryByText('Check bulbs')).toBeNull();
  });

  it('shows every task of one address behind one pin', async () => {
    fakeApi.setRoute('GET /tasks', [
      TASK,
      buildTaskSummary({ id: 'task-2', title: 'Sweep', reward_yen: 800 }),
    ]);
    await renderScreen('Map');
    await pressButton('2 tasks here, up to ¥800');

    expect(screen.getAllByText(/^(Sweep|Check bulbs)$/)).toHaveLength(2);
  });

  it('zooms in on a pressed cluster', async () => {
    fakeApi.setRoute(
      'GET /tasks',
      Array.from({ length: 7 }, (_, index) =>
        buildTaskSummary({ id: `task-${index}`, lat: TASK.lat + index * 0.00005 }),
      ),
    );
    await renderScreen('Map');
    await pressButton('7 tasks, zoom in');

    expect(getBoundsRadiusMeters(getTargetBounds())).toBeLessThan(100);
  });

  it('shows the server’s cluster counts when the result is truncated', async () => {
    fakeApi.setRoute(
      'GET /tasks',
      Array.from({ length: 200 }, (_, index) => buildTaskSummary({ id: `task-${index}` })),
    );
    fakeApi.setRoute('GET /tasks/clusters', [{ ...DEVICE_POSITION, count: 1234 }]);
    await renderScreen('Map');

    expect(await screen.findByText('1,234')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('does not search after a pan', async () => {
    await renderScreen('Map');
    await findButton(TASK_PIN);

    panTo(SHIBUYA);
    await findButton('Search this area');

    expect(getLastSearch().center).toEqual(matchPosition(DEVICE_POSITION));
  });

  it('searches the visible area on "Search this area"', async () => {
    await renderScreen('Map');
    await findButton(TASK_PIN);

    panTo(SHIBUYA);
    await pressButton('Search this area');

    expect(getLastSearch().center).toEqual(matchPosition(SHIBUYA));
  });

  it('shows progress while searching', async () => {
    fakeApi.setRoute('GET /tasks', neverRespond);
    await renderScreen('Map');

    expect(await screen.findByText('Searching…')).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    fakeApi.setRoute('GET /tasks', []);
    await renderScreen('Map');

    expect(await screen.findByText('No tasks here yet — the area is expanding.')).toBeOnTheScreen();
  });

  it('recovers from a failed search on Retry', async () => {
    fakeApi.setRoute('GET /tasks', createErrorResponse(500, 'internal_error'));
    await renderScreen('Map');
    const retryButton = await findButton('Retry');

    fakeApi.setRoute('GET /tasks', [TASK]);
    fireEvent.press(retryButton);

    expect(await findButton(TASK_PIN)).toBeOnTheScreen();
  });

  it('lists tasks by distance from the worker', async () => {
    const nearTask = buildTaskSummary({ id: 'task-2', title: 'Sweep', ...DEVICE_POSITION });
    fakeApi.setRoute('GET /tasks', [TASK, nearTask]);
    await renderScreen('Map');
    await pressButton('Show as a list');

    const cards = await screen.findAllByRole('button', { name: /, 15 min/ });

    expect(cards.map((card) => card.props.accessibilityLabel.split(',')[0])).toEqual([
      'Sweep',
      'Check bulbs',
    ]);
  });
});

if (Platform.OS === 'android') {
  it('returns from the list to the map on the back button', async () => {
    await renderScreen('Map');
    await pressButton('Show as a list');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await findButton(TASK_PIN)).toBeOnTheScreen();
  });
}

describe('filters', () => {
  it('sends the applied filter', async () => {
    await renderScreen('Map');
    await applyRewardFilter();

    expect(getLastSearch().filters).toEqual({ minReward: '800' });
  });

  it('removes a filter with its chip', async () => {
    await renderScreen('Map');
    await applyRewardFilter();
    await pressButton('Remove filter: ¥800+');

    expect(await findButton('Filters')).toBeOnTheScreen();
  });

  it('says when only the filters hide tasks', async () => {
    fakeApi.setRoute('GET /tasks', ({ query }) => (query.minReward ? [] : [TASK]));
    await renderScreen('Map');
    await applyRewardFilter();

    expect(await screen.findByText('No tasks here match your filters.')).toBeOnTheScreen();
  });

  it('keeps filters after a restart', async () => {
    await renderScreen('Map');
    await applyRewardFilter();
    await restartApp();

    expect(await findButton('Remove filter: ¥800+')).toBeOnTheScreen();
  });

  it('does not share filters with another account', async () => {
    await renderScreen('Map');
    await applyRewardFilter();
    await restartApp({ user: buildWorker({ id: 'worker-2' }) });

    expect(await findButton('Filters')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('centres on the worker', async () => {
    const device = createFakeDevice();
    device.location.getCurrentPosition.mockResolvedValue({ lat: SHIBUYA.lat, lng: SHIBUYA.lng });
    await renderScreen('Map', { device });

    await waitFor(() => expect(getBoundsCenter(getTargetBounds())).toEqual(matchPosition(SHIBUYA)));
  });

  it('returns to the worker on the locate button', async () => {
    await renderScreen('Map');
    await pressButton('Search for a place');
    await chooseShibuya();
    await pressButton('Go to my location');

    expect(getBoundsCenter(getTargetBounds())).toEqual(matchPosition(DEVICE_POSITION));
  });

  it('gives the reason before it prompts', async () => {
    const { device } = await renderScreen('Map', {
      device: createDeviceWithPermission('undetermined'),
    });
    await screen.findByText('Find tasks near you');

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['undetermined', 'Use my location'],
    ['denied', 'Allow location'],
  ])('prompts from the banner when the permission is %s', async (permission, action) => {
    const { device } = await renderScreen('Map', {
      device: createDeviceWithPermission(permission),
    });
    await pressButton(action);

    expect(device.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('links to the system settings when the permission is blocked', async () => {
    const { device } = await renderScreen('Map', { device: createDeviceWithPermission('blocked') });
    await pressButton('Open Settings');

    expect(device.browser.openSystemSettings).toHaveBeenCalled();
  });

  it('notices a permission granted in the system settings', async () => {
    const { device } = await renderScreen('Map', { device: createDeviceWithPermission('blocked') });
    await findButton('Open Settings');

    device.location.getPermission.mockResolvedValue('granted');
    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));

    expect(await screen.findByLabelText('Your location')).toBeOnTheScreen();
  });

  it('keeps a dismissed banner hidden after a restart', async () => {
    const { device } = await renderScreen('Map', { device: createDeviceWithPermission('blocked') });
    await pressButton('Close');
    await restartApp({ device });
    await findButton(TASK_PIN);

    expect(screen.queryByText('Open Settings')).toBeNull();
  });

  it('says when location services are off', async () => {
    const device = createFakeDevice();
    device.location.hasServicesEnabled.mockResolvedValue(false);
    await renderScreen('Map', { device });

    expect(await screen.findByText('Location services are off')).toBeOnTheScreen();
  });

  it('says when the fix fails', async () => {
    const device = createFakeDevice();
    device.location.getCurrentPosition.mockRejectedValue(new Error('position is unavailable'));
    await renderScreen('Map', { device });

    expect(await screen.findByText('Couldn’t find your location')).toBeOnTheScreen();
  });

  it('says when the fix is slow', async () => {
    // React schedules its work with these; one left on the fake clock would stall later tests.
    jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
    const device = createFakeDevice();
    device.location.getCurrentPosition.mockImplementation(neverRespond);
    await renderScreen('Map', { device });
    await findButton(TASK_PIN);

    await act(() => jest.advanceTimersByTimeAsync(8000));

    expect(screen.getByText('Still finding your location')).toBeOnTheScreen();
  });

  it('ignores a fix that arrives after the worker has panned', async () => {
    const device = createFakeDevice();
    let resolveFix = (_position: Position) => {};
    device.location.getCurrentPosition.mockReturnValue(
      new Promise((resolve) => (resolveFix = resolve)),
    );
    await renderScreen('Map', { device });
    await findButton(TASK_PIN);
    const boundsBeforeFix = getTargetBounds();

    panTo(SHIBUYA);
    resolveFix(DEVICE_POSITION);
    await screen.findByLabelText('Your location');

    expect(getTargetBounds()).toBe(boundsBeforeFix);
  });

  it('opens on Tokyo Station at a first launch without location', async () => {
    await renderScreen('Map', { device: createDeviceWithPermission('blocked') });
    await findButton(TASK_PIN);

    expect(getLastSearch().center).toEqual(matchPosition(TOKYO_STATION));
  });

  it('opens on the last searched place without location', async () => {
    const { device } = await renderScreen('Map', { device: createDeviceWithPermission('blocked') });
    await pressButton('Search for a place');
    await chooseShibuya();
    await restartApp({ device });
    await screen.findByText('渋谷駅');

    expect(getBoundsCenter(getTargetBounds())).toEqual(matchPosition(SHIBUYA));
  });
});

describe('saved locations', () => {
  it('moves to Home with one tap after a restart', async () => {
    await renderScreen('Map');
    await pressButton('Set Home');
    await chooseShibuya();
    await restartApp();
    await findButton(TASK_PIN);
    await pressButton('Home');

    expect(getLastSearch().center).toEqual(matchPosition(SHIBUYA));
  });

  it('removes a saved location', async () => {
    await renderScreen('Map');
    await pressButton('Set Work');
    await pressButton(/^Use the centre of the map/);
    await pressButton('Search for a place');
    await pressButton('Change Work');
    await pressButton('Remove Work');

    expect(await findButton('Set Work')).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  async function renderConnectedMap() {
    const { device } = await renderScreen('Map');
    await screen.findByLabelText('Your location');
    act(() => device.webSocket.acceptConnection());
    return (message: object) => act(() => device.webSocket.receiveMessage(message));
  }

  it('removes a taken task without a request', async () => {
    const receiveMessage = await renderConnectedMap();
    await findButton(TASK_PIN);
    fakeApi.setRoute('GET /tasks', neverRespond);

    receiveMessage(buildTaskChangedEvent(TASK, false));

    await waitFor(() => expect(screen.queryByLabelText(TASK_PIN)).not.toBeOnTheScreen());
  });

  it.each([
    ['a task reopens', buildTaskChangedEvent(TASK, true)],
    ['the connection resumes', { type: 'refetch' }],
  ])('refetches when %s', async (_, message) => {
    fakeApi.setRoute('GET /tasks', []);
    const receiveMessage = await renderConnectedMap();
    await findButton('Search a wider area');
    fakeApi.setRoute('GET /tasks', [TASK]);

    receiveMessage(message);

    expect(await findButton(TASK_PIN)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function restartOffline() {
    const { device } = await renderScreen('Map');
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('user/worker-1/cache/queries')).toContain(TASK.title),
    );
    setOnline(device, false);
    return restartApp({ device });
  }

  it('shows the last result and a banner after a cold start', async () => {
    await restartOffline();

    expect(await findButton(TASK_PIN)).toBeOnTheScreen();
    expect(screen.getByText(/^Showing your last search/)).toBeOnTheScreen();
  });

  it('opens a cached task with Apply disabled', async () => {
    await restartOffline();
    await pressButton(TASK_PIN);
    await pressButton(/^Check bulbs/);

    expect(await findButton('Apply')).toBeDisabled();
  });

  it('searches again on reconnect', async () => {
    const { device } = await restartOffline();
    await findButton(TASK_PIN);
    fakeApi.setRoute('GET /tasks', [buildTaskSummary({ reward_yen: 900 })]);

    setOnline(device, true);

    expect(await findButton('¥900, Check bulbs')).toBeOnTheScreen();
  });
});
