import type { AppLockDevice } from '@/types/device/appLock';

export function createBrowserAppLockDevice(): AppLockDevice {
  return {};
}
