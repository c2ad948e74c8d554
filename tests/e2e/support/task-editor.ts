import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TaskCategory } from '@/lib/api/generated';

import { expect } from './fixtures';
import { getButton, getInput } from './locators';

interface TaskInput {
  title: string;
  category: TaskCategory;
  minutes: string;
  reward: string;
  address: string;
  steps: string[];
  equipment?: string;
}

const DEFAULT_TASK: TaskInput = {
  title: 'Check bulbs',
  category: 'light_check',
  minutes: '15',
  reward: '500',
  address: '東京都千代田区丸の内1-9-1',
  steps: ['Check the entrance', 'Check the stairs'],
};

/** Drives the operator's task editor through its screens. */
export class TaskEditorPage {
  readonly task: TaskInput;

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    overrides: Partial<TaskInput> = {},
  ) {
    this.task = { ...DEFAULT_TASK, ...overrides };
  }

  getButton(name: string) {
    return getButton(this.page, name);
  }

  getInput(name: string) {
    return getInput(this.page, name);
  }

  getStepInput(order: number) {
    return this.getInput(this.t('taskEditor.manual.step', { order }));
  }

  async openNewTask() {
    await this.getButton(this.t('common.tabs.create')).click();
  }

  async goToStep(stepNumber: number) {
    await this.getButton(this.t('common.next')).click();
    const name = this.t('common.step', { current: stepNumber, total: 5 });
    await expect(this.page.getByRole('heading', { name })).toBeVisible();
  }

  async fillBasics() {
    const { t, task } = this;
    await this.getInput(t('taskEditor.basics.taskTitle')).fill(task.title);
    await this.getButton(t(`common.category.${task.category}`)).click();
    await this.getInput(t('taskEditor.basics.minutes')).fill(task.minutes);
    await this.getInput(t('taskEditor.basics.reward')).fill(task.reward);
    if (task.equipment) await this.getInput(t('taskFacts.equipmentLabel')).fill(task.equipment);
  }

  async fillAddress() {
    await this.getInput(this.t('taskEditor.location.address')).fill(this.task.address);
  }

  /** Taps north-west of the map's centre, which starts at Tokyo Station. */
  async movePin() {
    await this.page.getByLabel(this.t('tasks.locationMap')).click({ position: { x: 90, y: 50 } });
  }

  async confirmPin() {
    await this.page
      .getByRole('checkbox', { name: this.t('taskEditor.location.confirmPin') })
      .click();
  }

  async fillManual() {
    for (const [index, text] of this.task.steps.entries()) {
      if (index > 0) await this.getButton(this.t('taskEditor.manual.add')).click();
      await this.getStepInput(index + 1).fill(text);
    }
  }

  async publish() {
    await this.getButton(this.t('taskEditor.preview.publish')).click();
    const name = this.t('taskEditor.success.published.title');
    await expect(this.page.getByRole('heading', { name })).toBeVisible();
  }
}

/** Opens a new task, and ends on Manual with its steps typed. */
export async function fillThroughManual(editor: TaskEditorPage) {
  await editor.openNewTask();
  await editor.fillBasics();
  await editor.goToStep(2);
  await editor.fillAddress();
  await editor.movePin();
  await editor.confirmPin();
  await editor.goToStep(3);
  await editor.fillManual();
}

/** Opens a new task and fills in every step before Availability. */
export async function fillUntilAvailability(editor: TaskEditorPage) {
  await fillThroughManual(editor);
  await editor.goToStep(4);
}

/** Publishes a task near Tokyo Station that needs two photos, from and back to the operator's tabs. */
export async function publishTaskInEditor(page: Page, t: TFunction, task?: Partial<TaskInput>) {
  const editor = new TaskEditorPage(page, t, task);
  await fillUntilAvailability(editor);
  await editor.goToStep(5);
  await editor.publish();
  await editor.getButton(t('operatorTasks.view.backToList')).click();
}
