import { openAcceptOfferSheet } from '@/components/offers/AcceptOfferSheet';
import { openSheet } from '@/hooks/sheetStore';
import { useWrite } from '@/hooks/useWrite';
import { applyStageMove } from '@/services/dealStages.service';
import type { DealDetails } from '@/types/deals';
import type { DealStage } from '@/types/records';
import { describeStageMove } from '@/utils/dealLabels';
import { isAcceptingMove, suggestPropertyStatus } from '@/utils/deals';

import { CloseDealSheet } from './CloseDealSheet';
import { confirmAcceptedAmount } from './rentBidding';

/** Returns a function that moves the deal at once, or opens the sheet that the move needs. */
export function useRequestStage(details: DealDetails): (stage: DealStage) => Promise<void> {
  const runWrite = useWrite();
  const { deal, property, offers } = details;

  return async (stage) => {
    if (stage === deal.stage || deal.deleted) {
      return;
    }
    const isAccepting = isAcceptingMove(deal.stage, stage);
    const pendingOffer = offers.find((offer) => offer.status === 'pending');
    if (isAccepting && stage === 'accepted' && pendingOffer) {
      return openAcceptOfferSheet(details, pendingOffer);
    }
    if (isAccepting && !(await confirmAcceptedAmount(deal.value, property))) {
      return;
    }
    if (
      stage === 'fallen_through' ||
      (stage === 'completed' && suggestPropertyStatus(details, stage))
    ) {
      return openSheet(<CloseDealSheet details={details} stage={stage} />);
    }
    await runWrite((writer) => applyStageMove(writer, details, { stage }), {
      ...describeStageMove(details, stage),
      canUndo: true,
    });
  };
}
