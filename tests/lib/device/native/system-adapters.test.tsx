import DateTimePicker from '@react-native-community/datetimepicker';
import { addEventListener } from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { getItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import { browser } from '@/lib/device/native/browser';
import { datePicker } from '@/lib/device/native/date-picker';
import { location } from '@/lib/device/native/location';
import { network } from '@/lib/device/native/network';
import { secureStore } from '@/lib/device/native/secure-store';

jest.mock('expo-location');
jest.mock('expo-secure-store');
jest.mock('expo-web-browser');
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

it.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('maps the location permission %j to %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expected);
});

it('converts a fix to a position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 35, longitude: 139 } });

  expect(await location.getCurrentPosition()).toEqual({ lat: 35, lng: 139 });
});

it('takes a fix without Android’s accuracy dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 35, longitude: 139 } });

  await location.getCurrentPosition();

  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

it('returns null without a recent fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await location.getLastKnownPosition()).toBeNull();
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%j as %j', (isConnected, expected) => {
  const listener = jest.fn();
  addEventListener.mockImplementation((emit) => emit({ isConnected }));

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('reads a value from the secure store', async () => {
  getItemAsync.mockImplementation(async (key) => `value of ${key}`);

  expect(await secureStore.getItem('session.v1')).toBe('value of session.v1');
});

it('opens a page that returns to the app as an auth session', async () => {
  await browser.openPageUntilReturn('https://example.com', 'tsuide://bank-account');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://example.com',
    'tsuide://bank-account',
    expect.anything(),
  );
});

it.each([
  ['date', '2027-03-01', '2027-03-02'],
  ['time', '09:00', '00:30'],
])('returns the picked %s in Japan time', (mode, value, expected) => {
  const onChange = jest.fn();
  render(<datePicker.Picker mode={mode} value={value} onChange={onChange} />);

  screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date('2027-03-01T15:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it.each(['onValueChange', 'onDismiss'])('keeps the picker’s %s across renders', (propName) => {
  const createPicker = () => (
    <datePicker.Picker mode="time" value="09:00" onChange={jest.fn()} onDismiss={jest.fn()} />
  );
  render(createPicker());
  const expectedCallback = screen.UNSAFE_getByType(DateTimePicker).props[propName];

  screen.rerender(createPicker());

  expect(screen.UNSAFE_getByType(DateTimePicker).props[propName]).toBe(expectedCallback);
});
