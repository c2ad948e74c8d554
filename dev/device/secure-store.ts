import type { SecureStoreAdapter } from '@/lib/device/types';

export const secureStore: SecureStoreAdapter = {
  getItem: async (key) => localStorage.getItem(`secure/${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
};
