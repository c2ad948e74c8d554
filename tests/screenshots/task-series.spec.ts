import { expect, test } from '@/tests/e2e/support/fixtures';
import { fillUntilAvailability, TaskEditorPage } from '@/tests/e2e/support/task-editor';
import {
  openFirstSeriesTask,
  openSeries,
  openTaskDetail,
  publishSeries,
  reportSeriesTasks,
  SERIES_TITLE,
} from '@/tests/e2e/support/task-series';

import { captureScreen } from './capture';

test('publishing a series', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInOperator());
  const editor = new TaskEditorPage(page, t, { title: SERIES_TITLE, equipment: '軍手\nごみ袋' });
  await fillUntilAvailability(editor);
  await page.getByRole('tab', { name: t('series.repeat') }).click();
  await editor.getButton(t('common.duration.days', { count: 1 })).click();
  await page.getByRole('checkbox', { checked: false }).first().click();
  await editor.getButton(t('series.showAll')).waitFor();
  await captureScreen(page, 'series-rule', { isDense: true });
  await editor.getButton(t('series.showAll')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-dates');

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { checked: false }).first().click();
  await page.getByText(t('series.datesFailed')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-dates-offline');
  await page.context().setOffline(false);

  await editor.goToStep(5);
  await editor.getButton(t('series.publish')).click();
  await editor.getButton(t('series.success.view')).waitFor();
  await captureScreen(page, 'series-published');
});

test('a series in progress', async ({ backend, openApp, t }) => {
  await reportSeriesTasks(backend, await publishSeries(backend), [18, 22, 25]);
  const workerPage = await openApp(await backend.createWorker());
  await openTaskDetail(workerPage, t);
  await captureScreen(workerPage, 'series-task-detail', { isDense: true });
  await workerPage.getByRole('button', { name: t('tasks.apply'), exact: true }).click();
  await workerPage.getByRole('button', { name: t('assignments.active.report') }).waitFor();
  await captureScreen(workerPage, 'series-active-task');

  const page = await openApp(await backend.signInOperator());
  const editor = new TaskEditorPage(page, t);
  await openFirstSeriesTask(page, t);
  await captureScreen(page, 'series-operator-task');
  await openSeries(page, t);
  await captureScreen(page, 'series-screen', { isDense: true });
  await editor.getButton(t('series.edit.action')).click();
  await editor.getInput(t('taskEditor.basics.reward')).fill('850');
  await captureScreen(page, 'series-edit');
  await editor.getButton(t('taskEditor.skipToPreview')).click();
  await editor.getButton(t('series.edit.save')).click();
  await expect(page.getByText(t('series.edit.skippedMessage'))).toBeVisible();
  await captureScreen(page, 'series-updated');

  await editor.getButton(t('series.success.view')).click();
  await editor.getButton(t('series.withdraw.action')).click();
  await editor.getButton(t('operatorTasks.actions.withdraw')).click();
  await editor.getButton(t('series.repeatAgain')).waitFor();
  await captureScreen(page, 'series-withdrawn');
});
