import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createRecordStores, getActionId, type QueuedAction } from '@/lib/offline-queue/records';
import { buildUserKey } from '@/lib/storage/stored-value';
import { buildAssignment } from '@/tests/support/assignments';
import {
  createErrorResponse,
  fakeApi,
  failWithNetworkError,
  neverRespond,
} from '@/tests/support/fake-api';
import { fillFields, pressButton } from '@/tests/support/forms';
import { renderScreen } from '@/tests/support/render';
import { buildWorker } from '@/tests/support/users';

const PRECONDITIONS_ROUTE = 'GET /me/deletion-preconditions';
const NO_BLOCKERS = {
  active_assignment_count: 0,
  open_correction_count: 0,
  pending_report_count: 0,
  unpaid_yen: 0,
  is_deletable: true,
};
const USER_ID = buildWorker().id;

function setBlockers(blockers: object) {
  fakeApi.setRoute(PRECONDITIONS_ROUTE, { ...NO_BLOCKERS, ...blockers, is_deletable: false });
}

/** The cancellation stays queued, because the fake API answers it with a 503. */
async function queueCancellation() {
  const action: QueuedAction = {
    type: 'cancel',
    assignment: buildAssignment(),
    createdAt: new Date().toISOString(),
  };
  await createRecordStores(USER_ID, AsyncStorage).actions.commitRecord(getActionId(action), action);
}

async function submitPassword() {
  await screen.findByLabelText('Password');
  fillFields({ Password: 'password' });
  await pressButton('Delete my account');
}

beforeEach(() => fakeApi.setRoute(PRECONDITIONS_ROUTE, NO_BLOCKERS));

it('shows a skeleton while the blockers load', async () => {
  fakeApi.setRoute(PRECONDITIONS_ROUTE, neverRespond);

  await renderScreen('DeleteAccount');

  expect(await screen.findByLabelText('Loading')).toBeVisible();
});

it('loads the blockers on Retry after a network failure', async () => {
  fakeApi.setRoute(PRECONDITIONS_ROUTE, failWithNetworkError);
  await renderScreen('DeleteAccount');
  await screen.findByText('Couldn’t load this');
  fakeApi.setRoute(PRECONDITIONS_ROUTE, NO_BLOCKERS);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Password')).toBeVisible();
});

it.each([
  [{ active_assignment_count: 2 }, '2 active tasks'],
  [{ pending_report_count: 1 }, '1 report in review'],
  [{ unpaid_yen: 1200 }, '¥1,200 not paid yet'],
])('disables deletion for %j', async (blockers, expectedText) => {
  setBlockers(blockers);

  await renderScreen('DeleteAccount');

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it.each([
  [{ open_correction_count: 1 }, '1 report to correct', /^Active/],
  [{ pending_report_count: 1 }, '1 report in review', /^Reported/],
])('opens the tab of My tasks that lists %j', async (blockers, label, expectedTab) => {
  setBlockers(blockers);
  await renderScreen('DeleteAccount');

  await pressButton(label);

  expect(await screen.findByRole('tab', { name: expectedTab })).toBeSelected();
});

it('opens Earnings from the unpaid money', async () => {
  setBlockers({ unpaid_yen: 500 });
  await renderScreen('DeleteAccount');

  await pressButton('¥500 not paid yet');

  expect(await screen.findByRole('tab', { name: 'Earnings' })).toBeSelected();
});

it('shows a blocker that appeared after the screen loaded', async () => {
  fakeApi.setRoute('DELETE /me', () => {
    setBlockers({ unpaid_yen: 500 });
    return createErrorResponse(409, 'deletion_blocked');
  });
  await renderScreen('DeleteAccount');

  await submitPassword();

  expect(await screen.findByText('¥500 not paid yet')).toBeVisible();
});

it('shows a refusal on the password field', async () => {
  fakeApi.setRoute('DELETE /me', createErrorResponse(403, 'incorrect_password'));
  await renderScreen('DeleteAccount');

  await submitPassword();

  expect(await screen.findByHintText('The password is incorrect.')).toBeVisible();
});

it.each([
  ['preferences', buildUserKey(USER_ID, 'preferences', 'sample')],
  ['an unreadable queue record', buildUserKey(USER_ID, 'queue', 'action/assignment-1/report')],
])('removes %s of the deleted user from the device', async (_, key) => {
  await AsyncStorage.setItem(key, '{"formatVersion":1,"val');
  fakeApi.setRoute('DELETE /me', {});
  await renderScreen('DeleteAccount');

  await submitPassword();

  await screen.findByText('Your account was deleted.');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('with a queued cancellation', () => {
  beforeEach(queueCancellation);

  it('disables deletion', async () => {
    await renderScreen('DeleteAccount');

    expect(await screen.findByText('Some work hasn’t been sent')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('opens the tab of My tasks that lists the cancellation', async () => {
    await renderScreen('DeleteAccount');

    await pressButton('Some work hasn’t been sent');

    expect(await screen.findByRole('tab', { name: /^Cancelled/ })).toBeSelected();
  });

  it('warns before sign-out', async () => {
    await renderScreen('Settings');

    await pressButton('Sign out');

    expect(await screen.findByText('Some work hasn’t been sent')).toBeOnTheScreen();
  });
});
