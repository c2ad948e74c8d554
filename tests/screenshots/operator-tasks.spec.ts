import type { Route } from '@playwright/test';

import { expect, test } from '@/tests/e2e/support/fixtures';
import { addPhoto } from '@/tests/e2e/support/photos';
import { TaskEditorPage } from '@/tests/e2e/support/task-editor';

import { captureScreen } from './capture';

const TITLE = 'メゾン恵比寿 共用廊下の電球チェック';
const STEPS = [
  'エントランスに入り、建物名の看板を撮影してください。',
  '各階の廊下を歩き、切れている電球がないか確認してください。',
];
const TASK_LIST_URL = /\/operator\/tasks(\?|$)/;

test('operator home and task view', async ({ backend, openApp, t }) => {
  const operator = await backend.signInOperator();
  const worker = await backend.createWorker();
  await backend.createWorker('pending');
  const withdrawnTask = await backend.publishTask({
    title: '丸の内第二駐車場の掃き掃除',
    category: 'sweeping',
  });
  await backend.callApi(operator, `POST /operator/tasks/${withdrawnTask.id}/withdraw`);
  await backend.publishTask({
    title:
      'グランドパレス八重洲イーストタワー エントランスと集合ポストまわりの拭き掃除（雨天の場合も実施）',
    category: 'cleaning',
    reward_yen: 1200,
  });
  const task = await backend.publishTask({
    title: TITLE,
    address: '東京都渋谷区恵比寿1-9-3',
    access_notes: 'オートロックの暗証番号は 4821 です。',
    manual_steps: STEPS.map((text, index) => ({ order: index + 1, text })),
  });
  await backend.callApi(
    worker,
    `POST /assignments/${(await backend.applyForTask(worker, task)).id}/cancel`,
  );
  await backend.submitReport(worker, await backend.applyForTask(worker, task));
  const page = await openApp(operator);
  const card = page.getByRole('button', { name: new RegExp(`^${TITLE},`) });

  await card.waitFor();
  await captureScreen(page, 'operator-home', { isDense: true });
  await card.click();
  await page.getByText(t('operatorTasks.view.history')).waitFor();
  await captureScreen(page, 'operator-task', { isDense: true });
  await page.getByText(STEPS[1]!).scrollIntoViewIfNeeded();
  await captureScreen(page, 'operator-task-manual');
  await page.getByRole('button', { name: t('operatorTasks.actions.more') }).click();
  await page.getByText(t('operatorTasks.actionHint.edit')).waitFor();
  await captureScreen(page, 'operator-task-actions');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('operatorTasks.actions.edit') })
    .click();
  await page.getByText(t('taskEditor.locked.title')).waitFor();
  await captureScreen(page, 'editor-locked');
});

test('a task whose window closed', async ({ backend, openApp, t }) => {
  await backend.publishTask({ title: TITLE });
  await backend.advanceClock(31 * 24 * 3600);
  await backend.runJob('expire_overdue_assignments');
  const page = await openApp(await backend.signInOperator());

  await page.getByRole('button', { name: new RegExp(`^${TITLE},`) }).click();
  await page.getByText(t('operatorTasks.view.windowClosedTitle')).waitFor();
  await captureScreen(page, 'operator-task-window-closed');
  await page.getByRole('button', { name: t('operatorTasks.actions.duplicate') }).click();
  await page.getByText(t('taskEditor.duplicate.title')).waitFor();
  await captureScreen(page, 'editor-duplicate');
});

test('operator home without content', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInOperator());
  const selectSegment = (status: 'open' | 'assigned' | 'draft') =>
    page.getByRole('button', { name: t(`operatorTasks.status.${status}`), exact: true }).click();

  await page.getByText(t('operatorTasks.empty.title')).waitFor();
  await captureScreen(page, 'operator-home-empty');
  await page.route(TASK_LIST_URL, () => undefined);
  await selectSegment('open');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'operator-home-loading');
  await page.route(TASK_LIST_URL, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await selectSegment('assigned');
  await page.getByText(t('errors.internal_error')).waitFor();
  await captureScreen(page, 'operator-home-error');
  await page.route(TASK_LIST_URL, (route) => route.abort());
  await selectSegment('draft');
  await page.getByText(t('errors.network')).waitFor();
  await captureScreen(page, 'operator-home-offline');
});

test('task view without content', async ({ backend, openApp, t }) => {
  const task = await backend.publishTask({ title: TITLE });
  const taskUrl = `**/operator/tasks/${task.id}`;
  const page = await openApp(await backend.signInOperator());
  const retryButton = page.getByRole('button', { name: t('common.retry') });

  const heldRoute = new Promise<Route>((resolve) => void page.route(taskUrl, resolve));
  await page.getByRole('button', { name: new RegExp(`^${TITLE},`) }).click();
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'operator-task-loading');
  await page.route(taskUrl, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await (await heldRoute).fulfill({ status: 500, json: { code: 'internal_error' } });
  await retryButton.waitFor();
  await captureScreen(page, 'operator-task-error');
  await page.unroute(taskUrl);
  await retryButton.click();
  await page.getByText(t('operatorTasks.view.noHistory')).waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('common.offline.title')).last().waitFor();
  await captureScreen(page, 'operator-task-offline');
  await backend.callApi(await backend.signInOperator(), `DELETE /operator/tasks/${task.id}`);
  await page.context().setOffline(false);
  await page.getByText(t('operatorTasks.view.deletedTitle')).waitFor();
  await captureScreen(page, 'operator-task-deleted');
});

test('task editor', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInOperator());
  const editor = new TaskEditorPage(page, t, { title: TITLE, steps: STEPS });

  await editor.openNewTask();
  await editor.getButton(t('common.next')).click();
  await page.getByText(t('taskEditor.fixErrors')).waitFor();
  await captureScreen(page, 'editor-errors');
  await editor.fillBasics();
  await captureScreen(page, 'editor-basics', { isDense: true });
  await editor.goToStep(2);
  await editor.fillAddress();
  const suggestion = page.getByRole('button', { name: /千代田区/ }).first();
  await suggestion.waitFor();
  await captureScreen(page, 'editor-suggestions');
  await suggestion.click();
  await editor.confirmPin();
  await captureScreen(page, 'editor-location', { isDense: true });
  await editor.goToStep(3);
  await editor.fillManual();
  await addPhoto(page, editor.getButton(t('taskEditor.manual.addImage', { order: 1 })));
  await captureScreen(page, 'editor-manual', { isDense: true });
  await editor.goToStep(4);
  await captureScreen(page, 'editor-availability', { isDense: true });
  await editor.goToStep(5);
  await captureScreen(page, 'editor-preview', { isDense: true });

  await page.context().setOffline(true);
  await editor.getButton(t('taskEditor.preview.publish')).click();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await page.getByText(t('taskEditor.preview.availability')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-offline');
  await page.context().setOffline(false);
  await editor.publish();
  await captureScreen(page, 'editor-success');
});
