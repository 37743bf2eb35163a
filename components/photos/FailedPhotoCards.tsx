import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { requestConfirmation } from '@/hooks/dialogStore';
import { useUploadGroups } from '@/hooks/usePhotos';
import { useWrite } from '@/hooks/useWrite';
import {
  setUploadsDeleted,
  updateUploads,
  type UploadGroup,
} from '@/services/photoUploads.service';
import { getUploadErrorMessage } from '@/utils/photos';

import { PhotoThumbnail } from './PhotoThumbnail';

function FailedPhotoCard({ group }: { group: UploadGroup }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { photoIds, addressLine, errorCodes } = group;
  const count = photoIds.length;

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
    <Card isPadded style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="cardTitle">{t('photos.count', { count })}</Text>
          {addressLine ? <Text variant="secondary">{addressLine}</Text> : null}
        </View>
        <Badge label={t('photos.failed.badge')} hue="red" />
      </View>
      <View style={styles.thumbnails}>
        {photoIds.map((photoId) => (
          <PhotoThumbnail key={photoId} photoId={photoId} width={60} />
        ))}
      </View>
      <Text>{errorCodes.map(getUploadErrorMessage).join(' ')}</Text>
      <ButtonRow
        secondaryActions={[{ label: t('form.discard'), onPress: discardUploads }]}
        primaryAction={{ label: t('photos.failed.retry'), onPress: retryUploads }}
      />
    </Card>
  );
}

/** One card per property with refused photos, for the Sync screen. */
export function FailedPhotoCards() {
  const groups = useUploadGroups('failed');
  return groups.map((group) => <FailedPhotoCard key={group.propertyId} group={group} />);
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1 },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
