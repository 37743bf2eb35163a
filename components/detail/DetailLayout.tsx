import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { ContentColumn, ScreenFooter } from '@/components/common/Screen';
import { HeaderSurface } from '@/components/header/HeaderSurface';
import { NavigationBar, type NavigationBarProps } from '@/components/header/NavigationBar';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useBottomLayout } from '@/hooks/useBottomLayout';

const STICKY_CHILD_INDICES = [1];
const TITLE_SCROLL_OFFSET = 40;
const SCROLL_THROTTLE_MS = 50;

interface DetailLayoutProps extends PropsWithChildren<NavigationBarProps> {
  /** Continues the navy bar, and scrolls away under it. */
  header: ReactNode;
  /** Replaces `title` once the top of the header has scrolled away. */
  scrolledTitle?: string;
  /** Stays in view once the header has scrolled away. */
  tabs?: ReactNode;
  /** A change scrolls back to the start of the content. */
  selectedTab?: string;
  /** The buttons of the fixed footer. */
  footer?: ReactNode;
  /** Floats over the content, above the footer. */
  floatingButton?: ReactNode;
}

export function DetailLayout({
  title,
  scrolledTitle = title,
  header,
  tabs,
  selectedTab,
  footer,
  floatingButton,
  children,
  ...barProps
}: DetailLayoutProps) {
  const { bottomInset } = useBottomLayout();
  const [barHeight, setBarHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const headerHeightRef = useRef(0);

  useEffect(() => {
    if (scrollOffsetRef.current > headerHeightRef.current) {
      scrollViewRef.current?.scrollTo({ y: headerHeightRef.current, animated: false });
    }
  }, [selectedTab]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
    setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET);
  }

  return (
    <>
      <View onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
        <HeaderSurface style={styles.bar}>
          <NavigationBar {...barProps} title={isScrolled ? scrolledTitle : title} />
        </HeaderSurface>
      </View>
      <View style={styles.body}>
        <ScrollView
          ref={scrollViewRef}
          bounces={false}
          onScroll={handleScroll}
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={STICKY_CHILD_INDICES}
          contentContainerStyle={styles.content}
        >
          <View onLayout={(event) => (headerHeightRef.current = event.nativeEvent.layout.height)}>
            <HeaderSurface offsetTop={barHeight} style={styles.header}>
              {header}
            </HeaderSurface>
          </View>
          <View>
            <SyncBanner />
            {tabs}
          </View>
          <ContentColumn>{children}</ContentColumn>
        </ScrollView>
        {/* A footer already keeps the bottom inset that the button adds. */}
        <View style={[styles.floatingLayer, { bottom: footer ? -bottomInset : 0 }]}>
          {floatingButton}
        </View>
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: 6 },
  header: { paddingTop: 4 },
  floatingLayer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  body: { flex: 1 },
  content: { flexGrow: 1 },
});
