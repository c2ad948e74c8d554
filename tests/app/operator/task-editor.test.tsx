import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failWithNetworkError, neverRespond } from '@/tests/support/fake-api';
import { pressControl } from '@/tests/support/forms';
import { buildDraftTask } from '@/tests/support/operator-tasks';
import { renderScreen } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

import { advanceToStep, renderEditor, typeText } from './editor-steps';

const PIN_ERROR = 'Move the pin onto the building, then confirm it.';

describe('loading', () => {
  it('shows a skeleton', async () => {
    await renderEditor('edit', neverRespond);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers Retry after an error', async () => {
    await renderEditor('edit', failWithNetworkError);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('shows an error beside each missing field', async () => {
    await renderScreen('TaskEditor', { user: buildOperator() });

    await pressControl('Next');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 480.')).toBeOnTheScreen();
  });

  it('says that a duplicate leaves the original unchanged', async () => {
    await renderEditor('duplicate');

    expect(await screen.findByText('The original task stays as it is.')).toBeOnTheScreen();
  });

  it('shows the hourly equivalent of a reward as typed', async () => {
    await renderEditor('edit');

    await typeText('Reward (yen)', '６００円');

    expect(await screen.findByText('Equals ¥2,400 an hour')).toBeOnTheScreen();
  });

  it.each([
    [
      'the pin moves',
      () => fireEvent(screen.getByTestId('map-view'), 'mapPress', { lat: 35, lng: 139 }),
    ],
    ['the address changes', () => typeText('Address', '大阪市北区梅田3-1-1')],
  ])('needs the pin confirmed again after %s', async (_, changeLocation) => {
    await renderEditor('duplicate');
    await advanceToStep(2);

    await changeLocation();
    await pressControl('Go to preview');

    expect(await screen.findByText(PIN_ERROR)).toBeOnTheScreen();
  });

  it('moves a step with its button', async () => {
    await renderEditor('edit');
    await advanceToStep(3);

    await pressControl('Move step 1 down');

    await waitFor(() => expect(screen.getByLabelText('Step 2')).toHaveDisplayValue('Entrance'));
  });

  it('asks before removing a step that has text', async () => {
    await renderEditor('edit');
    await advanceToStep(3);

    await pressControl('Remove step 1');
    await pressControl('Remove');

    await waitFor(() => expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Stairs'));
  });

  it('refuses a closing date before the opening date', async () => {
    await renderEditor('edit');
    await advanceToStep(4);

    await pressControl('Closing date');
    fireEvent.changeText(screen.getByTestId('date-picker'), '2019-12-31');

    expect(await screen.findByText('Choose a time after the opening time.')).toBeOnTheScreen();
  });

  it('previews only the steps that a worker can read before applying', async () => {
    await renderEditor('edit');

    await pressControl('Go to preview');

    expect(await screen.findByText('Stairs')).toBeOnTheScreen();
    expect(screen.queryByText('Roof')).toBeNull();
  });

  it('disables Publish after the closing time', async () => {
    await renderEditor('edit', buildDraftTask({ available_until: '2020-02-01T00:00:00Z' }));

    await pressControl('Go to preview');

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('asks before leaving with unsaved changes', async () => {
    await renderEditor('edit');
    await typeText('Title', 'New title');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
