import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { MemberField } from '@/components/form/MemberField';
import { useSyncStatus } from '@/hooks/useSync';
import { useOpenWorkQuery } from '@/hooks/useTeam';
import type { OpenWork } from '@/services/openWork.service';
import { getErrorMessage } from '@/utils/errorMessages';

import { OpenWorkRow } from './OpenWorkRow';

const OPEN_WORK_TABLES: (keyof OpenWork)[] = ['appointments', 'deals', 'tasks', 'people'];

function OpenWorkCard({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const { data: openWork, error, refetch } = useOpenWorkQuery(memberId);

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
  if (!openWork) {
    return <Skeleton rowCount={OPEN_WORK_TABLES.length} />;
  }
  const tables = OPEN_WORK_TABLES.filter((table) => openWork[table].count > 0);
  if (tables.length === 0) {
    return <Notice hue="green" icon="checkmark-circle-outline" message={t('team.handover.none')} />;
  }
  return (
    <RowCard>
      {tables.map((table) => (
        <OpenWorkRow key={table} table={table} records={openWork[table]} />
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
