import { Platform } from 'react-native';

import { computeTabCounts } from '@/lib/assignments/local-state';
import { readStartPosition, START_FIX_TIMEOUT_MS } from '@/lib/assignments/start-position';
import { formatCountdown, getTimeLeftTone } from '@/lib/assignments/time-left';
import { DAY_MS, HOUR_MS } from '@/lib/format/dates';
import { buildMapLink } from '@/lib/geo/map-link';
import type { QueuedReport } from '@/lib/offline-queue/records';
import { buildAssignment } from '@/tests/support/assignments';
import { createFakeDevice, DEVICE_POSITION } from '@/tests/support/fake-device';

it.each([
  [DAY_MS, '24:00:00'],
  [HOUR_MS + 61_999, '01:01:01'],
  [-1000, '00:00:00'],
])('formats %d ms as %s', (timeLeftMs, expected) => {
  expect(formatCountdown(timeLeftMs)).toBe(expected);
});

it.each([
  [3 * HOUR_MS, 'accent'],
  [3 * HOUR_MS - 1, 'warning'],
  [HOUR_MS, 'warning'],
  [HOUR_MS - 1, 'danger'],
])('tints %d ms left as %s', (timeLeftMs, expected) => {
  expect(getTimeLeftTone(timeLeftMs)).toBe(expected);
});

it('builds the platform’s map link with the address escaped', () => {
  expect(buildMapLink({ lat: 35.5, lng: 139.5 }, 'A&B (2F) #1')).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=35.5,139.5&q=A%26B%20%282F%29%20%231',
      android: 'geo:35.5,139.5?q=35.5,139.5(A%26B%20%282F%29%20%231)',
    }),
  );
});

it('falls back to the last known position when the fix times out', async () => {
  const { location } = createFakeDevice();
  location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
  location.getLastKnownPosition.mockResolvedValue(DEVICE_POSITION);
  const position = readStartPosition(location);
  await jest.advanceTimersByTimeAsync(START_FIX_TIMEOUT_MS);
  expect(await position).toEqual(DEVICE_POSITION);
});

describe('tab counts with a queued report', () => {
  const assignment = buildAssignment({ status: 'reported' });
  const actions = [{ type: 'report', assignment } as QueuedReport];
  const zeroCounts = { active: 0, reported: 0, done: 0, closed: 0 };

  it.each([
    ['active', [assignment], []],
    ['reported', [], [assignment]],
    ['closed', [], []],
  ])(
    'counts it once, as reported, when the server counts it as %s',
    (serverTab, held, serverReported) => {
      expect(
        computeTabCounts({ ...zeroCounts, [serverTab]: 1 }, held, serverReported, actions),
      ).toEqual({ ...zeroCounts, reported: 1 });
    },
  );
});
