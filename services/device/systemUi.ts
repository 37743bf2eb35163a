import { AccessibilityInfo, Appearance } from 'react-native';

import type { SystemUi } from '@/types/device/systemUi';

export const systemUi: SystemUi = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

  moveScreenReaderFocus(element) {
    if (element) {
      AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
    }
  },

  // Without `queue`, VoiceOver drops the message when the focus moves, as it does after a sheet closes.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
