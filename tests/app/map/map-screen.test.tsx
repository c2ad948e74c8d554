import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { getBoundsRadiusMeters } from '@/lib/geo/bounds';
import { createErrorResponse, fakeApi, neverRespond } from '@/tests/support/fake-api';
import { DEVICE_POSITION } from '@/tests/support/fake-device';
import { pressControl } from '@/tests/support/forms';
import {
  findButton,
  getLastSearch,
  getTargetBounds,
  matchPosition,
  panTo,
  restartApp,
  serveMapRoutes,
  SHIBUYA,
  TASK,
  TASK_PIN,
} from '@/tests/support/map-screen';
import { renderScreen } from '@/tests/support/render';
import { buildTaskSummary } from '@/tests/support/tasks';
import { buildWorker } from '@/tests/support/users';

beforeEach(serveMapRoutes);

async function applyRewardFilter() {
  await pressControl('Filters');
  await pressControl('¥800+');
  await pressControl('Show tasks');
}

describe('markers', () => {
  it('shows the card of a pressed pin with its distance', async () => {
    await renderScreen('Map');
    await pressControl(TASK_PIN);

    expect(await findButton(/^Check bulbs, ¥500, 15 min, 220 m/)).toBeOnTheScreen();
  });

  it('hides the card after a press on the map', async () => {
    await renderScreen('Map');
    await pressControl(TASK_PIN);

    fireEvent(screen.getByTestId('map-view'), 'mapPress', DEVICE_POSITION);

    expect(screen.queryByText('Check bulbs')).toBeNull();
  });

  it('shows every task of one address behind one pin', async () => {
    fakeApi.setRoute('GET /tasks', [
      TASK,
      buildTaskSummary({ id: 'task-2', title: 'Sweep', reward_yen: 800 }),
    ]);
    await renderScreen('Map');
    await pressControl('2 tasks here, up to ¥800');

    expect(screen.getAllByText(/^(Sweep|Check bulbs)$/)).toHaveLength(2);
  });

  it('zooms in on a pressed cluster', async () => {
    fakeApi.setRoute(
      'GET /tasks',
      Array.from({ length: 7 }, (_, index) =>
        buildTaskSummary({ id: `task-${index}`, lat: TASK.lat + index * 0.00005 }),
      ),
    );
    await renderScreen('Map');
    await pressControl('7 tasks, zoom in');

    expect(getBoundsRadiusMeters(getTargetBounds())).toBeLessThan(100);
  });

  it('shows the server’s cluster counts when the result is truncated', async () => {
    fakeApi.setRoute(
      'GET /tasks',
      Array.from({ length: 200 }, (_, index) => buildTaskSummary({ id: `task-${index}` })),
    );
    fakeApi.setRoute('GET /tasks/clusters', [{ ...DEVICE_POSITION, count: 1234 }]);
    await renderScreen('Map');

    expect(await screen.findByText('1,234')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('does not search after a pan', async () => {
    await renderScreen('Map');
    await findButton(TASK_PIN);

    panTo(SHIBUYA);
    await findButton('Search this area');

    expect(getLastSearch().center).toEqual(matchPosition(DEVICE_POSITION));
  });

  it('searches the visible area on "Search this area"', async () => {
    await renderScreen('Map');
    await findButton(TASK_PIN);

    panTo(SHIBUYA);
    await pressControl('Search this area');

    expect(getLastSearch().center).toEqual(matchPosition(SHIBUYA));
  });

  it('shows progress while searching', async () => {
    fakeApi.setRoute('GET /tasks', neverRespond);
    await renderScreen('Map');

    expect(await screen.findByText('Searching…')).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    fakeApi.setRoute('GET /tasks', []);
    await renderScreen('Map');

    expect(await screen.findByText('No tasks here yet — the area is expanding.')).toBeOnTheScreen();
  });

  it('recovers from a failed search on Retry', async () => {
    fakeApi.setRoute('GET /tasks', createErrorResponse(500, 'internal_error'));
    await renderScreen('Map');
    const retryButton = await findButton('Retry');

    fakeApi.setRoute('GET /tasks', [TASK]);
    fireEvent.press(retryButton);

    expect(await findButton(TASK_PIN)).toBeOnTheScreen();
  });

  it('lists tasks by distance from the worker', async () => {
    const nearTask = buildTaskSummary({ id: 'task-2', title: 'Sweep', ...DEVICE_POSITION });
    fakeApi.setRoute('GET /tasks', [TASK, nearTask]);
    await renderScreen('Map');
    await pressControl('Show as a list');

    const cards = await screen.findAllByRole('button', { name: /, 15 min/ });

    expect(cards.map((card) => card.props.accessibilityLabel.split(',')[0])).toEqual([
      'Sweep',
      'Check bulbs',
    ]);
  });
});

if (Platform.OS === 'android') {
  it('returns from the list to the map on the back button', async () => {
    await renderScreen('Map');
    await pressControl('Show as a list');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await findButton(TASK_PIN)).toBeOnTheScreen();
  });
}

describe('filters', () => {
  it('sends the applied filter', async () => {
    await renderScreen('Map');
    await applyRewardFilter();

    expect(getLastSearch().filters).toEqual({ minReward: '800' });
  });

  it('removes a filter with its chip', async () => {
    await renderScreen('Map');
    await applyRewardFilter();
    await pressControl('Remove filter: ¥800+');

    expect(await findButton('Filters')).toBeOnTheScreen();
  });

  it('says when only the filters hide tasks', async () => {
    fakeApi.setRoute('GET /tasks', ({ query }) => (query.minReward ? [] : [TASK]));
    await renderScreen('Map');
    await applyRewardFilter();

    expect(await screen.findByText('No tasks here match your filters.')).toBeOnTheScreen();
  });

  it('keeps filters after a restart', async () => {
    await renderScreen('Map');
    await applyRewardFilter();
    await restartApp();

    expect(await findButton('Remove filter: ¥800+')).toBeOnTheScreen();
  });

  it('does not share filters with another account', async () => {
    await renderScreen('Map');
    await applyRewardFilter();
    await restartApp({ user: buildWorker({ id: 'worker-2' }) });

    expect(await findButton('Filters')).toBeOnTheScreen();
  });
});
