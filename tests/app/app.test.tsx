import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

it('opens on Map for a verified worker', async () => {
  await renderScreen();

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('opens on Tasks for an operator', async () => {
  await renderScreen(undefined, { user: buildOperator() });

  expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
});
