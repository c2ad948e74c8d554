import type { Device } from '../types';
import { browser } from './browser';
import { datePicker } from './date-picker';
import { GoogleMapView } from './google-map-view';
import { location } from './location';
import { network } from './network';
import { secureStore } from './secure-store';

export const nativeDevice: Device = {
  browser,
  datePicker,
  location,
  MapView: GoogleMapView,
  network,
  secureStore,
};
