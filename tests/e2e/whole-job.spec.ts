import type { Page } from '@playwright/test';

import { startTask, submitReportWithPhotos } from './support/assignment-steps';
import { type Backend, PASSWORD } from './support/backend';
import { expect, test } from './support/fixtures';
import { submitLicense } from './support/identity-steps';
import { getButton, getInput } from './support/locators';
import { publishTaskInEditor } from './support/task-editor';

const WHOLE_JOB_TIMEOUT_MS = 300_000;

function selectTab(page: Page, name: RegExp) {
  return page.getByRole('tab', { name }).click();
}

async function signInOperator(page: Page, backend: Backend) {
  const credentials = await backend.callApi(null, 'GET /dev/test-credentials');
  const { email, password } = credentials.find(({ role }) => role === 'operator');
  await getButton(page, 'Sign in').click();
  await getInput(page, 'Email').fill(email);
  await getInput(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function signUpWorker(page: Page) {
  await getButton(page, 'Create account').click();
  await getInput(page, 'Email').fill('hanako@example.com');
  await getInput(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();

  await getInput(page, 'Full name').fill('山田 花子');
  await getInput(page, 'Name in kana').fill('やまだ はなこ');
  await getButton(page, 'Date of birth').click();
  await page.getByTestId('date-picker').fill('1990-04-01');
  await getButton(page, 'Done').click();
  await getInput(page, 'Phone number').fill('090-1234-5678');
  await getButton(page, 'Next').click();
}

test('the whole job, from publishing a task to its earning', async ({ backend, openApp, t }) => {
  test.setTimeout(WHOLE_JOB_TIMEOUT_MS);
  const operatorPage = await openApp();
  const workerPage = await openApp();

  await test.step('an operator publishes a ¥500 task', async () => {
    await signInOperator(operatorPage, backend);
    await publishTaskInEditor(operatorPage, t, { title: 'Check bulbs', reward: '500' });
  });

  await test.step('a new worker signs up and uploads an ID', async () => {
    await signUpWorker(workerPage);
    await submitLicense(workerPage);
  });

  await test.step('the operator approves the ID', async () => {
    await selectTab(operatorPage, /^Reviews/);
    await selectTab(operatorPage, /^ID checks/);
    await operatorPage.getByRole('button', { name: /^山田 花子/ }).click();
    await getButton(operatorPage, 'Approve').click();
    await expect(workerPage.getByRole('heading', { name: 'You’re verified' })).toBeVisible();
  });

  await test.step('the worker finds the task on the map and applies', async () => {
    await getButton(workerPage, 'Find tasks').click();
    await getButton(workerPage, '¥500, Check bulbs').click();
    await workerPage.getByRole('button', { name: /^Check bulbs/ }).click();
    await getButton(workerPage, 'Apply').click();
  });

  await test.step('the worker starts and reports with two photos', async () => {
    await startTask(workerPage, t);
    await submitReportWithPhotos(workerPage, t, 2);
  });

  await test.step('the operator approves the report', async () => {
    await selectTab(operatorPage, /^Reports/);
    await operatorPage.getByRole('button', { name: /^Check bulbs, 山田 花子/ }).click();
    await expect(getButton(operatorPage, 'Open photo 2 of 2')).toBeVisible();
    await getButton(operatorPage, 'Approve ¥500').click();
    await expect(operatorPage.getByText('No reports to review')).toBeVisible();
  });

  await test.step('Earnings shows ¥500 as approved-unpaid', async () => {
    await selectTab(workerPage, /^Earnings/);
    await expect(workerPage.getByRole('group', { name: 'Approved, unpaid ¥500' })).toBeVisible();
  });
});
