import type { Page } from '@playwright/test';

import { expect, test } from '@/tests/e2e/support/fixtures';
import {
  buildBatch,
  buildEarning,
  buildFailure,
  buildPayout,
  buildPreview,
  buildSinglePage,
  NEXT_PAYOUT_AT,
} from '@/tests/support/payouts';

import { captureScreen } from './capture';

const EARNINGS = [
  buildEarning({ id: '1', title: '共用廊下の電球チェック' }),
  buildEarning({
    id: '2',
    title: 'グランメゾン吉祥寺本町 エントランス・集合ポスト・駐輪場・ごみ置き場の掃き拭き清掃',
    amount_yen: 1800,
  }),
  buildEarning({ id: '3', title: '月極駐車場の掃き掃除', amount_yen: 700, status: 'paid' }),
];
const PAYOUTS = [
  buildPayout({ id: 'failed', status: 'failed', amount_yen: 2300, paid_at: null }),
  buildPayout({ amount_yen: 3000, paid_at: '2027-02-26T01:00:00Z' }),
];
const YEARS = [
  {
    year: 2027,
    earned_yen: 41_600,
    paid_yen: 43_500,
    task_count: 58,
    months: [
      { month: 2, earned_yen: 23_400, paid_yen: 24_100, task_count: 33 },
      { month: 1, earned_yen: 18_200, paid_yen: 19_400, task_count: 25 },
    ],
  },
  {
    year: 2026,
    earned_yen: 124_200,
    paid_yen: 120_000,
    task_count: 160,
    months: [{ month: 12, earned_yen: 124_200, paid_yen: 120_000, task_count: 160 }],
  },
];

/** Replaces the body of the server's response, for states that take weeks or a fault to reach. */
async function replaceResponse(page: Page, pathname: string, json: object, status = 200) {
  const headers = { 'x-server-time': '2027-03-01T03:00:00Z' };
  await page.route(
    (url) => url.pathname === pathname,
    (route) => route.fulfill({ json, status, headers }),
  );
}

async function openTab(page: Page, name: string) {
  await page.reload();
  await page.getByRole('tab', { name }).click();
}

async function captureWithText(page: Page, text: string, name: string, isDense = false) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name, { isDense });
}

test('earnings', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.createWorker());
  const tabName = t('common.tabs.Earnings');
  const goBack = () => page.getByRole('button', { name: t('common.back') }).click();

  await replaceResponse(page, '/earnings/summary', { code: 'internal_error' }, 500);
  await openTab(page, tabName);
  await captureWithText(page, t('common.loadFailed'), 'earnings-error');
  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await captureWithText(page, t('earnings.empty.earnings.title'), 'earnings-empty');

  const summary = {
    unpaid_yen: 2300,
    pending_yen: 800,
    paid_yen: 3000,
    next_payout_at: NEXT_PAYOUT_AT,
  };
  await replaceResponse(page, '/earnings/summary', summary);
  await replaceResponse(page, '/earnings', buildSinglePage(...EARNINGS));
  await replaceResponse(page, '/earnings/totals', YEARS);
  await replaceResponse(page, '/payouts', buildSinglePage(...PAYOUTS));
  await replaceResponse(page, '/payouts/payout-1', {
    ...PAYOUTS[1],
    earnings: EARNINGS.map((earning) => ({ ...earning, status: 'paid' })),
  });
  await replaceResponse(page, '/payout-account', {
    status: 'enabled',
    is_provider_reachable: true,
  });
  await openTab(page, tabName);
  await captureWithText(page, '共用廊下', 'earnings-content', true);
  await page.getByRole('tab', { name: t('earnings.tabs.payouts') }).click();
  await captureWithText(page, '¥3,000', 'earnings-payouts');
  await page.getByRole('button', { name: '¥3,000' }).click();
  await captureWithText(page, t('earnings.payout.paid.message'), 'earnings-payout-detail');
  await goBack();
  await page.getByRole('button', { name: t('earnings.totals.title') }).click();
  await captureWithText(page, '¥41,600', 'earnings-totals', true);
  await goBack();
  await page.unrouteAll();
  await page.context().setOffline(true);
  await captureWithText(page, t('common.offline.title'), 'earnings-offline');
});

test('bank account', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.createWorker());
  for (const status of ['none', 'pending', 'restricted', 'enabled'] as const) {
    await replaceResponse(page, '/payout-account', {
      status,
      is_provider_reachable: status !== 'pending',
    });
    await openTab(page, t('common.tabs.Earnings'));
    const name = t(
      status === 'enabled' ? 'earnings.account.title' : `earnings.account.${status}.action`,
    );
    await page.getByRole('button', { name, exact: true }).click();
    await captureWithText(
      page,
      t('earnings.account.privacy'),
      `bank-account-${status}`,
      status === 'none',
    );
  }
});

test('operator payouts', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInOperator());
  const tabName = t('common.tabs.Payouts');
  await openTab(page, tabName);
  await captureWithText(page, t('payouts.empty.batches.title'), 'payouts-empty');

  const failedBatch = buildBatch({
    worker_count: 128,
    paid_count: 123,
    skipped_count: 3,
    failed_count: 2,
    paid_yen: 486_200,
  });
  const runningBatch = {
    ...failedBatch,
    id: 'running',
    paid_count: 70,
    failed_count: 0,
    finished_at: null,
  };
  const newBatch = {
    ...runningBatch,
    worker_count: 0,
    paid_count: 0,
    skipped_count: 0,
    paid_yen: 0,
  };
  const waitingWorker = {
    id: '1',
    full_name: '佐藤 健太',
    email: 'kenta.sato@example.com',
    account_status: 'pending',
    unpaid_yen: 4200,
    waiting_since: '2027-02-17T01:00:00Z',
  };
  const preview = buildPreview({
    due_yen: 512_400,
    due_worker_count: 131,
    balance_yen: 500_000,
    waiting_yen: 4200,
    waiting_worker_count: 1,
  });
  const failures = buildSinglePage(
    buildFailure(),
    buildFailure({
      id: '2',
      full_name: '鈴木 一郎',
      error_code: 'transfers_not_allowed',
    }),
  );
  await replaceResponse(page, '/operator/payouts/preview', preview);
  await replaceResponse(page, '/operator/payouts/waiting-workers', buildSinglePage(waitingWorker));
  await replaceResponse(
    page,
    '/operator/payout-batches',
    buildSinglePage(failedBatch, buildBatch({ id: '2', started_at: '2027-02-19T01:00:00Z' })),
  );
  await replaceResponse(page, '/operator/payout-batches/batch-1', failedBatch);
  await replaceResponse(page, '/operator/payout-batches/batch-1/failures', failures);
  await replaceResponse(page, '/operator/payout-batches/running', newBatch);
  await replaceResponse(page, '/operator/payout-batches/running/failures', buildSinglePage());
  await openTab(page, tabName);
  await captureWithText(page, '¥486,200', 'payouts-history', true);
  await page.getByRole('button', { name: '¥486,200' }).click();
  await captureWithText(page, '山田 花子', 'payouts-batch-failed');
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('payouts.tabs.waiting') }).click();
  await captureWithText(page, '佐藤 健太', 'payouts-waiting', true);

  await page.getByRole('tab', { name: t('payouts.tabs.batches') }).click();
  await page.getByRole('button', { name: t('payouts.run.action') }).click();
  await captureWithText(page, t('payouts.run.title', { amount: '¥512,400' }), 'payouts-confirm');
  await page.route('**/operator/payout-batches', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ json: newBatch, headers: { 'x-server-time': runningBatch.started_at } })
      : route.fallback(),
  );
  await page.getByRole('button', { name: t('payouts.run.confirm'), exact: true }).click();
  await captureWithText(page, t('payouts.batch.preparing'), 'payouts-batch-preparing');
  await replaceResponse(page, '/operator/payout-batches/running', runningBatch);
  await captureWithText(
    page,
    t('payouts.batch.progress', { processed: 73, total: 128 }),
    'payouts-batch-running',
  );
});
