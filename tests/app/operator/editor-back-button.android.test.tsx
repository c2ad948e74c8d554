import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { fakeApi } from '@/tests/support/fake-api';
import { pressButton } from '@/tests/support/forms';
import { buildOperatorTask } from '@/tests/support/operator-tasks';
import { renderScreen } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('Android’s back button', () => {
  beforeEach(async () => {
    fakeApi.setRoute('GET /operator/tasks/task-1', buildOperatorTask());
    const params = { taskId: 'task-1', mode: 'edit' };
    await renderScreen('TaskEditor', { user: buildOperator(), params });
    const titleInput = await screen.findByLabelText('Title');
    await act(async () => fireEvent.changeText(titleInput, 'New title'));
  });

  it('returns to the previous step with its input', async () => {
    await pressButton('Next');
    await screen.findByText('Step 2 of 5');

    await pressHardwareBack();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('New title');
  });

  it('moves one step for each press', async () => {
    await pressButton('Go to preview');
    await screen.findByText('Step 5 of 5');

    await pressHardwareBack();
    await pressHardwareBack();

    expect(await screen.findByText('Step 3 of 5')).toBeOnTheScreen();
  });

  it('asks before leaving from the first step', async () => {
    await pressHardwareBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
