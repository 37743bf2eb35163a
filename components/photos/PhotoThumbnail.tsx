import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { HouseDrawing } from './HouseDrawing';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  /** Null shows the placeholder. */
  photoId: string | null;
  width: number;
  /** Defaults to `width`. */
  height?: number;
}

/** Decorative: the enclosing row names the property. */
export function PhotoThumbnail({ photoId, width, height = width }: PhotoThumbnailProps) {
  const { colors, hues } = useTheme();
  const shorterSide = Math.min(width, height);
  const borderRadius = Math.min(RADII.input, shorterSide / 4);
  const placeholder = (
    <HouseDrawing size={shorterSide} lineColor={hues.blue.text} wallColor={colors.card} />
  );

  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height, borderRadius, backgroundColor: hues.blue.tint }]}
    >
      {photoId ? (
        <PhotoImage photoId={photoId} size="thumbnail" errorState={placeholder} />
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
