import type { Device } from '@/lib/device/types';

import { browser } from './browser';
import { datePicker } from './date-picker';
import { location } from './location';
import { network } from './network';
import { secureStore } from './secure-store';
import { SchematicMapView } from '../map/schematic-map-view';

export const browserDevice: Device = {
  browser,
  datePicker,
  location,
  MapView: SchematicMapView,
  network,
  secureStore,
};
