import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/common/ButtonRow';
import { Text } from '@/components/common/Text';
import { FailureCard } from '@/components/sync/FailureCard';
import { requestConfirmation } from '@/hooks/dialogStore';
import { useUploadGroups } from '@/hooks/usePhotos';
import { useWrite } from '@/hooks/useWrite';
import {
  setUploadsDeleted,
  updateUploads,
  type UploadGroup,
} from '@/services/photoUploads.service';
import { getUploadErrorMessage, isRetryableUploadError } from '@/utils/photos';

import { PhotoThumbnail } from './PhotoThumbnail';

function FailedPhotoCard({ group }: { group: UploadGroup }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { photoIds, addressLine, errorCodes } = group;
  const count = photoIds.length;
  const canRetry = errorCodes.some(isRetryableUploadError);

  async function retryUploads(): Promise<void> {
    await runWrite((writer) => updateUploads(writer.transaction, photoIds, { error_code: null }));
  }

  async function discardUploads(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('photos.failed.discardTitle', { count }),
      message: t('photos.failed.discardMessage'),
      confirmLabel: t('form.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite((writer) => setUploadsDeleted(writer.transaction, photoIds, true));
    }
  }

  return (
    <FailureCard
      title={t('photos.count', { count })}
      subtitle={addressLine}
      badgeLabel={t('photos.failed.badge')}
    >
      <View style={styles.thumbnails}>
        {photoIds.map((photoId) => (
          <PhotoThumbnail key={photoId} photoId={photoId} width={60} />
        ))}
      </View>
      <Text>{errorCodes.map(getUploadErrorMessage).join(' ')}</Text>
      <ButtonRow
        secondaryActions={[{ label: t('form.discard'), onPress: discardUploads }]}
        primaryAction={
          canRetry ? { label: t('photos.failed.retry'), onPress: retryUploads } : undefined
        }
      />
    </FailureCard>
  );
}

/** One card per property with refused photos, for the Sync screen. */
export function FailedPhotoCards() {
  const groups = useUploadGroups('failed');
  return groups.map((group) => <FailedPhotoCard key={group.propertyId} group={group} />);
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
