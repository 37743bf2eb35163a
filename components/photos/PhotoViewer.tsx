import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/common/Badge';
import { NavigationBar } from '@/components/header/NavigationBar';
import { FIXED_COLORS, SIZES } from '@/constants/theme';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import type { PropertyPhoto } from '@/services/photos.service';

import { PhotoActions } from './PhotoActions';
import { PhotoPager } from './PhotoPager';
import { ThumbnailStrip } from './ThumbnailStrip';
import { UploadCaption } from './UploadCaption';
import { usePhotoSelection } from './usePhotoSelection';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  /** At least one. */
  photos: PropertyPhoto[];
  /** An unknown id selects the cover. */
  initialPhotoId?: string;
}

export function PhotoViewer({ photos, initialPhotoId }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { bottomInset } = useBottomLayout();
  const [index, selectIndex] = usePhotoSelection(photos, initialPhotoId);
  const photo = photos[index];

  return (
    <View style={[styles.screen, { paddingTop: top + 6, paddingBottom: bottomInset }]}>
      <View style={styles.bar}>
        <NavigationBar title={t('photos.viewerTitle', { number: index + 1, total: photos.length })}>
          {index === 0 && <Badge label={t('photos.cover')} />}
        </NavigationBar>
      </View>
      <View style={styles.pager}>
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={selectIndex}
          renderPage={({ id }) => <ZoomablePhoto photoId={id} isVisible={id === photo.id} />}
        />
        <View style={styles.caption}>
          <UploadCaption photos={photos} />
        </View>
      </View>
      <ThumbnailStrip photos={photos} index={index} onSelect={selectIndex} />
      <View style={styles.bar}>
        <PhotoActions photo={photo} isFirst={index === 0} isLast={index === photos.length - 1} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.photoBackground },
  bar: { paddingHorizontal: SIZES.headerGutter },
  pager: { flex: 1, marginTop: 10 },
  caption: { position: 'absolute', bottom: 8, alignSelf: 'center', pointerEvents: 'none' },
});
