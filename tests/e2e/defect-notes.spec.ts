import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';

async function createReport(backend: Backend, title: string, defectNote?: string) {
  const worker = await backend.createWorker();
  const assignment = await backend.applyForTask(worker, await backend.publishTask({ title }));
  const checklist = [
    { step: 1, done: true },
    { step: 2, done: true, defect_note: defectNote },
  ];
  await backend.submitReport(worker, assignment, { checklist });
}

test('the operator filters reports by defect notes and reads one', async ({ backend, openApp }) => {
  await createReport(backend, 'Sweep the entrance');
  await createReport(backend, 'Check bulbs', 'The bulb on 2F is out');
  const page = await openApp(await backend.signInOperator());
  await page.getByRole('tab', { name: /^Reviews/ }).click();
  const routineCard = page.getByRole('button', { name: 'Sweep the entrance, 山田 花子' });
  await expect(routineCard).toBeVisible();

  await page.getByRole('button', { name: 'Found a problem' }).click();

  await expect(routineCard).toBeHidden();
  await page.getByRole('button', { name: /^Check bulbs.*Found 1 problem/ }).click();
  await expect(page.getByText('The bulb on 2F is out')).toBeVisible();
});

test('a decision keeps the operator within the filtered reports', async ({ backend, openApp }) => {
  await createReport(backend, 'Check bulbs', 'The bulb on 2F is out');
  await createReport(backend, 'Sweep the entrance');
  const page = await openApp(await backend.signInOperator());
  await page.getByRole('tab', { name: /^Reviews/ }).click();
  await page.getByRole('button', { name: 'Found a problem' }).click();
  await page.getByRole('button', { name: /^Check bulbs.*Found 1 problem/ }).click();

  await page.getByRole('button', { name: 'Approve ¥500' }).click();

  await expect(page.getByText('No problems reported')).toBeVisible();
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
