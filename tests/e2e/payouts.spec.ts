import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function finishHostedOnboarding(page: Page) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Register bank account' }).click();
  const popup = await popupPromise;
  await popup.getByRole('button', { name: 'Register a test bank account' }).click();
  await popup.waitForURL('**/payout-account/return', { waitUntil: 'commit' });
  await popup.close();
}

test('acceptance 8: approval and earnings', async ({ backend, openApp }) => {
  const { worker, report } = await backend.createReport();
  await backend.approveReport(report);
  const page = await openApp(worker);

  await page.getByRole('tab', { name: /^Earnings/ }).click();

  await expect(page.getByRole('group', { name: 'Approved, unpaid ¥500' })).toBeVisible();
});

test('an approved report is paid after onboarding and a batch', async ({ backend, openApp }) => {
  const { worker, report } = await backend.createReport();
  await backend.approveReport(report);

  const workerPage = await openApp(worker);
  await workerPage.getByRole('tab', { name: /^Earnings/ }).click();
  await workerPage.getByRole('button', { name: 'Register bank account' }).click();
  await expect(workerPage.getByText('Not registered').last()).toBeVisible();
  await finishHostedOnboarding(workerPage);
  await expect(workerPage.getByText('You’re ready to get paid')).toBeVisible();

  const operatorPage = await openApp(await backend.signInOperator());
  await operatorPage.getByRole('tab', { name: 'Payouts' }).click();
  await operatorPage.getByRole('button', { name: 'Run payouts now' }).click();
  await operatorPage.getByRole('button', { name: 'Send transfers' }).click();
  await expect(operatorPage.getByRole('group', { name: 'Transferred ¥500' })).toBeVisible();

  await workerPage.getByRole('button', { name: 'Back' }).click();
  await expect(workerPage.getByRole('group', { name: 'Approved, unpaid ¥0' })).toBeVisible();
  await workerPage.getByRole('tab', { name: 'Payout history' }).click();
  await workerPage.getByRole('button', { name: /¥500, Paid$/ }).click();
  await expect(workerPage.getByRole('button', { name: /^Check bulbs, ¥500, Paid/ })).toBeVisible();
});
