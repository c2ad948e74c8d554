import { webSocket } from '@/lib/device/native/web-socket';
import type { Device } from '@/lib/device/types';

import { browser } from './browser';
import { camera } from './camera';
import { datePicker } from './date-picker';
import { gallery } from './gallery';
import { location } from './location';
import { network } from './network';
import { photoFiles } from './photo-files';
import { secureStore } from './secure-store';
import { SchematicMapView } from '../map/schematic-map-view';

export const browserDevice: Device = {
  browser,
  camera,
  datePicker,
  gallery,
  location,
  MapView: SchematicMapView,
  network,
  photoFiles,
  secureStore,
  webSocket,
};
