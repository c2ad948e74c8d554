import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStoreAdapter } from '../types';

export const secureStore: SecureStoreAdapter = {
  getItem: (key) => getItemAsync(key),
  // A token refresh can finish after the screen locks, when the default access level refuses writes.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeItem: (key) => deleteItemAsync(key),
};
