import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '@/tests/support/fake-api';
import { pressControl } from '@/tests/support/forms';
import { buildOperatorTask } from '@/tests/support/operator-tasks';
import { renderScreen } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

export const GET_TASK = 'GET /operator/tasks/task-1';

export async function renderEditor(
  mode: 'edit' | 'duplicate',
  reply: object = buildOperatorTask(),
) {
  fakeApi.setRoute(GET_TASK, reply);
  return renderScreen('TaskEditor', { user: buildOperator(), params: { taskId: 'task-1', mode } });
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  // The form validates asynchronously before it reports the change.
  await act(async () => fireEvent.changeText(input, text));
}

export async function advanceToStep(stepNumber: number) {
  for (let nextNumber = 2; nextNumber <= stepNumber; nextNumber += 1) {
    await pressControl('Next');
    await screen.findByText(`Step ${nextNumber} of 5`);
  }
}
