import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { FIXED_COLORS, RADII, SIZES } from '@/constants/theme';
import type { PropertyPhoto } from '@/services/photos.service';

import { PhotoThumbnail } from './PhotoThumbnail';

const THUMBNAIL_SIZE = 54;
const ITEM_SIZE = THUMBNAIL_SIZE + 8;

interface ThumbnailStripProps {
  photos: PropertyPhoto[];
  index: number;
  onSelect: (index: number) => void;
}

/** Shows the order of the photos, with a star on the cover, and keeps the selected one in view. */
export function ThumbnailStrip({ photos, index, onSelect }: ThumbnailStripProps) {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);

  const centerSelection = useCallback(() => {
    const itemCenter = SIZES.gutter + (index + 0.5) * ITEM_SIZE;
    scrollRef.current?.scrollTo({
      x: Math.max(0, itemCenter - width / 2),
      animated: !isMotionReduced,
    });
  }, [index, width, isMotionReduced]);
  useEffect(centerSelection, [centerSelection]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={centerSelection}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={t('photos.title')} style={styles.items}>
        {photos.map((photo, photoIndex) => (
          <Touchable
            key={photo.id}
            role="radio"
            aria-label={t('photos.numbered', { number: photoIndex + 1 })}
            aria-checked={photoIndex === index}
            onPress={() => onSelect(photoIndex)}
            style={[styles.item, photoIndex === index && styles.selected]}
          >
            <PhotoThumbnail photoId={photo.id} width={THUMBNAIL_SIZE} />
            {photoIndex === 0 && (
              <View style={styles.coverMark}>
                <Icon name="star" size={12} hue="amber" isOnDark />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, padding: SIZES.gutter, justifyContent: 'center' },
  items: { flexDirection: 'row' },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderWidth: 2, borderColor: FIXED_COLORS.headerText },
  coverMark: {
    position: 'absolute',
    top: 6,
    left: 6,
    padding: 3,
    borderRadius: RADII.chip,
    backgroundColor: FIXED_COLORS.photoControl,
  },
});
