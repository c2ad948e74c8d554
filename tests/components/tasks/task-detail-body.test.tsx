import { screen } from '@testing-library/react-native';

import { TaskDetailBody, type TaskPreview } from '@/components/tasks/task-detail-body';
import { renderComponent } from '@/tests/support/render';

function renderBody(overrides: Partial<TaskPreview> = {}) {
  const task: TaskPreview = {
    title: 'Sweep',
    category: 'sweeping',
    address: '東京都千代田区丸の内1-9-1',
    lat: 35.68,
    lng: 139.76,
    est_minutes: 15,
    reward_yen: 500,
    ...overrides,
  };
  return renderComponent(<TaskDetailBody task={task} />);
}

it('shows the hourly equivalent of the estimate', async () => {
  await renderBody();

  expect(screen.getByText('Equals ¥2,000 an hour')).toBeOnTheScreen();
});

it('shows the hourly equivalent of the median', async () => {
  await renderBody({ measured_duration: { median_minutes: 20, report_count: 3 } });

  expect(screen.getByText('Median of 3 reports · ¥1,500 an hour')).toBeOnTheScreen();
});

it.each([[undefined], [[]]])('omits What to bring when required_equipment=%j', async (items) => {
  await renderBody({ required_equipment: items });

  expect(screen.queryByText('What to bring')).toBeNull();
});
