import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { DEAL_STAGES, OPEN_STAGES } from '@/constants/records';
import type { StageTotal } from '@/types/deals';
import type { PropertyKind } from '@/types/records';

export interface Pipeline {
  kind: PropertyKind;
  hasBothKinds: boolean;
  /** One for each visible stage, including empty stages. */
  groups: StageTotal[];
  openCount: number;
  openValue: number;
}

/** A list row. It holds no deal, so that each row can load its own page when it is displayed. */
export interface PipelineItem {
  group: StageTotal;
  /** The deal's index within its stage, or null for the stage's heading. */
  dealIndex: number | null;
}

/** An agency with only one kind of deal sees that kind, whatever `preferredKind` is. */
export function buildPipeline(
  totals: StageTotal[],
  preferredKind: PropertyKind,
  showsClosed: boolean,
): Pipeline {
  const kinds = uniq(totals.map((total) => total.kind));
  const kind = kinds.length === 1 ? kinds[0] : preferredKind;
  const groups = (showsClosed ? DEAL_STAGES : OPEN_STAGES).map((stage) => ({
    kind,
    stage,
    dealCount: 0,
    totalValue: 0,
    ...totals.find((total) => total.kind === kind && total.stage === stage),
  }));
  const openGroups = groups.filter((group) => OPEN_STAGES.includes(group.stage));

  return {
    kind,
    hasBothKinds: kinds.length > 1,
    groups,
    openCount: sumBy(openGroups, 'dealCount'),
    openValue: sumBy(openGroups, 'totalValue'),
  };
}

export function listPipelineItems(groups: StageTotal[]): PipelineItem[] {
  return groups.flatMap((group) => [
    { group, dealIndex: null },
    ...times(group.dealCount, (dealIndex) => ({ group, dealIndex })),
  ]);
}
