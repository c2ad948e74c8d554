import { fireEvent, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '@/app/error-boundary';
import { Button } from '@/components/ui/button';
import { SlowRequestOverlay } from '@/components/ui/slow-request-overlay';
import { Text } from '@/components/ui/text';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { neverRespond } from '@/tests/support/fake-api';
import { renderComponent, renderScreen } from '@/tests/support/render';
import { advanceTimers } from '@/tests/support/timers';
import { buildOperator } from '@/tests/support/users';

function SaveButton({ save }) {
  const mutation = useApiMutation({ mutationFn: save });
  return <Button label="Save" onPress={() => mutation.mutate()} />;
}

it('opens on Map for a verified worker', async () => {
  await renderScreen();

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('opens on Tasks for an operator', async () => {
  await renderScreen(undefined, { user: buildOperator() });

  expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
});

it('recovers from a render error with Reload', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getContent = jest.fn(() => {
    throw new Error('render failed');
  });
  const Content = () => <Text>{getContent()}</Text>;
  await renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  getContent.mockImplementation(() => 'Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('shows the spinner overlay during a slow request', async () => {
  await renderComponent(
    <>
      <SaveButton save={neverRespond} />
      <SlowRequestOverlay />
    </>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Just a moment…')).toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  const save = jest.fn(neverRespond);
  await renderComponent(<SaveButton save={save} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTimers();

  expect(save).toHaveBeenCalledTimes(1);
});
