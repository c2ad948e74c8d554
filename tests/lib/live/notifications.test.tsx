import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AssignmentSummary, Me } from '@/lib/api/generated';
import { HOUR_MS, MINUTE_MS } from '@/lib/format/dates';
import { listKeysWithPrefix } from '@/lib/storage/stored-value';
import { useToastStore } from '@/lib/toast-store';
import { buildAssignment } from '@/tests/support/assignments';
import { buildReturnedAssignment } from '@/tests/support/corrections';
import { fakeApi } from '@/tests/support/fake-api';
import { renderScreen } from '@/tests/support/render';
import { buildWorker } from '@/tests/support/users';

const APPROVED_ASSIGNMENT = buildAssignment({
  id: 'assignment-1',
  title: 'Check bulbs',
  reward_yen: 500,
  status: 'approved',
  reviewed_at: '2027-03-01T03:00:00Z',
});
const PAYOUT = { id: 'payout-1', amount_yen: 1200, status: 'paid', created_at: '2027-03-05' };

interface ServerState {
  user?: Partial<Me>;
  active?: AssignmentSummary[];
  done?: AssignmentSummary[];
  payouts?: object[];
}

async function launchApp({ user, payouts = [], ...assignments }: ServerState = {}) {
  fakeApi.setRoute('GET /assignments', ({ query }) => ({
    items: assignments[query.tab as 'active' | 'done'] ?? [],
    next_cursor: null,
  }));
  fakeApi.setRoute('GET /payouts', { items: payouts, next_cursor: null });
  const { device } = await renderScreen('Map', { user: buildWorker(user) });
  await waitFor(() => expect(device.webSocket.connections).toHaveLength(1));
  await act(async () => device.webSocket.acceptConnection());
  await waitUntilSeenIdsAreStored();
  return {
    receiveChange: (change: string, subjectId = 'assignment-1') =>
      act(async () =>
        device.webSocket.receiveMessage({ type: 'account_changed', change, subject_id: subjectId }),
      ),
  };
}

async function waitUntilSeenIdsAreStored() {
  await waitFor(async () =>
    expect(await listKeysWithPrefix('user/worker-1/preferences/seen/')).toHaveLength(3),
  );
}

async function relaunchApp(state: ServerState) {
  screen.unmount();
  await launchApp(state);
}

function buildActiveAssignment(remainingMs: number) {
  const deadline = new Date(Date.now() + remainingMs + MINUTE_MS / 2);
  return buildAssignment({ title: 'Check bulbs', deadline_at: deadline.toISOString() });
}

describe('account banners', () => {
  it.each([
    ['identity_approved', /Your ID is verified/],
    ['identity_rejected', /We couldn’t verify your ID/],
    ['report_approved', '“Check bulbs” was approved. You earned ¥500.'],
    ['report_rejected', /“Check bulbs” wasn’t approved/],
    ['correction_requested', /“Check bulbs” needs a correction/],
    ['payout_paid', '¥1,200 is on its way to your bank.'],
    ['payout_failed', /Your payout didn’t go through/],
  ])('announces %s', async (change, expectedMessage) => {
    fakeApi.setRoute('GET /assignments/subject-1', APPROVED_ASSIGNMENT);
    fakeApi.setRoute('GET /payouts/subject-1', PAYOUT);
    const { receiveChange } = await launchApp();

    await receiveChange(change, 'subject-1');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('uses the generic message when the assignment cannot be fetched', async () => {
    const { receiveChange } = await launchApp();

    await receiveChange('report_approved');

    expect(await screen.findByText('Your report was approved.')).toBeOnTheScreen();
  });

  it('shows no banner when the preference is off', async () => {
    const { receiveChange } = await launchApp({ user: { notifications_enabled: false } });

    await receiveChange('identity_approved');

    expect(useToastStore.getState().toast).toBeNull();
  });
});

describe('deadline banners', () => {
  it.each([
    [40 * MINUTE_MS, '40 min left to report “Check bulbs”.'],
    [2 * HOUR_MS, '2 h left to report “Check bulbs”.'],
  ])('warns %d ms before the deadline', async (remainingMs, expectedMessage) => {
    await launchApp({ active: [buildActiveAssignment(remainingMs)] });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('does not warn more than 3 h before the deadline', async () => {
    await launchApp({ active: [buildActiveAssignment(3 * HOUR_MS + MINUTE_MS)] });

    expect(useToastStore.getState().toast).toBeNull();
  });

  it('does not warn when the preference is off', async () => {
    const active = [buildActiveAssignment(40 * MINUTE_MS)];

    await launchApp({ active, user: { notifications_enabled: false } });

    expect(useToastStore.getState().toast).toBeNull();
  });
});

describe('tab badges', () => {
  it.each<[string, ServerState, ServerState]>([
    ['My tasks, 1 new', {}, { done: [APPROVED_ASSIGNMENT] }],
    ['My tasks, 1 new', {}, { active: [buildReturnedAssignment()] }],
    ['Earnings, 1 new', {}, { payouts: [PAYOUT] }],
    ['Settings, 1 new', { user: { identity_status: 'pending' } }, {}],
  ])('shows "%s" for a change made while the app was closed', async (name, before, after) => {
    await launchApp(before);

    await relaunchApp(after);

    expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
  });

  it('shows no badge for the history on a new device', async () => {
    await launchApp({ done: [APPROVED_ASSIGNMENT], payouts: [PAYOUT] });

    expect(screen.queryByRole('tab', { name: /new/ })).toBeNull();
  });

  it.each<[RegExp, ServerState]>([
    [/^Done/, { done: [APPROVED_ASSIGNMENT] }],
    [/^Active/, { done: [APPROVED_ASSIGNMENT], active: [buildReturnedAssignment()] }],
  ])('opens My tasks on %s, which lists the most urgent decision', async (expectedTab, state) => {
    await launchApp();
    await relaunchApp(state);

    fireEvent.press(await screen.findByRole('tab', { name: /^My tasks, \d new/ }));

    expect(await screen.findByRole('tab', { name: expectedTab })).toBeSelected();
  });

  it.each<[string, ServerState]>([
    ['My tasks', { done: [APPROVED_ASSIGNMENT] }],
    ['Earnings', { payouts: [PAYOUT] }],
  ])('clears the badge of %s once the tab has been opened', async (name, state) => {
    await launchApp();
    await relaunchApp(state);

    fireEvent.press(await screen.findByRole('tab', { name: `${name}, 1 new` }));

    expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
  });
});
