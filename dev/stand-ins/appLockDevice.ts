import type { AppLockDevice } from '@/types/device/appLock';

import { showSystemBanner } from './SystemBanner';

/** A banner stands in for the biometric prompt. Pressing it authenticates. */
export function createBrowserAppLockDevice(): AppLockDevice {
  return {
    authenticateUser: (promptMessage) =>
      new Promise((resolve) =>
        showSystemBanner({
          title: promptMessage,
          body: 'A phone would check your face or fingerprint. Tap here to pass.',
          onPress: () => resolve('authenticated'),
        }),
      ),

    setPreviewHidden: async () => {},

    subscribeToBackground(listener) {
      const controller = new AbortController();
      document.addEventListener('visibilitychange', () => document.hidden && listener(), {
        signal: controller.signal,
      });
      return () => controller.abort();
    },
  };
}
