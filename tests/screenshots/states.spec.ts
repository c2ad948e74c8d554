import type { Page } from '@playwright/test';

import { openMyTasks, selectAssignmentTab } from '@/tests/e2e/support/assignment-steps';
import { test } from '@/tests/e2e/support/fixtures';

import { captureScreen } from './capture';
import { captureRequestStates } from './request-states';

const TITLE = 'メゾン恵比寿 共用廊下の電球チェック';
const LONG_PROFILE = {
  full_name: 'グエン・ティ・ミン・フオン・アレクサンドラ 勅使河原',
  kana_name: 'グエン ティ ミン フオン アレクサンドラ テシガワラ',
  birth_date: '1990-04-01',
  phone: '09012345678',
};

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('start-up and account deletion', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.createWorker(), {
    prepare: (newPage) => newPage.route('**/me', (route) => route.abort(), { times: 1 }),
  });
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'start-up-unreachable');
  await pressButton(page, t('common.retry'));

  await selectTab(page, t('common.tabs.Settings'));
  await captureRequestStates(page, t, {
    name: 'accounts-delete',
    pathPattern: /^\/me\/deletion-preconditions$/,
    openScreen: () => pressButton(page, t('accounts.deletion.title')),
  });
});

test('slow request', async ({ openApp, t }) => {
  const page = await openApp();
  await page.route('**/auth/login', () => undefined);
  await pressButton(page, t('accounts.signIn.action'));
  await page.getByRole('textbox', { name: t('accounts.fields.email') }).fill('hanako@example.com');
  await page.getByRole('textbox', { name: t('accounts.fields.password') }).fill('password');
  await captureScreen(page, 'accounts-sign-in');
  await pressButton(page, t('accounts.signIn.action'));
  await page.getByText(t('common.waiting')).waitFor();
  await captureScreen(page, 'slow-request');
});

test('My tasks and an assignment', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  const assignment = await backend.applyForTask(
    worker,
    await backend.publishTask({ title: TITLE }),
  );
  await backend.callApi(worker, `POST /assignments/${assignment.id}/cancel`);
  const page = await openApp(worker);
  await openMyTasks(page, t);
  await page.getByText(t('assignments.list.empty.active.title')).waitFor();
  await captureRequestStates(page, t, {
    name: 'assignments-closed',
    pathPattern: /^\/assignments$/,
    openScreen: () => selectAssignmentTab(page, t, 'closed'),
  });
  await captureRequestStates(page, t, {
    name: 'assignments-detail',
    pathPattern: new RegExp(`^/assignments/${assignment.id}$`),
    openScreen: () => pressButton(page, new RegExp(TITLE)),
  });
});

test('earnings and bank account', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  const assignment = await backend.applyForTask(worker, await backend.publishTask());
  await backend.approveReport(await backend.submitReport(worker, assignment));
  const page = await openApp(worker);
  await selectTab(page, t('common.tabs.Settings'));
  await captureRequestStates(page, t, {
    name: 'bank-account',
    pathPattern: /^\/payout-account(\/refresh)?$/,
    openScreen: () => pressButton(page, t('accounts.settings.bankAccount')),
  });
  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.Earnings'));
  await captureRequestStates(page, t, {
    name: 'earnings-totals',
    pathPattern: /^\/earnings\/totals$/,
    openScreen: () => pressButton(page, t('earnings.totals.title')),
  });
});

test('ID queue and review', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker('profile');
  await backend.callApi(worker, 'PUT /me/profile', LONG_PROFILE);
  const document = await backend.submitIdentityDocument(worker);
  const page = await openApp(await backend.signInOperator());
  await selectTab(page, t('common.tabs.Reviews'));
  await captureRequestStates(page, t, {
    name: 'identity-queue',
    pathPattern: /^\/operator\/identity-documents$/,
    openScreen: () => selectTab(page, t('reviews.queues.identity')),
  });
  const card = page.getByRole('button', { name: LONG_PROFILE.full_name });
  await card.waitFor();
  await captureScreen(page, 'identity-queue-long-name');

  await captureRequestStates(page, t, {
    name: 'identity-review',
    pathPattern: new RegExp(`^/operator/identity-documents/${document.id}$`),
    openScreen: () => card.click(),
  });
  await page.getByText(t('identityReview.checksHeading')).waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('reviews.offline')).waitFor();
  await captureScreen(page, 'identity-review-offline');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'identity-queue-offline');
});

test('report review and payouts', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  const task = await backend.publishTask({ title: TITLE });
  const report = await backend.submitReport(worker, await backend.applyForTask(worker, task));
  const page = await openApp(await backend.signInOperator());
  await captureRequestStates(page, t, {
    name: 'payouts',
    pathPattern: /^\/operator\/payouts\/preview$/,
    openScreen: () => selectTab(page, t('common.tabs.Payouts')),
  });
  await captureRequestStates(page, t, {
    name: 'reviews-report',
    pathPattern: new RegExp(`^/operator/reports/${report.id}$`),
    async openScreen() {
      await selectTab(page, t('common.tabs.Reviews'));
      await pressButton(page, new RegExp(`^${TITLE}, 山田 花子`));
    },
  });
});

test('task editor', async ({ backend, openApp, t }) => {
  const task = await backend.publishTask({ title: TITLE });
  const page = await openApp(await backend.signInOperator());
  await pressButton(page, t('operatorTasks.actions.open', { title: TITLE }));
  await captureRequestStates(page, t, {
    name: 'editor',
    pathPattern: new RegExp(`^/operator/tasks/${task.id}$`),
    openScreen: () => pressButton(page, t('operatorTasks.actions.edit')),
  });
  await page.getByRole('textbox', { name: t('taskEditor.basics.taskTitle') }).fill('掃き掃除');
  await pressButton(page, t('common.back'));
  await page.getByText(t('common.discard.title')).waitFor();
  await captureScreen(page, 'editor-discard');
});
