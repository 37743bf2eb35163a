import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryResult } from '@/components/common/QueryResult';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { HeaderSurface } from '@/components/header/HeaderSurface';
import { NavigationBar } from '@/components/header/NavigationBar';
import { useQueueCountsQuery } from '@/hooks/useSync';

import { AttentionSection } from './AttentionSection';
import { SyncStatusCard } from './SyncStatusCard';
import { WaitingSection } from './WaitingSection';

export function SyncScreen() {
  const { t } = useTranslation();
  const countsQuery = useQueueCountsQuery();

  return (
    <Screen>
      <HeaderSurface>
        <NavigationBar title={t('sync.title')} />
      </HeaderSurface>
      <ScreenContent>
        <SyncStatusCard />
        <QueryResult query={countsQuery} skeletonRowCount={2}>
          {({ failedCount, waitingCount }) => (
            <>
              {failedCount > 0 && <AttentionSection />}
              {waitingCount > 0 && <WaitingSection />}
              {failedCount + waitingCount === 0 && (
                <EmptyState
                  icon="checkmark-done"
                  hue="green"
                  title={t('sync.empty.title')}
                  message={t('sync.empty.message')}
                />
              )}
            </>
          )}
        </QueryResult>
      </ScreenContent>
    </Screen>
  );
}
