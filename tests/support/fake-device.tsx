import { TextInput } from 'react-native';

import type { Device } from '@/lib/device/types';

import { FakeMapView } from './fake-map-view';
import { createFakeCamera, createFakeGallery, createFakePhotoFiles } from './fake-photo-adapters';
import { createFakeWebSocket } from './fake-web-socket';

export const DEVICE_POSITION = { lat: 35.6812, lng: 139.7671 };

function createFakeSecureStore() {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: jest.fn(async (key: string) => void items.delete(key)),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createFakeDevice() {
  return {
    secureStore: createFakeSecureStore(),
    network: createFakeNetwork(),
    webSocket: createFakeWebSocket(),
    camera: createFakeCamera(),
    gallery: createFakeGallery(),
    photoFiles: createFakePhotoFiles(),
    location: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      hasServicesEnabled: jest.fn().mockResolvedValue(true),
      getLastKnownPosition: jest.fn().mockResolvedValue(null),
      getCurrentPosition: jest.fn().mockResolvedValue(DEVICE_POSITION),
    },
    MapView: FakeMapView,
    browser: {
      openPage: jest.fn().mockResolvedValue(undefined),
      openPageUntilReturn: jest.fn().mockResolvedValue(undefined),
      openExternalUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    datePicker: {
      presentation: 'dialog',
      Picker: ({ onChange }) => <TextInput testID="date-picker" onChangeText={onChange} />,
    },
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
