import type { SecureStore } from '@/types/device/storage';
import type { SystemEvents, SystemLinks } from '@/types/device/system';
import type { SystemUi } from '@/types/device/systemUi';
import noop from 'lodash/noop';

import { showSystemBanner } from './SystemBanner';

export const browserSecureStore: SecureStore = {
  readValue: async (key) => localStorage.getItem(`fanlight.${key}`),
  writeValue: async (key, value) => localStorage.setItem(`fanlight.${key}`, value),
  deleteValue: async (key) => localStorage.removeItem(`fanlight.${key}`),
};

export const browserSystemEvents: SystemEvents = {
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },

  subscribeToForeground(listener) {
    const controller = new AbortController();
    document.addEventListener('visibilitychange', () => !document.hidden && listener(), {
      signal: controller.signal,
    });
    return () => controller.abort();
  },
};

/** React Native for Web has none of these functions. */
export const browserSystemUi: SystemUi = {
  setAppearance: noop,
  moveScreenReaderFocus: noop,
  announceMessage: noop,
};

/** A browser has no dialler or share sheet, so a banner shows what a phone would open. */
export const browserSystemLinks: SystemLinks = {
  async openUrl(url) {
    showSystemBanner({ title: 'A phone would open', body: decodeURIComponent(url) });
    return true;
  },
  openAppSettings: async () =>
    showSystemBanner({ title: 'A phone would open', body: 'System settings for Fanlight' }),
  shareText: async (text) => showSystemBanner({ title: 'A phone would share', body: text }),
};
