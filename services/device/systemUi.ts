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
};
