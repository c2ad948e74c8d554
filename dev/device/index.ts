import type { Device } from '@/lib/device/types';

import { browser } from './browser';
import { datePicker } from './date-picker';
import { location } from './location';
import { network } from './network';
import { secureStore } from './secure-store';

export const browserDevice: Device = {
  browser,
  datePicker,
  location,
  network,
  secureStore,
};
