import { act } from '@testing-library/react-native';

const START_TIME = new Date('2027-01-11T03:00:00Z');

/** Time passes only while a test waits, so no result depends on the date or the machine's speed. */
export function installFakeTimers(): void {
  // React schedules its own work with the three functions that stay real.
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
  });
}

/** Runs the pending promises and the timers due within `durationMs`, and renders the result. */
export async function advanceTimers(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
