import { type PropsWithChildren, type ReactNode, useId, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { ContentColumn } from '@/components/common/Screen';
import { HeaderSurface } from '@/components/header/HeaderSurface';
import { NavigationBar, type NavigationBarProps } from '@/components/header/NavigationBar';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { FIXED_COLORS, SIZES } from '@/constants/theme';

const GALLERY_ASPECT_RATIO = 4 / 3;
const BAR_PADDING = 6;

interface GalleryLayoutProps extends PropsWithChildren<NavigationBarProps> {
  gallery: ReactNode;
  header: ReactNode;
  tabs: ReactNode;
}

/** Keeps the light status bar legible on a bright sky. */
function StatusBarScrim() {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={FIXED_COLORS.header} stopOpacity={0.7} />
            <Stop offset="1" stopColor={FIXED_COLORS.header} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** A detail screen under a photo. Its bar floats on the photo, and turns navy once that is gone. */
export function GalleryLayout({
  gallery,
  header,
  tabs,
  children,
  ...barProps
}: GalleryLayoutProps) {
  const { top } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [isOnPhoto, setIsOnPhoto] = useState(true);
  const galleryHeight = Math.round(frame.width / GALLERY_ASPECT_RATIO);
  const barHeight = top + SIZES.touchTarget + 2 * BAR_PADDING;

  return (
    <>
      <View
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
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsOnPhoto(nativeEvent.contentOffset.y < galleryHeight - barHeight)
        }
      >
        <View style={[styles.gallery, { height: galleryHeight }]}>{gallery}</View>
        <HeaderSurface style={styles.header}>{header}</HeaderSurface>
        {/* The minimum height stops the page from jumping when a shorter tab is selected. */}
        <View style={{ minHeight: frame.height - barHeight }}>
          <SyncBanner />
          {tabs}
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
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  gallery: { backgroundColor: FIXED_COLORS.header },
  header: { paddingTop: 7 },
});
