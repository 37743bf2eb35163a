import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import type { AppLockDevice } from '@/types/device/appLock';

const MAX_BLUR_INTENSITY = 1;

function hideAppSwitcherPreview(): Promise<void> {
  return Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : preventScreenCaptureAsync();
}

function showAppSwitcherPreview(): Promise<void> {
  return Platform.OS === 'ios' ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync();
}

export function createAppLockDevice(): AppLockDevice {
  return {
    async authenticateUser(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
        return 'no_passcode';
      }
      const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
      return success ? 'authenticated' : 'failed';
    },

    setPreviewHidden: (isHidden) =>
      isHidden ? hideAppSwitcherPreview() : showAppSwitcherPreview(),

    subscribeToBackground(listener) {
      // The `inactive` state is ignored, because the Face ID prompt itself causes it.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
