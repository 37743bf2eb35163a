import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { openAcceptOfferSheet } from '@/components/offers/AcceptOfferSheet';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { STAGE_ICONS } from '@/constants/deals';
import { DEAL_STAGES, STAGE_HUES } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import { useWrite } from '@/hooks/useWrite';
import { applyStageMove } from '@/services/dealStages.service';
import type { DealDetails } from '@/types/deals';
import type { DealStage } from '@/types/records';
import { describeStageMove, formatDealName } from '@/utils/dealLabels';
import { isAcceptingMove, suggestPropertyStatus } from '@/utils/deals';

import { CloseDealSheet } from './CloseDealSheet';
import { confirmAcceptedAmount } from './rentBidding';

interface StageActions {
  /** Moves the deal at once, or opens the sheet that asks what the move needs. */
  requestStage: (stage: DealStage) => Promise<void>;
  openStagePicker: () => void;
}

export function useStageActions(details: DealDetails): StageActions {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { deal, property, offers } = details;

  async function requestStage(stage: DealStage): Promise<void> {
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
  }

  function openStagePicker(): void {
    openSheet(
      <OptionSheet
        title={t('deals.stage.change')}
        subtitle={formatDealName(details)}
        options={DEAL_STAGES.map((stage) => ({
          value: stage,
          label: t(`records.stage.${stage}`),
          leading: <IconTile icon={STAGE_ICONS[stage]} hue={STAGE_HUES[stage]} size={32} />,
        }))}
        value={deal.stage}
        onSelect={requestStage}
      />,
    );
  }

  return { requestStage, openStagePicker };
}
