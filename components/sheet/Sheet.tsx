import BottomSheet from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, type Text, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverableView } from '@/components/common/CoverableView';
import { FIXED_COLORS, MOTION, RADII, SIZES } from '@/constants/theme';
import { useDependencies } from '@/context/DependenciesContext';
import { useTheme } from '@/context/ThemeContext';
import { removeSheet, useDismissSheet, useSheetEntry, useTopSheetId } from '@/hooks/sheetStore';
import { useTopToastClearance } from '@/hooks/toast';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomLayout } from '@/hooks/useBottomLayout';

import { SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

const TOP_GAP = 8;
const FOOTER_PADDING = 8;
/** Only a vertical drag moves the sheet, which leaves a horizontal one to a row of chips. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-10, 10];

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Fixed below the title, such as a search field or a notice. */
  header?: ReactNode;
  /** Fixed below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** By default the sheet is as tall as its content. */
  isFullHeight?: boolean;
  /** False if the content has its own vertical gestures. */
  isDraggable?: boolean;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
}

/** The frame of every sheet. Show one with `openSheet`. */
export function Sheet({
  title,
  subtitle,
  header,
  footer,
  isFullHeight,
  isDraggable = true,
  hasUnsavedChanges = false,
  children,
}: SheetProps) {
  const { colors } = useTheme();
  const { systemUi } = useDependencies();
  const { id, isClosing } = useSheetEntry();
  const isTopSheet = useTopSheetId() === id;
  const requestClose = useDismissSheet(hasUnsavedChanges);
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<Text>(null);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  // The library's dynamic sizing measures only the scrolling content, not a header or footer.
  const [headerHeight, setHeaderHeight] = useState(SIZES.control);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const { bottomInset } = useBottomLayout();
  const topInset = useSafeAreaInsets().top + TOP_GAP;
  const maxHeight = useSafeAreaFrame().height - topInset - useTopToastClearance();
  const totalHeight = Math.ceil(headerHeight + contentHeight + footerHeight + bottomInset);
  const height = isFullHeight ? maxHeight : Math.min(totalHeight, maxHeight);
  const snapPoints = useMemo(() => [height], [height]);

  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }));

  useBackButton(requestClose, isTopSheet);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.forceClose();
    }
  }, [isClosing]);

  function handleIndexChange(index: number): void {
    if (index === 0) {
      systemUi.moveScreenReaderFocus(titleRef.current);
    }
  }

  return (
    <CoverableView
      isCovered={!isTopSheet}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        {!isClosing && (
          <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.fill} />
        )}
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        activeOffsetY={DRAG_ACTIVATION_OFFSETS}
        animatedIndex={animatedIndex}
        animationConfigs={MOTION.spring}
        backgroundComponent={null}
        enableContentPanningGesture={isDraggable}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose={!hasUnsavedChanges}
        handleComponent={null}
        keyboardBlurBehavior="restore"
        onChange={handleIndexChange}
        onClose={() => removeSheet(id)}
        snapPoints={snapPoints}
        style={[styles.sheet, { backgroundColor: colors.card }]}
        topInset={topInset}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[styles.fill, isClosing && styles.closing]}
        >
          <View
            style={styles.header}
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            <SheetHeader
              titleRef={titleRef}
              title={title}
              subtitle={subtitle}
              onClose={requestClose}
            />
            {header}
          </View>
          <SheetScrollView onContentHeightChange={setContentHeight}>{children}</SheetScrollView>
          <View
            style={[
              styles.footer,
              {
                marginBottom: isKeyboardVisible ? FOOTER_PADDING : bottomInset,
                borderColor: totalHeight > maxHeight ? colors.border : colors.card,
              },
            ]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </View>
      </BottomSheet>
    </CoverableView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: FIXED_COLORS.backdrop },
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { paddingHorizontal: SIZES.headerGutter, paddingBottom: 8, gap: 8 },
  footer: {
    paddingHorizontal: SIZES.headerGutter,
    paddingTop: FOOTER_PADDING,
    borderTopWidth: 1,
    gap: 8,
  },
});
