import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import type { MapMarker, MapViewProps } from '@/lib/device/map';
import { GoogleMapView } from '@/lib/device/native/google-map-view';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ ref, ...props }: any) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...props} />;
    },
    Polyline: (props: object) => <View testID="polyline" {...props} />,
    Marker: (props: object) => <View testID="marker" {...props} />,
  };
});

const BOUNDS = { west: 139, south: 35, east: 140, north: 37 };
const REGION = { latitude: 36, longitude: 139.5, latitudeDelta: 2, longitudeDelta: 1 };
const OTHER_BOUNDS = { west: 135, south: 34, east: 136, north: 35 };
const COORDINATE = { latitude: 36, longitude: 139 };
const MARKER: MapMarker = {
  id: 'pin',
  position: { lat: 36, lng: 139 },
  anchor: 'bottom',
  accessibilityLabel: 'Pin',
  content: <Text>¥500</Text>,
};

function createMap(props: Partial<MapViewProps> = {}) {
  return <GoogleMapView accessibilityLabel="Map" targetBounds={BOUNDS} markers={[]} {...props} />;
}

function fireMapEvent(name: string, ...parameters: unknown[]) {
  fireEvent(screen.getByTestId('map'), name, ...parameters);
}

beforeEach(() => {
  mockAnimateToRegion.mockClear();
  // A pending promise causes no state update after a synchronous test has ended.
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockReturnValue(new Promise(() => {}));
});

it('opens Google’s map on the target bounds', () => {
  render(createMap());

  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    initialRegion: REGION,
  });
});

it('fits the initial bounds again, without animation, once the map is ready', () => {
  render(createMap());

  fireMapEvent('mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(REGION, 0);
});

it('defers a move until the map is ready', () => {
  render(createMap({ targetBounds: OTHER_BOUNDS }));
  screen.rerender(createMap());
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireMapEvent('mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(REGION, expect.any(Number));
});

it('reports a settled region as bounds', () => {
  const onBoundsChange = jest.fn();
  render(createMap({ onBoundsChange }));

  fireMapEvent('regionChangeComplete', REGION, { isGesture: true });

  expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS, { isGesture: true });
});

it('reports ordered bounds for a region across the date line', () => {
  const onBoundsChange = jest.fn();
  render(createMap({ onBoundsChange }));

  fireMapEvent('regionChangeComplete', { ...REGION, longitude: 170, longitudeDelta: -320 }, {});

  expect(onBoundsChange.mock.lastCall[0]).toMatchObject({ west: 150, east: 190 });
});

it('reports a press as a position', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));

  fireMapEvent('press', { nativeEvent: { coordinate: COORDINATE } });

  expect(onPress).toHaveBeenCalledWith({ lat: 36, lng: 139 });
});

it('ignores a press that bubbles from a marker', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));

  fireMapEvent('press', { nativeEvent: { action: 'marker-press', coordinate: COORDINATE } });

  expect(onPress).not.toHaveBeenCalled();
});

it('turns tracksViewChanges off once a marker is drawn', () => {
  render(createMap({ markers: [MARKER] }));
  fireMapEvent('mapReady');
  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
});

it('gives a marker no title while the screen reader is off', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(false);

  await renderAsync(createMap({ markers: [MARKER] }));

  expect(screen.getByTestId('marker')).not.toHaveProp('title');
});

it('titles a marker with its label while the screen reader is on', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  await renderAsync(createMap({ markers: [MARKER] }));

  expect(screen.getByTestId('marker')).toHaveProp('title', 'Pin');
});

it('draws the polyline through its positions', () => {
  render(createMap({ polyline: [MARKER.position, { lat: 35, lng: 140 }] }));

  expect(screen.getByTestId('polyline').props.coordinates).toEqual([
    COORDINATE,
    { latitude: 35, longitude: 140 },
  ]);
});
