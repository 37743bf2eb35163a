import { openAcceptOfferSheet } from '@/components/offers/AcceptOfferSheet';
import { useAgencySession } from '@/context/SessionContext';
import { openSheet } from '@/hooks/sheetStore';
import { showErrorToast } from '@/hooks/toast';
import { useWrite } from '@/hooks/useWrite';
import { findDealDetails } from '@/services/dealDetails.service';
import { applyStageMove } from '@/services/dealStages.service';
import type { DealStage } from '@/types/records';
import { describeStageMove } from '@/utils/dealLabels';
import { isAcceptingMove, suggestPropertyStatus } from '@/utils/deals';

import { CloseDealSheet } from './CloseDealSheet';
import { confirmAcceptedAmount } from './rentBidding';

/** Returns a function that moves the deal at once, or opens the sheet that the move needs. */
export function useRequestStage(dealId: string): (stage: DealStage) => Promise<void> {
  const runWrite = useWrite();
  const { database } = useAgencySession();

  async function requestStage(stage: DealStage): Promise<void> {
    // The screen's query can still lack an offer that has just been saved.
    const details = await findDealDetails(database.reader, dealId);
    if (!details || details.deal.stage === stage || details.deal.deleted) {
      return;
    }
    const { deal, property, offers } = details;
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
  }

  return (stage) => requestStage(stage).catch(showErrorToast);
}
