import type { Unsubscribe } from './system';

/** `no_passcode` means that the phone has no passcode, and so no biometrics either. */
export type AuthenticationResult = 'authenticated' | 'failed' | 'no_passcode';

export interface AppLockDevice {
  /** Shows the system's biometric prompt, which falls back to the phone's passcode. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setPreviewHidden: (isHidden: boolean) => Promise<void>;
  subscribeToBackground: (listener: () => void) => Unsubscribe;
}
