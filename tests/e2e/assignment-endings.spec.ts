import { openMyTasks, selectAssignmentTab } from './support/assignment-steps';
import { expect, test } from './support/fixtures';

const SECONDS_PAST_DEADLINE = 25 * 3600;

test('acceptance 4: Cancel', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  const task = await backend.publishTask();
  const assignment = await backend.applyForTask(worker, task);
  const page = await openApp(worker);
  await openMyTasks(page, t);
  await page.getByRole('button', { name: /^Check bulbs/ }).click();

  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByRole('button', { name: 'Cancel task' }).click();

  await expect
    .poll(() => backend.callApi(worker, `GET /assignments/${assignment.id}`))
    .toMatchObject({ status: 'cancelled' });
  expect(await backend.applyForTask(worker, task)).toMatchObject({ status: 'active' });
});

test('acceptance 5: Expiry', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  await backend.applyForTask(worker, await backend.publishTask());
  await backend.advanceClock(SECONDS_PAST_DEADLINE);

  await backend.runJob('expire_overdue_assignments');
  const page = await openApp(worker);
  await openMyTasks(page, t);
  await selectAssignmentTab(page, t, 'closed');
  await page.getByRole('button', { name: /^Check bulbs/ }).click();

  await expect(page.getByText('This task has expired')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Report completion' })).toBeHidden();
});

test('a cancel reason reaches the server', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  const assignment = await backend.applyForTask(worker, await backend.publishTask());
  const page = await openApp(worker);
  await openMyTasks(page, t);
  await page.getByRole('button', { name: /Check bulbs.*Active/ }).click();

  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByRole('button', { name: 'Could not get in' }).click();
  await page.getByRole('button', { name: 'Cancel task' }).click();

  await expect
    .poll(() => backend.callApi(worker, `GET /assignments/${assignment.id}`))
    .toMatchObject({ status: 'cancelled', cancel_reason: 'could_not_enter' });
});

test('the operator sees the cancel reason on the task', async ({ backend, openApp }) => {
  const worker = await backend.createWorker();
  const assignment = await backend.applyForTask(worker, await backend.publishTask());
  await backend.callApi(worker, `POST /assignments/${assignment.id}/cancel`, {
    reason: 'could_not_enter',
  });
  const page = await openApp(await backend.signInOperator());

  await page
    .getByRole('button', { name: /Check bulbs/ })
    .first()
    .click();

  await expect(page.getByText('Reason: Could not get in')).toBeVisible();
});
