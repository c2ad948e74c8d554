import { openMyTasks, selectAssignmentTab } from './support/assignment-steps';
import { expect, test } from './support/fixtures';
import { openLiveApp } from './support/live';
import { addPhoto } from './support/photos';
import { requestCorrectionOnScreen } from './support/review-steps';

const REASON = 'The stairs are too dark to see.';

test('a report is sent back, corrected offline and approved', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  const assignment = await backend.applyForTask(worker, await backend.publishTask());
  const firstReport = await backend.submitReport(worker, assignment, { comment: 'All checked' });
  const page = await openLiveApp(openApp, worker);
  const operatorPage = await openApp(await backend.signInOperator());
  const openReview = () =>
    operatorPage.getByRole('button', { name: /^Check bulbs, 山田 花子/ }).click();

  await test.step('the operator marks a step and a photo', async () => {
    await operatorPage.getByRole('tab', { name: /^Reviews/ }).click();
    await openReview();
    await requestCorrectionOnScreen(operatorPage, t, {
      reason: REASON,
      steps: [2],
      photoNumbers: [2],
    });
  });

  await test.step('a banner and a badge lead the worker to the marks', async () => {
    await expect(page.getByRole('tab', { name: 'My tasks, 1 new' })).toBeVisible();
    await page.getByRole('button', { name: /“Check bulbs” needs a correction/ }).click();
    await expect(page.getByText(REASON)).toBeVisible();
    await expect(page.getByRole('timer')).toContainText(/71:5\d:\d\d/);
    await expect(page.getByRole('checkbox', { name: 'Check the entrance' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: 'Check the stairs' })).not.toBeChecked();
    await expect(page.getByText('Saved for offline', { exact: true })).toBeVisible();
  });

  await test.step('the worker resubmits without a network', async () => {
    await page.context().setOffline(true);
    await page.getByRole('checkbox', { name: 'Check the stairs' }).click();
    await addPhoto(page, page.getByRole('button', { name: 'Take a photo' }));
    await page.getByRole('button', { name: 'Review report' }).click();
    await page.getByRole('button', { name: 'Resubmit', exact: true }).click();
    await expect(page.getByText('Waiting to send')).toBeVisible();
  });

  await test.step('the revision survives a restart and reuses the unmarked photo', async () => {
    await page.reload();
    await openMyTasks(page, t);
    await selectAssignmentTab(page, t, 'reported');
    await expect(page.getByText('Waiting to send')).toBeVisible();
    await page.context().setOffline(false);
    await expect(page.getByRole('button', { name: /Check bulbs.*In review/ })).toBeVisible();
    const { report } = await backend.callApi(worker, `GET /assignments/${assignment.id}`);
    expect(report).toMatchObject({
      revision: 2,
      comment: 'All checked',
      photo_paths: [
        firstReport.photo_paths[0],
        expect.not.stringContaining(firstReport.photo_paths[1]),
      ],
    });
  });

  await test.step('the approval follows the round in the history', async () => {
    await page.getByRole('button', { name: /Check bulbs.*In review/ }).click();
    await openReview();
    await operatorPage.getByRole('button', { name: 'Approve ¥500' }).click();
    await expect(page.getByText('Your report was approved', { exact: true })).toBeVisible();
    await expect(page.getByText('Correction requested', { exact: true })).toBeVisible();
    await expect(page.getByText('Resubmitted', { exact: true })).toBeVisible();
  });
});
