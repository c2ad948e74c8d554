import type { ComponentType } from 'react';

import type { Position } from '@/lib/geo/distance';

import type { MapViewProps } from './map';
import type { CameraAdapter, GalleryAdapter, PhotoFiles } from './photo-adapters';
import type { WebSocketAdapter } from './web-socket';

export interface SecureStoreAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkAdapter {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** `blocked` means that only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface LocationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  hasServicesEnabled(): Promise<boolean>;
  /** Resolves at once, with null if there is no recent fix. */
  getLastKnownPosition(): Promise<Position | null>;
  /** May reject, and may stay pending indoors: callers set their own timeout. */
  getCurrentPosition(): Promise<Position>;
}

export interface BrowserAdapter {
  /** Shows a web page inside the app. */
  openPage(url: string): Promise<void>;
  /** Resolves when the page redirects to `returnUrl` or the user closes it. */
  openPageUntilReturn(url: string, returnUrl: string): Promise<void>;
  /** Hands a URL to another app, such as maps or mail. Rejects if none handles it. */
  openExternalUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`, in Japan time. So are the other values. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  label: string;
  locale: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DatePickerAdapter {
  /** A `dialog` picker opens itself and calls back once; an `inline` one needs a container. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}

/** What an entry point hands to the app. */
export interface Device {
  secureStore: SecureStoreAdapter;
  network: NetworkAdapter;
  webSocket: WebSocketAdapter;
  location: LocationAdapter;
  MapView: ComponentType<MapViewProps>;
  browser: BrowserAdapter;
  camera: CameraAdapter;
  gallery: GalleryAdapter;
  photoFiles: PhotoFiles;
  datePicker: DatePickerAdapter;
}
