import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Option } from '@/components/common/Chip';
import { ContentColumn } from '@/components/common/Screen';
import { DetailTabs } from '@/components/detail/DetailTabs';
import { HeaderSurface } from '@/components/header/HeaderSurface';
import { NavigationBar, type NavigationBarProps } from '@/components/header/NavigationBar';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { FIXED_COLORS, SIZES } from '@/constants/theme';

import { StatusBarScrim } from './StatusBarScrim';

const GALLERY_ASPECT_RATIO = 4 / 3;
const BAR_PADDING = 6;
const STICKY_CHILD_INDICES = [1];

interface GalleryLayoutProps<Tab> extends PropsWithChildren<NavigationBarProps> {
  gallery: ReactNode;
  header: ReactNode;
  tabOptions: Option<Tab>[];
  tab: Tab;
  onTabChange: (tab: Tab) => void;
}

/** A detail screen under a photo. Its bar floats on the photo, and turns navy once that is gone. */
export function GalleryLayout<Tab extends string>({
  gallery,
  header,
  tabOptions,
  tab,
  onTabChange,
  children,
  ...barProps
}: GalleryLayoutProps<Tab>) {
  const { top } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [heroHeight, setHeroHeight] = useState(0);
  const [isOnPhoto, setIsOnPhoto] = useState(true);
  const galleryHeight = Math.round(frame.width / GALLERY_ASPECT_RATIO);
  const barHeight = top + SIZES.touchTarget + 2 * BAR_PADDING;

  /** Also scrolls the tabs to the top, because the gallery leaves little room for their content. */
  function selectTab(selectedTab: Tab): void {
    onTabChange(selectedTab);
    scrollViewRef.current?.scrollTo({ y: heroHeight - barHeight, animated: !isMotionReduced });
  }

  return (
    <>
      <View
        collapsable={false}
        style={[
          styles.bar,
          { paddingTop: top + BAR_PADDING },
          isOnPhoto ? styles.floating : styles.opaque,
        ]}
      >
        {isOnPhoto && <StatusBarScrim />}
        <NavigationBar {...barProps} isOnPhoto={isOnPhoto} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={STICKY_CHILD_INDICES}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsOnPhoto(nativeEvent.contentOffset.y < galleryHeight - barHeight)
        }
      >
        <View
          onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}
          style={[styles.hero, { marginBottom: -barHeight }]}
        >
          <View style={{ height: galleryHeight }}>{gallery}</View>
          <HeaderSurface style={styles.header}>{header}</HeaderSurface>
        </View>
        {/* The padding, which the hero overlaps, makes the tabs stick below the bar. */}
        <View style={{ paddingTop: barHeight }}>
          <SyncBanner />
          <DetailTabs options={tabOptions} value={tab} onChange={selectTab} />
        </View>
        {/* The minimum height lets the tabs reach the bar although their content is short. */}
        <View style={{ minHeight: frame.height - barHeight - SIZES.touchTarget }}>
          <ContentColumn>{children}</ContentColumn>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: SIZES.headerGutter,
    paddingBottom: BAR_PADDING,
  },
  floating: { pointerEvents: 'box-none' },
  opaque: { backgroundColor: FIXED_COLORS.header },
  // A sticky child has zIndex 10, and its padding would otherwise take the header's touches.
  hero: { zIndex: 11, backgroundColor: FIXED_COLORS.header },
  header: { paddingTop: 7 },
});
