import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ValueRow } from '@/components/detail/ValueRow';
import { MemberField } from '@/components/form/MemberField';
import { useSyncStatus } from '@/hooks/useSync';
import { useOpenWorkQuery } from '@/hooks/useTeam';
import type { OpenWorkCounts } from '@/services/team.service';
import type { IconName } from '@/types/icons';
import { getErrorMessage } from '@/utils/errorMessages';
import { formatCount } from '@/utils/money';

const OPEN_WORK_ROWS: { table: keyof OpenWorkCounts; icon: IconName }[] = [
  { table: 'appointments', icon: 'calendar-outline' },
  { table: 'deals', icon: 'funnel-outline' },
  { table: 'tasks', icon: 'checkbox-outline' },
  { table: 'people', icon: 'people-outline' },
];

function OpenWorkCard({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const { data: counts, error, refetch } = useOpenWorkQuery(memberId);

  if (isOffline) {
    return <Notice icon="cloud-offline-outline" message={t('team.handover.offline')} />;
  }
  if (error) {
    return (
      <Notice
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <RowCard>
      {OPEN_WORK_ROWS.map(({ table, icon }) => (
        <ValueRow
          key={table}
          icon={icon}
          label={t(`team.handover.${table}`)}
          value={counts ? formatCount(counts[table]) : '…'}
        />
      ))}
    </RowCard>
  );
}

/** The open work of a member who is leaving, and the form's `successor_id` field. */
export function HandoverFields({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  return (
    <>
      <MemberField
        name="successor_id"
        label={t('team.handover.successor')}
        excludedMemberId={memberId}
      />
      <OpenWorkCard memberId={memberId} />
    </>
  );
}
