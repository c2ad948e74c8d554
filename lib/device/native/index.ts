import type { Device } from '../types';
import { browser } from './browser';
import { camera } from './camera';
import { datePicker } from './date-picker';
import { gallery } from './gallery';
import { GoogleMapView } from './google-map-view';
import { location } from './location';
import { network } from './network';
import { photoFiles } from './photo-files';
import { secureStore } from './secure-store';
import { webSocket } from './web-socket';

export const nativeDevice: Device = {
  browser,
  camera,
  datePicker,
  gallery,
  location,
  MapView: GoogleMapView,
  network,
  photoFiles,
  secureStore,
  webSocket,
};
