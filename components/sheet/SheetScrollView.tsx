import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, useCallback, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from 'react-native';

import { SIZES } from '@/constants/theme';
import { getRevealingOffset } from '@/utils/scrolling';

/** Scrolls to `field`, and again whenever the sheet shrinks, until it is called with null. */
export const RevealFieldContext = createContext<((field: View | null) => void) | null>(null);

interface SheetScrollViewProps extends PropsWithChildren {
  onContentHeightChange: (height: number) => void;
}

/** The library shrinks a sheet to fit above the keyboard, but does not scroll to the focused field. */
export function SheetScrollView({ onContentHeightChange, children }: SheetScrollViewProps) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const revealedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealField = useCallback((field: View | null) => {
    revealedFieldRef.current = field;
    if (!field || !contentRef.current) {
      return;
    }
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = getRevealingOffset({ top, height }, viewportRef.current);
      if (offset !== viewportRef.current.top) {
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      }
    });
  }, []);

  const handleScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    viewportRef.current.top = nativeEvent.contentOffset.y;
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
    viewportRef.current.height = nativeEvent.layout.height;
    if (hasShrunk) {
      revealField(revealedFieldRef.current);
    }
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      testID="sheet-scroll-view"
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={handleScroll}
      style={styles.scrollView}
    >
      <View
        ref={contentRef}
        style={styles.content}
        onLayout={(event) => onContentHeightChange(event.nativeEvent.layout.height)}
      >
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { paddingHorizontal: SIZES.headerGutter, paddingTop: 2, paddingBottom: 6, gap: 12 },
});
