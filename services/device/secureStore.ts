import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from '@/types/device/storage';

// A background sync needs the values while the phone is locked. Backups never contain them.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  readValue: (key) => getItemAsync(key, OPTIONS),
  writeValue: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteValue: (key) => deleteItemAsync(key, OPTIONS),
};
