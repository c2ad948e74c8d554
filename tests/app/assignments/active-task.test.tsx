import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as textModule from '@/components/ui/text';
import type { AssignmentDetail } from '@/lib/api/generated';
import { HOUR_MS, MINUTE_MS } from '@/lib/format/dates';
import { buildMapLink } from '@/lib/geo/map-link';
import { serveAssignments } from '@/tests/support/assignment-server';
import { buildAssignment } from '@/tests/support/assignments';
import { createErrorResponse, fakeApi, FakeResponse, neverRespond } from '@/tests/support/fake-api';
import { createFakeDevice, DEVICE_POSITION } from '@/tests/support/fake-device';
import { pressControl } from '@/tests/support/forms';
import { renderScreen, setOnline } from '@/tests/support/render';
import { advanceTimers } from '@/tests/support/timers';

const DETAIL_ROUTE = 'GET /assignments/assignment-1';
const START_ROUTE = 'POST /assignments/assignment-1/start';
const CANCEL_ROUTE = 'POST /assignments/assignment-1/cancel';
const METERS_PER_DEGREE_LATITUDE = 111_195;
const ILLUSTRATED_STEPS = [
  {
    order: 1,
    text: 'Check the entrance',
    image_path: 'manual/1',
    image_url: 'https://storage.test/1',
  },
];
const params = { assignmentId: 'assignment-1' };

async function openActiveTask(
  overrides: Partial<AssignmentDetail> = {},
  device = createFakeDevice(),
) {
  serveAssignments(buildAssignment(overrides));
  await renderScreen('ActiveTask', { params, device });
  await screen.findByText('Check bulbs');
  return device;
}

const listStartBodies = () => fakeApi.getRequests(START_ROUTE).map(({ body }) => body);
const moveNorth = (meters: number) => ({
  lat: DEVICE_POSITION.lat + meters / METERS_PER_DEGREE_LATITUDE,
});

function advanceDeviceClock(durationMs: number) {
  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + durationMs);
}

afterEach(() => {
  if (jest.isMockFunction(Date.now)) jest.mocked(Date.now).mockRestore();
  focusManager.setFocused(undefined);
});

it('shows a skeleton while loading', async () => {
  fakeApi.setRoute(DETAIL_ROUTE, neverRespond);
  await renderScreen('ActiveTask', { params });
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it('loads on Retry after an error', async () => {
  fakeApi.setRoute(DETAIL_ROUTE, createErrorResponse(500, 'internal_error'));
  await renderScreen('ActiveTask', { params });
  const retryButton = await screen.findByLabelText('Retry');
  serveAssignments(buildAssignment());
  fireEvent.press(retryButton);
  expect(await screen.findByText('Check bulbs')).toBeOnTheScreen();
});

describe('countdown', () => {
  it('redraws nothing else on a tick', async () => {
    const textSpy = jest.spyOn(textModule, 'Text');
    await openActiveTask();
    await screen.findByText('Saved for offline');
    const waitForTick = async () => {
      const digits = screen.getByText(/^23:5\d:\d\d$/).props.children.props.children;
      await waitFor(() => expect(screen.queryByText(digits)).not.toBeOnTheScreen());
    };
    await waitForTick();
    textSpy.mockClear();

    await waitForTick();

    const redrawnTexts = textSpy.mock.calls.map(([{ children }]) => children);
    textSpy.mockRestore();
    expect(redrawnTexts).toContain('Time left to report');
    for (const text of redrawnTexts)
      expect(text).toMatch(/^(Time left to report|23:5.*|Report by .*)$/);
  });

  it('is right at once after time in the background', async () => {
    setOnline(await openActiveTask(), false);
    act(() => focusManager.setFocused(false));
    advanceDeviceClock(5 * HOUR_MS);
    act(() => focusManager.setFocused(true));
    expect(screen.getByText(/^18:59:\d\d$/)).toBeOnTheScreen();
  });

  it.each([2, -2])(
    'follows the server when the device clock is off by %d hours',
    async (errorHours) => {
      const serverNow = Date.now() - errorHours * HOUR_MS;
      const assignment = buildAssignment({
        deadline_at: new Date(serverNow + 90 * MINUTE_MS).toISOString(),
      });
      fakeApi.setRoute(
        DETAIL_ROUTE,
        new FakeResponse(200, assignment, { 'x-server-time': new Date(serverNow).toISOString() }),
      );
      await renderScreen('ActiveTask', { params });
      expect(await screen.findByText(/^01:(29|30):\d\d$/)).toBeOnTheScreen();
    },
  );

  it('changes to the expired state at the deadline, without a network', async () => {
    setOnline(await openActiveTask(), false);
    advanceDeviceClock(24 * HOUR_MS);
    expect(await screen.findByText('This task has expired')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Report completion')).toBeNull();
  });
});

describe('Start', () => {
  it('sends the position without a warning within 300 m', async () => {
    await openActiveTask(moveNorth(299));
    await pressControl('Start');
    await waitFor(() => expect(listStartBodies()).toMatchObject([DEVICE_POSITION]));
  });

  it('warns beyond 300 m before it sends anything', async () => {
    await openActiveTask(moveNorth(301));
    await pressControl('Start');
    expect(await screen.findByText('You’re 300 m from the site')).toBeOnTheScreen();
    expect(listStartBodies()).toEqual([]);
  });

  it('continues beyond 300 m on confirmation', async () => {
    await openActiveTask(moveNorth(301));
    await pressControl('Start');
    await pressControl('Start anyway');
    await waitFor(() => expect(listStartBodies()).toMatchObject([DEVICE_POSITION]));
  });

  it('records no position when location is denied', async () => {
    const device = await openActiveTask();
    device.location.getPermission.mockResolvedValue('blocked');
    await pressControl('Start');
    await screen.findByText('Started without your location.');
    await waitFor(() =>
      expect(listStartBodies()).toEqual([{ client_started_at: expect.any(String) }]),
    );
  });

  it('shows as started while offline', async () => {
    setOnline(await openActiveTask(), false);
    await pressControl('Start');
    expect(await screen.findByText(/^Started \d/)).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  it('sends nothing when the dialog is declined', async () => {
    await openActiveTask();
    await pressControl('Cancel');
    await pressControl('Keep task');
    await advanceTimers();
    expect(fakeApi.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  async function cancelOffline() {
    const device = await openActiveTask();
    setOnline(device, false);
    await pressControl('Cancel');
    await pressControl('Cancel task');
    return device;
  }

  it('shows an offline cancellation at once', async () => {
    await cancelOffline();
    expect(
      await screen.findByText('The cancellation is sent when you’re back online.'),
    ).toBeOnTheScreen();
  });

  it('sends an offline cancellation on reconnect', async () => {
    const device = await cancelOffline();
    setOnline(device, true);
    await waitFor(() => expect(fakeApi.getRequests(CANCEL_ROUTE)).toHaveLength(1));
  });
});

it('hands the address to the map app', async () => {
  const device = await openActiveTask({ address: '東京都港区' });
  await pressControl('Navigate');
  expect(device.browser.openExternalUrl).toHaveBeenCalledWith(
    buildMapLink(DEVICE_POSITION, '東京都港区'),
  );
});

it('says so when no map app opens', async () => {
  const device = await openActiveTask();
  device.browser.openExternalUrl.mockRejectedValue(new Error('no handler'));
  await pressControl('Navigate');
  expect(await screen.findByText('Couldn’t open a map app.')).toBeOnTheScreen();
});

it('opens a manual image in the viewer', async () => {
  await openActiveTask({ manual_steps: ILLUSTRATED_STEPS });
  await pressControl('Enlarge the image of step 1');
  expect(await screen.findByLabelText('Close')).toBeOnTheScreen();
});

it('saves the manual on Retry after a failed download', async () => {
  const device = createFakeDevice();
  device.photoFiles.downloadPhoto.mockRejectedValueOnce(new Error('connection lost'));
  await openActiveTask({ manual_steps: ILLUSTRATED_STEPS }, device);
  await screen.findByText('Not saved for offline');
  await pressControl('Retry');
  expect(await screen.findByText('Saved for offline')).toBeOnTheScreen();
});

it('shows the manual and the entry codes after a restart in which the assignment cannot be fetched', async () => {
  const device = await openActiveTask({ access_notes: 'Door code 1234' });
  await screen.findByText('Saved for offline');
  screen.unmount();
  fakeApi.reset();
  await renderScreen('ActiveTask', { params, device });
  expect(await screen.findByText('Door code 1234')).toBeOnTheScreen();
  expect(screen.getByText('Check the stairs')).toBeOnTheScreen();
});

it('carries ticked steps and photos into the report', async () => {
  await openActiveTask({ started_at: new Date().toISOString() });
  await pressControl('Check the entrance');
  await pressControl('Take a photo');
  await pressControl('Choose from gallery');
  await screen.findByText('Steps 1 / 2 · Photos 1 / 2');
  await pressControl('Report completion');
  await screen.findByText('Checklist');
  expect(screen.getByLabelText('Check the entrance')).toBeChecked();
  expect(screen.getByLabelText('View photo 1')).toBeOnTheScreen();
});
