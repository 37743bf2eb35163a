import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryResult } from '@/components/common/QueryResult';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/header/TabHeader';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import { OpenValuationsLink } from '@/components/valuations/OpenValuationsLink';
import { resetPipelineState, usePipelineStore } from '@/hooks/pipelineStore';
import { useDealHighlights } from '@/hooks/useDealHighlights';
import { useStageTotalsQuery } from '@/hooks/usePipeline';
import { usePreference } from '@/hooks/usePreference';
import { formatTotal } from '@/utils/dealLabels';
import { buildPipeline } from '@/utils/pipeline';

import { PipelineEmptyState } from './PipelineEmptyState';
import { PipelineFilters } from './PipelineFilters';
import { PipelineList } from './PipelineList';
import { PipelineStageStrip } from './PipelineStageStrip';

export function PipelineScreen() {
  const { t } = useTranslation();
  const [preferredKind] = usePreference('pipelineKind');
  const assigneeId = usePipelineStore((state) => state.assigneeId);
  const showsClosed = usePipelineStore((state) => state.showsClosed);
  const highlights = useDealHighlights();
  const totalsQuery = useStageTotalsQuery(assigneeId);
  const pipeline = useMemo(
    () => buildPipeline(totalsQuery.data ?? [], preferredKind, showsClosed),
    [totalsQuery.data, preferredKind, showsClosed],
  );
  const { kind, groups, openCount, openValue } = pipeline;
  const hasAnyDeals = Boolean(totalsQuery.data?.length);

  // The next member to sign in must not inherit these filters.
  useEffect(() => resetPipelineState, []);

  const summary =
    openCount > 0
      ? t(`deals.pipeline.openTotal.${kind}`, { total: formatTotal(openValue, kind) })
      : t('deals.pipeline.noOpenDeals');
  const listHeader = (
    <View style={styles.listHeader}>
      <OpenValuationsLink />
    </View>
  );

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.pipeline')}
        subtitle={hasAnyDeals ? summary : t('deals.pipeline.subtitle')}
        count={openCount}
      >
        {hasAnyDeals && <PipelineFilters pipeline={pipeline} />}
        {hasAnyDeals && <PipelineStageStrip groups={groups} />}
      </TabHeader>
      <QueryResult query={totalsQuery} isFullScreen>
        {() =>
          groups.some((group) => group.dealCount > 0) ? (
            <PipelineList
              key={`${kind}:${assigneeId}`}
              groups={groups}
              areGroupsStale={totalsQuery.isFetching}
              assigneeId={assigneeId}
              highlights={highlights}
              header={listHeader}
            />
          ) : (
            <PipelineEmptyState isFiltered={hasAnyDeals} header={listHeader} />
          )
        }
      </QueryResult>
      <QuickAddButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: 10 },
});
