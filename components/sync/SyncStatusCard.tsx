import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { TextLink } from '@/components/common/TextLink';
import { useAgencySession } from '@/context/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useLastSyncedAt, useSyncProblem, useSyncStatus } from '@/hooks/useSync';
import { formatDayAtTime } from '@/utils/dates';
import { getErrorMessage } from '@/utils/errorMessages';

import { STATUS_EMBLEMS, useSyncSummary } from './syncSummary';

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { syncEngine } = useAgencySession();
  const { isSyncing, error } = useSyncStatus((status) => status);
  const problem = useSyncProblem();
  const lastSyncedAt = useLastSyncedAt();
  const today = useToday();
  const summary = useSyncSummary();
  const status = isSyncing ? 'syncing' : summary;

  return (
    <>
      <Card>
        <ListRow
          title={t(`sync.status.${status}`)}
          subtitle={
            lastSyncedAt
              ? t('sync.status.lastSynced', { time: formatDayAtTime(lastSyncedAt, today) })
              : ''
          }
          leading={<IconTile {...STATUS_EMBLEMS[status]} size={44} />}
          control={
            <TextLink
              label={problem ? t('sync.status.tryNow') : t('sync.status.syncNow')}
              isCompact
              onPress={() => syncEngine.requestSync()}
            />
          }
        />
      </Card>
      {problem && problem !== 'offline' && (
        <Notice
          hue={STATUS_EMBLEMS[problem].hue}
          icon="information-circle-outline"
          message={getErrorMessage(error)}
        />
      )}
    </>
  );
}
