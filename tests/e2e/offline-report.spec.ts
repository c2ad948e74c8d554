import {
  fillReport,
  openMyTasks,
  pressSubmit,
  selectAssignmentTab,
  startTask,
} from './support/assignment-steps';
import { expect, test } from './support/fixtures';

test('acceptance 7: offline report', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  const imagePath = await backend.uploadPhoto(await backend.signInOperator(), 'manual_image');
  const task = await backend.publishTask({
    manual_steps: [{ order: 1, text: 'Check the entrance', image_path: imagePath }],
  });
  const assignment = await backend.applyForTask(worker, task);
  const page = await openApp(worker);
  const openActiveTask = async () => {
    await openMyTasks(page, t);
    await page.getByRole('button', { name: /Check bulbs.*Active/ }).click();
  };
  await openActiveTask();
  await expect(page.getByText('Saved for offline', { exact: true })).toBeVisible();
  // The query cache is written with a short delay.
  await page.waitForFunction(
    (id) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.endsWith('/queries') && value.includes(id),
      ),
    assignment.id,
  );

  await test.step('the manual opens after a cold start without a network', async () => {
    await page.context().setOffline(true);
    await page.reload();
    await openActiveTask();
    const image = page.getByRole('button', { name: 'Enlarge the image of step 1' }).locator('img');
    await image.scrollIntoViewIfNeeded();
    await expect
      .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
      .toBeGreaterThan(0);
  });

  await test.step('the report is queued, and survives another restart', async () => {
    await startTask(page, t);
    await fillReport(page, t, 2);
    await page
      .getByRole('textbox', { name: 'Comment (optional)' })
      .fill('地下1階の電球が切れています');
    await pressSubmit(page, t);
    await expect(page.getByText('Not sent yet')).toBeVisible();
    await page.reload();
    await openMyTasks(page, t);
    await selectAssignmentTab(page, t, 'reported');
    await expect(page.getByText('Waiting to send')).toBeVisible();
  });
  const reconnectTime = Date.now();

  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: /Check bulbs.*In review/ })).toBeVisible();
  await expect(page.getByText('Waiting to send')).toBeHidden();
  const stored = await backend.callApi(worker, `GET /assignments/${assignment.id}`);
  expect(stored).toMatchObject({
    status: 'reported',
    started_at: expect.any(String),
    report: { comment: '地下1階の電球が切れています' },
  });
  expect(stored.report.photos).toHaveLength(2);
  expect(Date.parse(stored.report.client_submitted_at)).toBeLessThan(reconnectTime);
});
