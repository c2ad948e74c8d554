import { expect, test } from './support/fixtures';
import { fillUntilAvailability, TaskEditorPage } from './support/task-editor';
import {
  openFirstSeriesTask,
  openSeries,
  openTaskDetail,
  publishSeries,
  reportSeriesTasks,
} from './support/task-series';

test('an operator publishes the previewed dates', async ({ backend, openApp, t }) => {
  const operator = await backend.signInOperator();
  const page = await openApp(operator);
  const editor = new TaskEditorPage(page, t, { equipment: '軍手\nごみ袋' });
  await fillUntilAvailability(editor);
  await page.getByRole('tab', { name: t('series.repeat') }).click();
  await expect(page.getByText(t('series.dateCount', { count: 5 }), { exact: true })).toBeVisible();
  await editor.goToStep(5);

  await editor.getButton(t('series.publish')).click();

  await expect(page.getByText(t('series.success.published.title', { count: 5 }))).toBeVisible();
  const { items } = await backend.callApi(operator, 'GET /operator/tasks?status=open');
  expect(items).toHaveLength(5);
  const lastTask = await backend.callApi(operator, `GET /operator/tasks/${items[4].id}`);
  expect(lastTask.required_equipment).toEqual(['軍手', 'ごみ袋']);
});

test('a new reward reaches every date but the assigned one', async ({ backend, openApp, t }) => {
  const series = await publishSeries(backend);
  await backend.applyForTask(await backend.createWorker(), series.tasks[0]);
  const operator = await backend.signInOperator();
  const page = await openApp(operator);
  const editor = new TaskEditorPage(page, t);
  await openFirstSeriesTask(page, t);
  await openSeries(page, t);
  await editor.getButton(t('series.edit.action')).click();
  await editor.getInput(t('taskEditor.basics.reward')).fill('900');
  await editor.getButton(t('taskEditor.skipToPreview')).click();

  await editor.getButton(t('series.edit.save')).click();

  await expect(page.getByText(t('series.edit.skippedMessage'))).toBeVisible();
  const { tasks } = await backend.callApi(operator, `GET /operator/task-series/${series.id}`);
  expect(tasks.map((task) => task.reward_yen)).toEqual([600, 900, 900, 900, 900, 900, 900]);
});

test('an operator withdraws the remaining dates', async ({ backend, openApp, t }) => {
  await publishSeries(backend);
  const page = await openApp(await backend.signInOperator());
  await openFirstSeriesTask(page, t);
  await openSeries(page, t);

  await page.getByRole('button', { name: t('series.withdraw.action') }).click();
  await page
    .getByRole('button', { name: t('operatorTasks.actions.withdraw'), exact: true })
    .click();

  await expect(page.getByText(t('series.withdraw.done'))).toBeVisible();
});

test('a worker sees what to bring and the median before applying', async ({
  backend,
  openApp,
  t,
}) => {
  await reportSeriesTasks(backend, await publishSeries(backend), [18, 20, 40]);
  const page = await openApp(await backend.createWorker());

  await openTaskDetail(page, t);

  await expect(page.getByText('軍手')).toBeVisible();
  await expect(page.getByText(t('taskFacts.hourlyRate', { amount: '¥2,400' }))).toBeVisible();
  await expect(
    page.getByText(t('taskFacts.medianBasis', { reportCount: 3, amount: '¥1,800' })),
  ).toBeVisible();
});
