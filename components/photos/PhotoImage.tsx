import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoUriQuery } from '@/hooks/usePhotos';
import type { PhotoSize } from '@/types/device/photos';

interface PhotoImageProps {
  photoId: string;
  size: PhotoSize;
  contentFit?: 'cover' | 'contain';
  loadingState?: ReactElement;
  /** Shown if the device has no copy and cannot download one. */
  errorState: ReactElement;
}

/** Fills its parent. The thumbnail is shown until the full size is available. */
export function PhotoImage({
  photoId,
  size,
  contentFit = 'cover',
  loadingState,
  errorState,
}: PhotoImageProps) {
  const query = usePhotoUriQuery(photoId, size);
  const thumbnailUri = usePhotoUriQuery(photoId, 'thumbnail').data;
  const uri = query.data ?? thumbnailUri;

  if (!uri) {
    return query.isError ? errorState : loadingState;
  }
  return (
    <Image
      testID={`photo-${size}`}
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={photoId}
      contentFit={contentFit}
      // The source is already a local file.
      cachePolicy="memory"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
