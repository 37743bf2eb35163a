import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useUploadGroups } from '@/hooks/usePhotos';

/** Accounts for refused photos, which leave the gallery. It renders nothing without any. */
export function FailedPhotoNotice({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const failedGroup = useUploadGroups('failed').find((group) => group.propertyId === propertyId);

  if (!failedGroup) {
    return null;
  }
  return (
    <Notice
      hue="red"
      icon="images-outline"
      message={t('photos.failed.summary', { count: failedGroup.photoIds.length })}
      action={{ label: t('photos.failed.review'), onPress: () => router.navigate('/sync') }}
    />
  );
}
