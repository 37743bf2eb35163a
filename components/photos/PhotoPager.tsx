import clamp from 'lodash/clamp';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { PropertyPhoto } from '@/services/photos.service';

interface PhotoPagerProps {
  photos: PropertyPhoto[];
  index: number;
  /** Called when the user swipes to another page. */
  onIndexChange: (index: number) => void;
  renderPage: (photo: PropertyPhoto, index: number) => ReactElement;
}

/** Swipes between photos. Only the current page and its neighbours are rendered and downloaded. */
export function PhotoPager({ photos, index, onIndexChange, renderPage }: PhotoPagerProps) {
  const { width } = useSafeAreaFrame();
  const [height, setHeight] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(index);

  const scrollToIndex = useCallback(() => {
    visibleIndexRef.current = index;
    scrollRef.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  useEffect(() => {
    if (index !== visibleIndexRef.current) {
      scrollToIndex();
    }
  }, [index, scrollToIndex]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const pageIndex = Math.round(nativeEvent.contentOffset.x / width);
    const visibleIndex = clamp(pageIndex, 0, photos.length - 1);
    if (visibleIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = visibleIndex;
      onIndexChange(visibleIndex);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="photo-pager"
      horizontal
      pagingEnabled
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={scrollToIndex}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      style={styles.pager}
    >
      {photos.map((photo, pageIndex) => (
        // Pages stay in place when photos are reordered, so the scroll offset changes only once.
        <View
          key={pageIndex}
          collapsable={false}
          aria-hidden={pageIndex !== index}
          style={{ width, height }}
        >
          {Math.abs(pageIndex - index) <= 1 && renderPage(photo, pageIndex)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
