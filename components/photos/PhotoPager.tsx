import clamp from 'lodash/clamp';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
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

/** Swipes between photos. Only the current page and its neighbours are mounted and downloaded. */
export function PhotoPager({ photos, index, onIndexChange, renderPage }: PhotoPagerProps) {
  const { width: pageWidth } = useSafeAreaFrame();
  const [pageHeight, setPageHeight] = useState(0);
  const listRef = useRef<FlatList<PropertyPhoto>>(null);
  const [initialIndex] = useState(index);
  const visibleIndexRef = useRef(index);

  useEffect(() => {
    if (index !== visibleIndexRef.current) {
      visibleIndexRef.current = index;
      listRef.current?.scrollToIndex({ index, animated: false });
    }
  }, [index]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const pageIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    const visibleIndex = clamp(pageIndex, 0, photos.length - 1);
    if (visibleIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = visibleIndex;
      onIndexChange(visibleIndex);
    }
  }

  return (
    <FlatList
      ref={listRef}
      testID="photo-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      // Pages stay in place when photos are reordered, so the scroll offset changes only once.
      keyExtractor={(_photo, pageIndex) => String(pageIndex)}
      renderItem={(page) => (
        <View aria-hidden={page.index !== index} style={{ width: pageWidth, height: pageHeight }}>
          {renderPage(page.item, page.index)}
        </View>
      )}
      getItemLayout={(_photos, pageIndex) => ({
        index: pageIndex,
        length: pageWidth,
        offset: pageWidth * pageIndex,
      })}
      initialScrollIndex={Math.min(initialIndex, photos.length - 1)}
      initialNumToRender={1}
      windowSize={3}
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
