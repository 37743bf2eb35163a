import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { TextLink } from '@/components/common/TextLink';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { TABLE_EMBLEMS } from '@/constants/records';
import { SIZES } from '@/constants/theme';
import { useAgencySession } from '@/context/SessionContext';
import { showToast } from '@/hooks/toast';
import { useToday } from '@/hooks/useClock';
import { useCurrentMember, useMemberNames } from '@/hooks/useMembers';
import { useWrite } from '@/hooks/useWrite';
import { canRestorePhoto } from '@/services/recentlyDeleted.service';
import { canManageAppointment } from '@/utils/appointments';
import { formatDayAtTime } from '@/utils/dates';
import { getFirstName } from '@/utils/labels';
import { type DeletedRecord, describeDeletedRecord } from '@/utils/recentlyDeleted';

export function DeletedRecordRow({ record }: { record: DeletedRecord }) {
  const { t } = useTranslation();
  const { database } = useAgencySession();
  const member = useCurrentMember();
  const getMemberName = useMemberNames();
  const runWrite = useWrite();
  const today = useToday();
  const { table, appointment } = record;
  const { title, details } = describeDeletedRecord(record, today);
  const isRestricted = appointment !== null && !canManageAppointment(member, appointment);

  async function restoreRecord(): Promise<void> {
    if (table === 'photos' && !(await canRestorePhoto(database.reader, record.id))) {
      showToast({ tone: 'error', message: t('errors.codes.photo_limit') });
      return;
    }
    await runWrite((writer) => writer.restoreRecord(table, record), {
      message: t('common.restored'),
      canUndo: true,
    });
  }

  const lines = [
    details,
    t('settings.deleted.deletedAt', { time: formatDayAtTime(record.deleted_at, today) }),
    isRestricted &&
      t('settings.deleted.restricted', {
        name: getFirstName(getMemberName(appointment.assignee_id)),
      }),
  ];
  return (
    <Card>
      <ListRow
        title={title}
        subtitle={lines.filter(Boolean).join('\n')}
        leading={
          table === 'photos' ? (
            <PhotoThumbnail photoId={record.id} width={SIZES.avatar} />
          ) : (
            <IconTile {...TABLE_EMBLEMS[table]} size={SIZES.avatar} />
          )
        }
        control={
          !isRestricted && (
            <TextLink
              label={t('common.restore')}
              aria-label={t('settings.deleted.restoreName', { name: title })}
              isCompact
              onPress={restoreRecord}
            />
          )
        }
      />
    </Card>
  );
}
