import { Zoomable, type ZoomableRef } from '@likashefqet/react-native-image-zoom';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/theme';

import { PhotoImage } from './PhotoImage';
import { PhotoPlaceholderPanel } from './PhotoPlaceholderPanel';

interface ZoomablePhotoProps {
  photoId: string;
  isVisible: boolean;
}

/** Zooms with a pinch or a double tap, and zooms out when its page or its photo changes. */
export function ZoomablePhoto({ photoId, isVisible }: ZoomablePhotoProps) {
  const { t } = useTranslation();
  const zoomableRef = useRef<ZoomableRef>(null);

  useEffect(() => {
    zoomableRef.current?.reset();
  }, [photoId, isVisible]);

  return (
    <View style={styles.frame}>
      <Zoomable ref={zoomableRef} isDoubleTapEnabled>
        <PhotoImage
          photoId={photoId}
          size="full"
          contentFit="contain"
          loadingState={
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={FIXED_COLORS.headerText}
              style={styles.frame}
            />
          }
          errorState={<PhotoPlaceholderPanel message={t('photos.unavailable')} />}
        />
      </Zoomable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
