import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { PhotoImage } from './PhotoImage';
import { PhotoPlaceholder } from './PhotoPlaceholder';

interface PhotoThumbnailProps {
  /** Null shows the placeholder. */
  photoId: string | null;
  width: number;
  /** Defaults to `width`. */
  height?: number;
}

/** Decorative: the enclosing row names the property. */
export function PhotoThumbnail({ photoId, width, height = width }: PhotoThumbnailProps) {
  const { hues } = useTheme();
  const borderRadius = Math.min(RADII.input, height / 4);

  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height, borderRadius, backgroundColor: hues.blue.tint }]}
    >
      {photoId ? (
        <PhotoImage photoId={photoId} size="thumbnail" errorState={<PhotoPlaceholder />} />
      ) : (
        <PhotoPlaceholder />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
