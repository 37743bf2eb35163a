import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { SIZES } from '@/constants/theme';
import { useBottomLayout } from '@/hooks/useBottomLayout';

import { ScreenState } from './Screen';

export interface ScreenListProps<Item> extends FlashListProps<Item> {
  data: Item[];
  emptyState: ReactElement;
  /** False if the rows have their own side padding. */
  hasGutter?: boolean;
}

/** A full-screen list whose last row scrolls clear of the tab bar and "+". */
export function ScreenList<Item extends { id: string }>({
  emptyState,
  hasGutter = true,
  ...listProps
}: ScreenListProps<Item>) {
  const { tabContentPadding } = useBottomLayout();

  if (listProps.data.length === 0) {
    return <ScreenState>{emptyState}</ScreenState>;
  }
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      contentContainerStyle={{
        paddingHorizontal: hasGutter ? SIZES.gutter : 0,
        paddingBottom: tabContentPadding,
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default keeps the old first row in place, which hides a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
