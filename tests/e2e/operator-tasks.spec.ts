import type { Page } from '@playwright/test';

import { computeDistanceMeters } from '@/lib/geo/distance';

import { type Backend, TOKYO_STATION } from './support/backend';
import { expect, test } from './support/fixtures';
import { addPhoto } from './support/photos';
import { fillThroughManual, publishTaskInEditor, TaskEditorPage } from './support/task-editor';

async function fetchNewestTask(backend: Backend) {
  const operator = await backend.signInOperator();
  const { items } = await backend.callApi(operator, 'GET /operator/tasks');
  return backend.callApi(operator, `GET /operator/tasks/${items[0].id}`);
}

async function openActionSheet(page: Page) {
  await page.getByRole('button', { name: 'Actions for Check bulbs' }).click();
}

/** Holds the second step's handle until its card lifts, then drops it above the first. */
async function dragSecondStepToTop(page: Page) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(0).scrollIntoViewIfNeeded();
  const target = (await handles.nth(0).boundingBox())!;
  await handles.nth(1).hover();
  await page.mouse.down();
  await expect.poll(async () => (await handles.nth(1).boundingBox())!.width).toBeGreaterThan(45);
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await page.mouse.up();
}

test('a published task appears in the list', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInOperator());

  await publishTaskInEditor(page, t);

  await expect(page.getByRole('button', { name: /^Check bulbs, ¥500.*Open/ })).toBeVisible();
});

test('creates a task with reordered illustrated steps and a moved pin', async ({
  backend,
  openApp,
  t,
}) => {
  const page = await openApp(await backend.signInOperator());
  const editor = new TaskEditorPage(page, t, { steps: ['Stairs', 'Entrance', 'Corridor'] });
  await fillThroughManual(editor);
  await addPhoto(page, editor.getButton('Add image to step 1'));

  await dragSecondStepToTop(page);
  await expect(editor.getStepInput(1)).toHaveValue('Entrance');
  await editor.getButton('Move step 3 up').click();
  await editor.goToStep(4);
  await editor.goToStep(5);
  await editor.publish();

  const task = await fetchNewestTask(backend);
  expect(task.manual_steps).toMatchObject([
    { text: 'Entrance', image_path: null },
    { text: 'Corridor', image_path: null },
    { text: 'Stairs', image_path: expect.stringContaining('manual_image/') },
  ]);
  expect(computeDistanceMeters(task, TOKYO_STATION)).toBeGreaterThan(50);
});

test('an assigned task takes a new title but locks its reward and location', async ({
  backend,
  openApp,
  t,
}) => {
  await backend.applyForTask(await backend.createWorker(), await backend.publishTask());
  const page = await openApp(await backend.signInOperator());
  const editor = new TaskEditorPage(page, t);
  await openActionSheet(page);
  await editor.getButton('Edit').click();

  await expect(editor.getInput('Reward (yen)')).not.toBeEditable();
  await editor.getInput('Title').fill('Check all bulbs');
  await editor.goToStep(2);
  await expect(editor.getInput('Address')).not.toBeEditable();
  await editor.getButton('Go to preview').click();
  await editor.getButton('Save changes').click();

  await expect(page.getByRole('button', { name: /^Check all bulbs, ¥500/ })).toBeVisible();
  expect(await fetchNewestTask(backend)).toMatchObject({
    title: 'Check all bulbs',
    reward_yen: 500,
  });
});

test('acceptance 11: operator delete guard', async ({ backend, openApp }) => {
  const task = await backend.publishTask();
  const worker = await backend.createWorker();
  const page = await openApp(await backend.signInOperator());
  await openActionSheet(page);
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Delete this task?')).toBeVisible();
  await backend.applyForTask(worker, task);

  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('A task that has been taken can’t be deleted.')).toBeVisible();
  await openActionSheet(page);
  await expect(page.getByText('Not possible while a worker holds this task.')).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Delete' })).toBeHidden();
});

test('the list shows an application without a refresh', async ({ backend, openApp }) => {
  const task = await backend.publishTask();
  const page = await openApp(await backend.signInOperator());
  await expect(page.getByRole('button', { name: /^Check bulbs.*Open/ })).toBeVisible();

  await backend.applyForTask(await backend.createWorker(), task);

  await expect(page.getByRole('button', { name: /^Check bulbs.*Assigned/ })).toBeVisible();
});
