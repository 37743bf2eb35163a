import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/**
 * On Android, the iOS functions run the vibration motor and ignore the touch feedback setting.
 * `androidType` must exist on every Android version, which `Confirm` does not.
 */
function playHaptic(androidType: AndroidHaptics, playIosHaptic: () => Promise<void>): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : playIosHaptic());
}

export function playSelectionHaptic(): void {
  playHaptic(AndroidHaptics.Clock_Tick, selectionAsync);
}

export function playThresholdHaptic(): void {
  playHaptic(AndroidHaptics.Context_Click, () => impactAsync(ImpactFeedbackStyle.Light));
}

export function playSuccessHaptic(): void {
  playHaptic(AndroidHaptics.Virtual_Key, () => notificationAsync(NotificationFeedbackType.Success));
}
