import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { SIZES } from '@/constants/theme';
import type { PropertyPhoto } from '@/services/photos.service';
import { getPhotoViewerPath } from '@/utils/photos';

import { PhotoCaption } from './PhotoCaption';
import { PhotoImage } from './PhotoImage';
import { PhotoPager } from './PhotoPager';
import { PhotoPlaceholderPanel } from './PhotoPlaceholderPanel';
import { UploadCaption } from './UploadCaption';

const PRESS_DELAY_MS = 120;

interface PhotoGalleryProps {
  photos: PropertyPhoto[];
  isAdding: boolean;
  /** Makes an empty gallery a button. */
  onAdd?: () => void;
}

/** Fills its parent. Tapping a photo opens it full-screen. */
export function PhotoGallery({ photos, isAdding, onAdd }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const [swipedIndex, setSwipedIndex] = useState(0);
  const total = photos.length;
  const index = Math.min(swipedIndex, total - 1);

  if (total === 0) {
    return onAdd && !isAdding ? (
      <Touchable feedback="fade" onPress={onAdd} style={styles.page}>
        <PhotoPlaceholderPanel message={t('photos.emptyAction')} />
      </Touchable>
    ) : (
      <PhotoPlaceholderPanel message={isAdding ? t('photos.adding') : t('photos.emptyTitle')} />
    );
  }
  return (
    <>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setSwipedIndex}
        renderPage={(photo, pageIndex) => (
          <Touchable
            aria-label={t('photos.open', { number: pageIndex + 1, total })}
            tabIndex={pageIndex === index ? 0 : -1}
            feedback="fade"
            // Without a delay, the start of each swipe would dim the photo.
            unstable_pressDelay={PRESS_DELAY_MS}
            onPress={() => router.navigate(getPhotoViewerPath(photo.property_id, photo.id))}
            style={styles.page}
          >
            <PhotoImage
              photoId={photo.id}
              size="full"
              errorState={<PhotoPlaceholderPanel message={t('photos.unavailable')} />}
            />
          </Touchable>
        )}
      />
      <View style={styles.captions}>
        {isAdding ? (
          <PhotoCaption icon="hourglass-outline" label={t('photos.adding')} />
        ) : (
          <UploadCaption photos={photos} />
        )}
        <View style={styles.counter}>
          <PhotoCaption
            icon="images-outline"
            label={t('photos.position', { number: index + 1, total })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  captions: {
    position: 'absolute',
    left: SIZES.headerGutter,
    right: SIZES.headerGutter,
    bottom: 12,
    flexDirection: 'row',
    gap: 8,
    pointerEvents: 'none',
  },
  counter: { marginLeft: 'auto' },
});
