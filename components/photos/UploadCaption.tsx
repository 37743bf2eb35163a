import { useTranslation } from 'react-i18next';

import { useUploadFraction } from '@/hooks/usePhotos';
import type { PropertyPhoto } from '@/services/photos.service';

import { PhotoCaption } from './PhotoCaption';

/** Renders nothing once every one of `photos` is uploaded. */
export function UploadCaption({ photos }: { photos: PropertyPhoto[] }) {
  const { t } = useTranslation();
  const queuedIds = photos.filter((photo) => !photo.isUploaded).map((photo) => photo.id);
  const fraction = useUploadFraction(queuedIds);
  const count = queuedIds.length;

  if (count === 0) {
    return null;
  }
  const label =
    fraction === null
      ? t('photos.waiting', { count })
      : t('photos.uploading', { count, percent: Math.round(fraction * 100) });
  return <PhotoCaption icon="cloud-upload-outline" label={label} />;
}
