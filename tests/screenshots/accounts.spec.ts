import type { Page } from '@playwright/test';

import { expect, test } from '@/tests/e2e/support/fixtures';

import { captureScreen } from './capture';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function fillInput(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function captureWithText(page: Page, text: string, name: string, isDense = false) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `accounts-${name}`, { isDense });
}

test('signed-out screens', async ({ openApp, t }) => {
  const page = await openApp();
  await captureWithText(page, t('accounts.welcome.short'), 'welcome', true);

  await pressButton(page, t('accounts.signUp.action'));
  await captureWithText(page, t('accounts.signUp.subtitle'), 'sign-up', true);
  await pressButton(page, t('accounts.signUp.action'));
  await captureWithText(page, t('accounts.validation.email'), 'sign-up-invalid');

  await pressButton(page, t('accounts.signIn.action'));
  await fillInput(page, t('accounts.fields.email'), 'hanako@example.com');
  await fillInput(page, t('accounts.fields.password'), 'incorrect');
  await page.context().setOffline(true);
  await pressButton(page, t('accounts.signIn.action'));
  await captureWithText(page, t('errors.network'), 'sign-in-offline');
  await page.context().setOffline(false);

  await pressButton(page, t('accounts.signIn.forgotPassword'));
  await captureWithText(page, t('accounts.reset.subtitle'), 'reset');
  await pressButton(page, t('accounts.reset.sendCode'));
  await captureWithText(page, t('accounts.code.title'), 'reset-code');
});

test('Settings and its screens', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.createWorker());
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await captureWithText(page, t('accounts.status.approved'), 'settings', true);

  for (const [row, expectedText, name] of [
    [t('accounts.code.enter'), t('accounts.confirmEmail.instruction'), 'confirm-email'],
    [t('accounts.changeEmail.title'), t('accounts.changeEmail.helper'), 'change-email'],
    [
      t('accounts.changePassword.title'),
      t('accounts.changePassword.thisDevice'),
      'change-password',
    ],
    [t('accounts.about.title'), t('accounts.about.description'), 'about'],
    [t('accounts.deletion.title'), t('accounts.deletion.passwordHelper'), 'delete'],
  ] as const) {
    await pressButton(page, row);
    await captureWithText(page, expectedText, name);
    await pressButton(page, t('common.back'));
  }

  await pressButton(page, t('accounts.signOut.action'));
  await captureWithText(page, t('accounts.signOut.title'), 'sign-out');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('accounts.settings.language'));
  await captureWithText(page, t('accounts.settings.languageDescription'), 'language');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('accounts.profile.title'));
  await captureWithText(page, t('accounts.profile.fullNameHelper'), 'profile');
  await fillInput(page, t('accounts.profile.fullName'), '佐藤 花子');
  await pressButton(page, t('common.save'));
  await captureWithText(page, t('accounts.profile.recheckTitle'), 'profile-warning');
});

test('blocked deletion', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  const applyForNewTask = async () => backend.applyForTask(worker, await backend.publishTask());
  await backend.approveReport(await backend.submitReport(worker, await applyForNewTask()));
  await backend.submitReport(worker, await applyForNewTask());
  const returnedReport = await backend.submitReport(worker, await applyForNewTask());
  await backend.callApi(
    await backend.signInOperator(),
    `POST /operator/reports/${returnedReport.id}/request-correction`,
    { reason: '写真が暗いため、撮り直してください。', steps: [1], photo_paths: [] },
  );
  await applyForNewTask();
  const page = await openApp(worker);
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await pressButton(page, t('accounts.deletion.title'));
  await captureWithText(page, t('accounts.deletion.blockedHint'), 'delete-blocked', true);
});

test('operator Settings', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInOperator());
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await captureWithText(page, t('accounts.settings.language'), 'operator-settings');
});
