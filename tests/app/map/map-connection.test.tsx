import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeApi, neverRespond } from '@/tests/support/fake-api';
import { pressControl } from '@/tests/support/forms';
import { findButton, restartApp, serveMapRoutes, TASK, TASK_PIN } from '@/tests/support/map-screen';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildTaskChangedEvent, buildTaskSummary } from '@/tests/support/tasks';

beforeEach(serveMapRoutes);

describe('live updates', () => {
  async function renderConnectedMap() {
    const { device } = await renderScreen('Map');
    await screen.findByLabelText('Your location');
    act(() => device.webSocket.acceptConnection());
    return (message: object) => act(() => device.webSocket.receiveMessage(message));
  }

  it('removes a taken task without a request', async () => {
    const receiveMessage = await renderConnectedMap();
    await findButton(TASK_PIN);
    fakeApi.setRoute('GET /tasks', neverRespond);

    receiveMessage(buildTaskChangedEvent(TASK, false));

    await waitFor(() => expect(screen.queryByLabelText(TASK_PIN)).not.toBeOnTheScreen());
  });

  it.each([
    ['a task reopens', buildTaskChangedEvent(TASK, true)],
    ['the connection resumes', { type: 'refetch' }],
  ])('refetches when %s', async (_, message) => {
    fakeApi.setRoute('GET /tasks', []);
    const receiveMessage = await renderConnectedMap();
    await findButton('Search a wider area');
    fakeApi.setRoute('GET /tasks', [TASK]);

    receiveMessage(message);

    expect(await findButton(TASK_PIN)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function restartOffline() {
    const { device } = await renderScreen('Map');
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('user/worker-1/cache/queries')).toContain(TASK.title),
    );
    setOnline(device, false);
    return restartApp({ device });
  }

  it('shows the last result and a banner after a cold start', async () => {
    await restartOffline();

    expect(await findButton(TASK_PIN)).toBeOnTheScreen();
    expect(screen.getByText(/^Showing your last search/)).toBeOnTheScreen();
  });

  it('opens a cached task with Apply disabled', async () => {
    await restartOffline();
    await pressControl(TASK_PIN);
    await pressControl(/^Check bulbs/);

    expect(await findButton('Apply')).toBeDisabled();
  });

  it('searches again on reconnect', async () => {
    const { device } = await restartOffline();
    await findButton(TASK_PIN);
    fakeApi.setRoute('GET /tasks', [buildTaskSummary({ reward_yen: 900 })]);

    setOnline(device, true);

    expect(await findButton('¥900, Check bulbs')).toBeOnTheScreen();
  });
});
