import { act } from '@testing-library/react-native';

/** Runs the pending promises and the timers due within `durationMs`, and renders the result. */
export async function advanceTimers(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
