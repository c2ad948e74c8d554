import { fireEvent, screen } from '@testing-library/react-native';

import type { WaitingWorker } from '@/lib/api/generated';
import { DAY_MS } from '@/lib/format/dates';
import { createErrorResponse, fakeApi } from '@/tests/support/fake-api';
import { buildBatch, buildFailure, buildPreview, buildSinglePage } from '@/tests/support/payouts';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

const PREVIEW_ROUTE = 'GET /operator/payouts/preview';
const BATCHES_ROUTE = 'GET /operator/payout-batches';
const START_ROUTE = 'POST /operator/payout-batches';
const BATCH_ROUTE = 'GET /operator/payout-batches/batch-1';
const FAILURES_ROUTE = `${BATCH_ROUTE}/failures`;
const RUNNING_BATCH = buildBatch({ paid_count: 1, paid_yen: 500, finished_at: null });

function renderPayouts() {
  return renderScreen('Payouts', { user: buildOperator() });
}

function renderBatch() {
  return renderScreen('PayoutBatch', { user: buildOperator(), params: { batchId: 'batch-1' } });
}

async function openWaitingWorker(overrides: Partial<WaitingWorker>) {
  fakeApi.setRoute(
    'GET /operator/payouts/waiting-workers',
    buildSinglePage({
      id: 'worker-1',
      full_name: '山田 花子',
      email: 'hanako@example.com',
      account_status: 'none',
      unpaid_yen: 800,
      waiting_since: '2027-01-05T03:00:00Z',
      ...overrides,
    }),
  );
  const { device } = await renderPayouts();
  fireEvent.press(await screen.findByRole('tab', { name: 'Waiting' }));
  return device;
}

function findRunButton() {
  return screen.findByRole('button', { name: 'Run payouts now' });
}

async function confirmRun() {
  fireEvent.press(await findRunButton());
  fireEvent.press(await screen.findByRole('button', { name: 'Send transfers' }));
}

beforeEach(() => {
  fakeApi.setRoute(PREVIEW_ROUTE, buildPreview());
  fakeApi.setRoute(BATCHES_ROUTE, buildSinglePage());
  fakeApi.setRoute('GET /operator/payouts/waiting-workers', buildSinglePage());
  fakeApi.setRoute(START_ROUTE, RUNNING_BATCH);
  fakeApi.setRoute(BATCH_ROUTE, RUNNING_BATCH);
  fakeApi.setRoute(FAILURES_ROUTE, buildSinglePage());
});

describe('Payouts', () => {
  it('shows the amount due against the platform balance', async () => {
    await renderPayouts();

    expect(await screen.findByLabelText('Ready to pay now ¥12,000')).toBeOnTheScreen();
    expect(screen.getByText('¥50,000')).toBeOnTheScreen();
  });

  it.each([
    [{ balance_yen: 11_999 }, 'The balance is ¥1 short'],
    [{ balance_yen: null }, 'Can’t reach the payment service'],
    [{ retry_blocked_yen: 500, retryable_at: '2027-03-02T03:00:00Z' }, /until Tue 2 Mar, 12:00/],
  ])('warns about a preview with %j', async (overrides, expectedText) => {
    fakeApi.setRoute(PREVIEW_ROUTE, buildPreview(overrides));

    await renderPayouts();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('explains an empty history', async () => {
    await renderPayouts();

    expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
  });

  it('offers Retry when the preview fails', async () => {
    fakeApi.setRoute(PREVIEW_ROUTE, createErrorResponse(500, 'internal_error'));

    await renderPayouts();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('marks a batch with failures in the history', async () => {
    fakeApi.setRoute(BATCHES_ROUTE, buildSinglePage(buildBatch({ failed_count: 2 })));

    await renderPayouts();

    expect(await screen.findByLabelText('26 Feb 2027, 10:00, ¥12,000, 2 failed')).toBeOnTheScreen();
  });

  it('shows how long a worker has waited for a bank account', async () => {
    await openWaitingWorker({ waiting_since: new Date(Date.now() - 3.5 * DAY_MS).toISOString() });

    expect(await screen.findByText('Waiting for 3 days')).toBeOnTheScreen();
  });

  it.each([
    ['hanako@example.com', 'mailto:hanako@example.com'],
    ['hanako?cc=x@example.com', 'mailto:hanako%3Fcc%3Dx@example.com'],
  ])('opens a message to the waiting worker %s', async (email, expectedUrl) => {
    const device = await openWaitingWorker({ email });

    fireEvent.press(await screen.findByRole('button', { name: `Send an email to ${email}` }));

    expect(device.browser.openExternalUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('starts no batch before the confirmation', async () => {
    await renderPayouts();

    fireEvent.press(await findRunButton());

    expect(await screen.findByText('Pay ¥12,000 now?')).toBeOnTheScreen();
    expect(fakeApi.getRequests(START_ROUTE)).toHaveLength(0);
  });

  it('opens the new batch after the confirmation', async () => {
    await renderPayouts();

    await confirmRun();

    expect(await screen.findByText('1 of 3 processed')).toBeOnTheScreen();
  });

  it('says that another batch started first', async () => {
    fakeApi.setRoute(START_ROUTE, createErrorResponse(409, 'payout_batch_running'));
    await renderPayouts();

    await confirmRun();

    expect(await screen.findByText('A payout run is already in progress.')).toBeOnTheScreen();
  });

  it('disables Run when nothing is due', async () => {
    fakeApi.setRoute(PREVIEW_ROUTE, buildPreview({ due_yen: 0, due_worker_count: 0 }));

    await renderPayouts();

    expect(await findRunButton()).toBeDisabled();
  });

  it('disables Run when all that is due awaits its retry time', async () => {
    fakeApi.setRoute(PREVIEW_ROUTE, buildPreview({ due_yen: 500, retry_blocked_yen: 500 }));

    await renderPayouts();

    expect(await findRunButton()).toBeDisabled();
  });

  it('disables Run while a batch is running', async () => {
    fakeApi.setRoute(BATCHES_ROUTE, buildSinglePage(RUNNING_BATCH));

    await renderPayouts();

    await screen.findByText('A run is in progress.');
    expect(await findRunButton()).toBeDisabled();
  });

  it('disables Run while offline', async () => {
    const { device } = await renderPayouts();
    await screen.findByText('No runs yet');

    setOnline(device, false);

    expect(await findRunButton()).toBeDisabled();
  });

  it('refreshes the amount due when the running batch finishes', async () => {
    fakeApi.setRoute(BATCHES_ROUTE, buildSinglePage(RUNNING_BATCH));
    await renderPayouts();
    await screen.findByText('A run is in progress.');

    fakeApi.setRoute(PREVIEW_ROUTE, buildPreview({ due_yen: 0 }));
    fakeApi.setRoute(BATCHES_ROUTE, buildSinglePage(buildBatch()));

    expect(await screen.findByLabelText('Ready to pay now ¥0')).toBeOnTheScreen();
  });
});

describe('Payout batch', () => {
  it('says that the workers are being listed before it has any', async () => {
    fakeApi.setRoute(BATCH_ROUTE, {
      ...RUNNING_BATCH,
      worker_count: 0,
      paid_count: 0,
      paid_yen: 0,
    });

    await renderBatch();

    expect(await screen.findByText('Listing the workers to pay…')).toBeOnTheScreen();
  });

  it('shows the error code of a refusal that it cannot explain', async () => {
    fakeApi.setRoute(BATCH_ROUTE, buildBatch({ failed_count: 1 }));
    fakeApi.setRoute(
      FAILURES_ROUTE,
      buildSinglePage(buildFailure({ error_code: 'transfers_not_allowed' })),
    );

    await renderBatch();

    expect(await screen.findByText('Code: transfers_not_allowed')).toBeOnTheScreen();
  });

  it('polls until the batch has finished', async () => {
    await renderBatch();
    await screen.findByText('1 of 3 processed');

    fakeApi.setRoute(BATCH_ROUTE, buildBatch());

    expect(await screen.findByText('No transfers failed')).toBeOnTheScreen();
  });

  it('lists a failure that occurs while the screen is open, with its retry time', async () => {
    await renderBatch();
    await screen.findByText('No failures so far');

    fakeApi.setRoute(FAILURES_ROUTE, buildSinglePage(buildFailure()));
    fakeApi.setRoute(BATCH_ROUTE, buildBatch({ failed_count: 1 }));

    expect(await screen.findByText('Can be retried from Sat 27 Feb, 10:00')).toBeOnTheScreen();
  });

  it.each([
    ['refused', 'balance_insufficient', 'The platform balance was too low'],
    ['refused', 'transfers_not_allowed', 'The payment service refused the transfer'],
    ['provider_unavailable', 'connection_error', 'The payment service didn’t confirm the transfer'],
    ['internal_error', 'KeyError', 'Our server had an error'],
  ] as const)('explains outcome %s with error_code %s', async (outcome, code, expectedText) => {
    fakeApi.setRoute(BATCH_ROUTE, buildBatch({ failed_count: 1 }));
    fakeApi.setRoute(FAILURES_ROUTE, buildSinglePage(buildFailure({ outcome, error_code: code })));

    await renderBatch();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
