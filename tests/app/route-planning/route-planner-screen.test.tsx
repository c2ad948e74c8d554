import { act, screen, waitFor } from '@testing-library/react-native';

import type { RoutePlan } from '@/lib/api/generated';
import { dispatchLiveMessage } from '@/lib/live/subscriptions';
import { updateMapPreferences } from '@/lib/map/preferences-store';
import { buildAssignment } from '@/tests/support/assignments';
import {
  createErrorResponse,
  failWithTimeout,
  fakeApi,
  neverRespond,
} from '@/tests/support/fake-api';
import { createFakeDevice, DEVICE_POSITION } from '@/tests/support/fake-device';
import { pressControl } from '@/tests/support/forms';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildTaskChangedEvent, buildTaskSummary } from '@/tests/support/tasks';
import { buildWorker } from '@/tests/support/users';

const PLAN_ROUTE = 'POST /route-plans';
const FIRST_APPLY_ROUTE = 'POST /tasks/task-1/apply';
const SECOND_APPLY_ROUTE = 'POST /tasks/task-2/apply';
const FIRST_TASK = buildTaskSummary();
const SECOND_TASK = buildTaskSummary({
  id: 'task-2',
  title: 'Sweep',
  lat: 35.686,
  reward_yen: 700,
});
const HOME = { lat: 35.658, lng: 139.7016 };
const PLAN: RoutePlan = {
  max_stop_count: 3,
  stops: [FIRST_TASK, SECOND_TASK].map((task) => ({ task, walk_minutes: 4 })),
  return_walk_minutes: 7,
  walk_meters: 1200,
  walk_minutes: 15,
  work_minutes: 30,
  total_minutes: 45,
  total_reward_yen: 1200,
};

beforeEach(() => {
  updateMapPreferences({ savedLocations: {} });
  fakeApi.setRoute(PLAN_ROUTE, PLAN);
  fakeApi.setRoute(FIRST_APPLY_ROUTE, buildAssignment());
  fakeApi.setRoute(SECOND_APPLY_ROUTE, buildAssignment({ id: 'assignment-2', task_id: 'task-2' }));
});

async function confirmPlan() {
  await renderScreen('RoutePlanner');
  await pressControl('Apply for 2 tasks');
  await pressControl('Apply');
}

async function reportFirstTaskTaken() {
  fakeApi.setRoute(PLAN_ROUTE, { ...PLAN, stops: PLAN.stops.slice(1) });
  act(() => dispatchLiveMessage(buildTaskChangedEvent(FIRST_TASK, false)));
  await screen.findByText('Apply for this task', { includeHiddenElements: true });
}

function getLastPlanRequest() {
  return fakeApi.getRequests(PLAN_ROUTE).at(-1)?.body;
}

function renderWithoutLocation() {
  const device = createFakeDevice();
  device.location.getPermission.mockResolvedValue('blocked');
  return renderScreen('RoutePlanner', { device });
}

it('shows the total reward and minutes', async () => {
  await renderScreen('RoutePlanner');

  expect(await screen.findByText('¥1,200')).toBeOnTheScreen();
  expect(screen.getByText('About 45 min')).toBeOnTheScreen();
});

it('draws the round trip on the map', async () => {
  await renderScreen('RoutePlanner');

  const { polyline } = (await screen.findByTestId('map-view')).props;
  expect(polyline).toEqual([DEVICE_POSITION, FIRST_TASK, SECOND_TASK, DEVICE_POSITION]);
});

it('offers the next longer budget when nothing fits', async () => {
  fakeApi.setRoute(PLAN_ROUTE, { ...PLAN, stops: [] });
  await renderScreen('RoutePlanner');

  await pressControl('Try 45 minutes');

  expect(getLastPlanRequest()).toMatchObject({ ...DEVICE_POSITION, budget_minutes: 45 });
});

it('explains the limit of active tasks', async () => {
  fakeApi.setRoute(PLAN_ROUTE, { ...PLAN, stops: [], max_stop_count: 0 });

  await renderScreen('RoutePlanner');

  expect(await screen.findByText('You already hold 3 tasks')).toBeOnTheScreen();
});

it('opens the system settings when there is no origin', async () => {
  const { device } = await renderWithoutLocation();

  await pressControl('Open Settings');

  expect(device.browser.openSystemSettings).toHaveBeenCalled();
});

it('starts from a saved location when the position is unavailable', async () => {
  updateMapPreferences({ savedLocations: { home: { ...HOME, name: '渋谷駅' } } });

  await renderWithoutLocation();

  await waitFor(() => expect(getLastPlanRequest()).toMatchObject(HOME));
});

it('disables Apply while the identity check is pending', async () => {
  await renderScreen('RoutePlanner', { user: buildWorker({ identity_status: 'pending' }) });

  expect(await screen.findByText('Identity check in progress.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Apply for 2 tasks')).toBeDisabled();
});

it('disables Apply while offline', async () => {
  const { device } = await renderScreen('RoutePlanner');
  await screen.findByText('¥1,200');

  setOnline(device, false);

  expect(screen.getByLabelText('Apply for 2 tasks')).toBeDisabled();
});

it('plans again when a stop is taken', async () => {
  await renderScreen('RoutePlanner');
  await screen.findByText('Check bulbs');

  await reportFirstTaskTaken();

  expect(screen.queryByText('Check bulbs')).toBeNull();
});

it('keeps the open confirmation unchanged when the plan changes', async () => {
  await renderScreen('RoutePlanner');
  await pressControl('Apply for 2 tasks');

  await reportFirstTaskTaken();

  expect(screen.getByText('Apply for these 2 tasks?')).toBeOnTheScreen();
});

it('sends one Apply request at a time', async () => {
  fakeApi.setRoute(FIRST_APPLY_ROUTE, neverRespond);

  await confirmPlan();

  expect(fakeApi.getRequests(FIRST_APPLY_ROUTE)).toHaveLength(1);
  expect(fakeApi.getRequests(SECOND_APPLY_ROUTE)).toHaveLength(0);
});

it('continues after a task that is already taken', async () => {
  fakeApi.setRoute(FIRST_APPLY_ROUTE, createErrorResponse(409, 'task_already_taken'));

  await confirmPlan();

  expect(await screen.findByLabelText('Sweep, ¥700, Secured')).toBeOnTheScreen();
  expect(screen.getByLabelText('Check bulbs, ¥500, Not secured, Already taken.')).toBeOnTheScreen();
});

it('retries only the unconfirmed task', async () => {
  fakeApi.setRoute(FIRST_APPLY_ROUTE, failWithTimeout);
  await confirmPlan();
  await screen.findByLabelText('Retry');
  fakeApi.setRoute(FIRST_APPLY_ROUTE, buildAssignment());

  await pressControl('Retry');

  expect(await screen.findByText('2 tasks secured')).toBeOnTheScreen();
  expect(fakeApi.getRequests(SECOND_APPLY_ROUTE)).toHaveLength(1);
});
