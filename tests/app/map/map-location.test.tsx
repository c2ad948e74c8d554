import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { getBoundsCenter } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/distance';
import { neverRespond } from '@/tests/support/fake-api';
import { createFakeDevice, DEVICE_POSITION } from '@/tests/support/fake-device';
import { pressControl } from '@/tests/support/forms';
import {
  chooseShibuya,
  findButton,
  getLastSearch,
  getTargetBounds,
  matchPosition,
  panTo,
  restartApp,
  serveMapRoutes,
  SHIBUYA,
  TASK_PIN,
} from '@/tests/support/map-screen';
import { renderScreen } from '@/tests/support/render';
import { advanceTimers } from '@/tests/support/timers';

const TOKYO_STATION = { lat: 35.6812, lng: 139.7671 };

beforeEach(serveMapRoutes);

function createDeviceWithPermission(permission: string) {
  const device = createFakeDevice();
  device.location.getPermission.mockResolvedValue(permission);
  return device;
}

describe('location', () => {
  it('centres on the worker', async () => {
    const device = createFakeDevice();
    device.location.getCurrentPosition.mockResolvedValue({ lat: SHIBUYA.lat, lng: SHIBUYA.lng });
    await renderScreen('Map', { device });

    await waitFor(() => expect(getBoundsCenter(getTargetBounds())).toEqual(matchPosition(SHIBUYA)));
  });

  it('returns to the worker on the locate button', async () => {
    await renderScreen('Map');
    await pressControl('Search for a place');
    await chooseShibuya();
    await pressControl('Go to my location');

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
    await pressControl(action);

    expect(device.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('links to the system settings when the permission is blocked', async () => {
    const { device } = await renderScreen('Map', { device: createDeviceWithPermission('blocked') });
    await pressControl('Open Settings');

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
    await pressControl('Close');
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
    const device = createFakeDevice();
    device.location.getCurrentPosition.mockImplementation(neverRespond);
    await renderScreen('Map', { device });
    await findButton(TASK_PIN);

    await advanceTimers(8000);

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
    await pressControl('Search for a place');
    await chooseShibuya();
    await restartApp({ device });
    await screen.findByText('渋谷駅');

    expect(getBoundsCenter(getTargetBounds())).toEqual(matchPosition(SHIBUYA));
  });
});

describe('saved locations', () => {
  it('moves to Home with one tap after a restart', async () => {
    await renderScreen('Map');
    await pressControl('Set Home');
    await chooseShibuya();
    await restartApp();
    await findButton(TASK_PIN);
    // The launch also searched around Home, and that result leaves the cache on a timer.
    await advanceTimers();
    await pressControl('Home');

    expect(getLastSearch().center).toEqual(matchPosition(SHIBUYA));
  });

  it('removes a saved location', async () => {
    await renderScreen('Map');
    await pressControl('Set Work');
    await pressControl(/^Use the centre of the map/);
    await pressControl('Search for a place');
    await pressControl('Change Work');
    await pressControl('Remove Work');

    expect(await findButton('Set Work')).toBeOnTheScreen();
  });
});
