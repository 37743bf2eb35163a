import type { AppLockDevice, AuthenticationResult } from '@/types/device/appLock';
import { createEmitter } from '@/utils/emitter';

interface FakeAppLockDevice extends AppLockDevice {
  /** The result of every prompt. */
  authenticationResult: AuthenticationResult;
  promptCount: number;
  isPreviewHidden: boolean;
  emitBackground: () => void;
}

export function createFakeAppLockDevice(): FakeAppLockDevice {
  const background = createEmitter();
  const device: FakeAppLockDevice = {
    authenticationResult: 'authenticated',
    promptCount: 0,
    isPreviewHidden: false,
    emitBackground: background.emit,
    subscribeToBackground: background.subscribe,
    async authenticateUser() {
      device.promptCount += 1;
      return device.authenticationResult;
    },
    async setPreviewHidden(isHidden) {
      device.isPreviewHidden = isHidden;
    },
  };
  return device;
}
