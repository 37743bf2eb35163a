import { create } from 'zustand';

import { CLOSED_STAGES } from '@/constants/records';
import type { Deal, DealStage } from '@/types/records';

import { usePreference } from './usePreference';

interface PipelineState {
  /** Null shows everyone's deals. */
  assigneeId: string | null;
  showsClosed: boolean;
  /** The stage that the list is scrolled to. */
  activeStage: DealStage;
  /** The stage that the list must scroll to when it is next visible. */
  scrollTarget: DealStage | null;
}

export const usePipelineStore = create<PipelineState>(() => ({
  assigneeId: null,
  showsClosed: false,
  activeStage: 'enquiry',
  scrollTarget: null,
}));

export function resetPipelineState(): void {
  usePipelineStore.setState(usePipelineStore.getInitialState());
}

/** Returns a function that makes the Pipeline show a new deal, which is first in its stage. */
export function useRevealDeal(): (deal: Pick<Deal, 'kind' | 'stage' | 'assignee_id'>) => void {
  const [, setKind] = usePreference('pipelineKind');

  return (deal) => {
    setKind(deal.kind);
    usePipelineStore.setState(({ assigneeId, showsClosed }) => ({
      assigneeId: assigneeId === deal.assignee_id ? assigneeId : null,
      showsClosed: showsClosed || CLOSED_STAGES.includes(deal.stage),
      scrollTarget: deal.stage,
    }));
  };
}
