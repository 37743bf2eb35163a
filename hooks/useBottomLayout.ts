import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/theme';

interface BottomLayout {
  /** The space to keep below a footer, a sheet or the tab bar. */
  bottomInset: number;
  /** The distance from the screen's bottom edge to just above the tab bar or a footer. */
  aboveBarOffset: number;
  /** The padding that lets a tab's last row scroll clear of the tab bar and the "+" button. */
  tabContentPadding: number;
}

export function useBottomLayout(): BottomLayout {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SIZES.tabBarMargin);
  const aboveBarOffset = bottomInset + SIZES.tabBar + SIZES.gutter;
  return {
    bottomInset,
    aboveBarOffset,
    tabContentPadding: aboveBarOffset + SIZES.addButton + SIZES.gutter,
  };
}
