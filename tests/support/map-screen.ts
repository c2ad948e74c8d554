import { fireEvent, screen } from '@testing-library/react-native';

import { getBoundsAround, getBoundsCenter } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/distance';

import { fakeApi } from './fake-api';
import { pressControl } from './forms';
import { renderScreen } from './render';
import { buildTaskSummary } from './tasks';

export const TASK = buildTaskSummary();
export const TASK_PIN = '¥500, Check bulbs';
export const SHIBUYA = {
  name: '渋谷駅',
  lat: 35.658,
  lng: 139.7016,
  kind: 'station',
  context: '東京都',
};

export function serveMapRoutes() {
  fakeApi.setRoute('GET /tasks', [TASK]);
  fakeApi.setRoute('GET /places/search', [SHIBUYA]);
}

export function findButton(name: string | RegExp) {
  return screen.findByLabelText(name);
}

export function getTargetBounds() {
  return screen.getByTestId('map-view').props.targetBounds;
}

export function getLastSearch() {
  const { bbox = '', ...filters } = fakeApi.getRequests('GET /tasks').at(-1)!.query;
  const [west = 0, south = 0, east = 0, north = 0] = bbox.split(',').map(Number);
  return { center: getBoundsCenter({ west, south, east, north }), filters };
}

export function matchPosition({ lat, lng }: Position) {
  return { lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) };
}

export function panTo(position: Position) {
  fireEvent(screen.getByTestId('map-view'), 'boundsChange', getBoundsAround(position, 700), {
    isGesture: true,
  });
}

export async function chooseShibuya() {
  fireEvent.changeText(await screen.findByRole('searchbox'), 'しぶや');
  await pressControl(/^渋谷駅/);
}

export async function restartApp(options?: Parameters<typeof renderScreen>[1]) {
  screen.unmount();
  return renderScreen('Map', options);
}
