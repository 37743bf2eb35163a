import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SIZES } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useUploadFraction, useUploadGroups } from '@/hooks/usePhotos';
import type { UploadGroup } from '@/services/photoUploads.service';
import { formatRecentTime } from '@/utils/dates';
import { joinDetails } from '@/utils/labels';
import { getRecordPath } from '@/utils/routes';

import { PhotoThumbnail } from './PhotoThumbnail';

function WaitingPhotoRow({ group }: { group: UploadGroup }) {
  const { t } = useTranslation();
  const today = useToday();
  const fraction = useUploadFraction(group.photoIds);

  return (
    <View>
      <ListRow
        title={t('photos.count', { count: group.photoIds.length })}
        subtitle={joinDetails(group.addressLine, formatRecentTime(group.createdAt, today))}
        leading={<PhotoThumbnail photoId={group.photoIds[0]} width={40} />}
        onPress={() => router.push(getRecordPath({ type: 'property', id: group.propertyId }))}
      />
      {fraction !== null && (
        <View style={styles.progress}>
          <ProgressBar label={t('photos.uploadProgress')} fraction={fraction} />
        </View>
      )}
    </View>
  );
}

/** One row per property with photos still to upload, for the Sync screen. */
export function WaitingPhotoRows() {
  const groups = useUploadGroups('waiting');
  return (
    <RowCard>
      {groups.map((group) => (
        <WaitingPhotoRow key={group.propertyId} group={group} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SIZES.gutter, paddingBottom: 12 },
});
