import { openMyTasks, pressSubmit } from './support/assignment-steps';
import { expect, test } from './support/fixtures';

const DEFECT_REPORT = {
  checklist: [
    { step: 1, done: true },
    { step: 2, done: true, defect_note: 'The bulb on 2F is out' },
  ],
};

test('the operator filters reports by defect notes and reads one', async ({ backend, openApp }) => {
  await backend.createReport({ title: 'Sweep the entrance' });
  await backend.createReport({ title: 'Check bulbs' }, DEFECT_REPORT);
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
  await backend.createReport({ title: 'Check bulbs' }, DEFECT_REPORT);
  await backend.createReport({ title: 'Sweep the entrance' });
  const page = await openApp(await backend.signInOperator());
  await page.getByRole('tab', { name: /^Reviews/ }).click();
  await page.getByRole('button', { name: 'Found a problem' }).click();
  await page.getByRole('button', { name: /^Check bulbs.*Found 1 problem/ }).click();

  await page.getByRole('button', { name: 'Approve ¥500' }).click();

  await expect(page.getByText('No problems reported')).toBeVisible();
});

test('a defect note reaches the server', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  const assignment = await backend.applyForTask(
    worker,
    await backend.publishTask({ min_photos: 0 }),
  );
  const page = await openApp(worker);
  await openMyTasks(page, t);
  await page.getByRole('button', { name: /Check bulbs.*Active/ }).click();
  await page.getByRole('checkbox', { name: 'Check the entrance' }).click();
  await page.getByRole('checkbox', { name: 'Check the stairs' }).click();

  await page.getByRole('button', { name: 'Found a problem in step 2' }).click();
  await page.getByRole('textbox', { name: 'Problem in step 2' }).fill('2階の電球が切れています');
  await page.getByRole('button', { name: 'Report completion' }).click();
  await pressSubmit(page, t);

  await expect(page.getByText(t('assignments.queue.sentToast'))).toBeVisible();
  const { report } = await backend.callApi(worker, `GET /assignments/${assignment.id}`);
  expect(report.checklist).toEqual([
    { step: 1, done: true },
    { step: 2, done: true, defect_note: '2階の電球が切れています' },
  ]);
});
