import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { AgreedRivalsNotice } from '@/components/deals/AgreedRivalsNotice';
import { confirmAcceptedAmount } from '@/components/deals/rentBidding';
import { ChipField } from '@/components/form/ChipField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { RIVAL_DECISIONS } from '@/constants/deals';
import { openSheet } from '@/hooks/sheetStore';
import { acceptOffer } from '@/services/dealStages.service';
import type { DealDetails } from '@/types/deals';
import type { Offer } from '@/types/records';
import { formatApplicantName, formatDealName, formatExactAmount } from '@/utils/dealLabels';
import { joinDetails } from '@/utils/labels';
import { createRivalDecisionsSchema } from '@/utils/validation/offer';

import { AcceptanceSummary } from './AcceptanceSummary';

function AcceptOfferSheet({ details, offer }: { details: DealDetails; offer: Offer }) {
  const { t } = useTranslation();
  const { deal, rivals } = details;
  const biddingRivals = rivals.filter((rival) => rival.pendingOffers.length > 0);
  const rivalDealIds = biddingRivals.map((rival) => rival.deal.id);
  const decisionOptions = RIVAL_DECISIONS.map((value) => ({
    value,
    label: t(`offers.accept.decision.${value}`),
  }));

  return (
    <RecordFormSheet
      table="deals"
      record={deal}
      title={t('offers.accept.title', { amount: formatExactAmount(offer.amount, deal.kind) })}
      subtitle={formatDealName(details)}
      submitLabel={t('offers.accept.submit')}
      schema={createRivalDecisionsSchema(rivalDealIds)}
      buildValues={() => Object.fromEntries(rivalDealIds.map((id) => [id, null]))}
      saveValues={(writer, decisions, loaded) =>
        acceptOffer(writer, { ...details, deal: loaded ?? deal }, offer, decisions)
      }
      feedback={{ message: t('offers.statusSaved.accepted'), canUndo: true }}
    >
      <AgreedRivalsNotice rivals={rivals} />
      <AcceptanceSummary details={details} offer={offer} />
      {biddingRivals.length > 0 && (
        <Section title={t('offers.accept.rivals', { count: biddingRivals.length })}>
          {biddingRivals.map((rival) => (
            <Card key={rival.deal.id} isPadded>
              <ChipField
                name={rival.deal.id}
                label={joinDetails(
                  formatExactAmount(rival.pendingOffers[0].amount, deal.kind),
                  formatApplicantName(rival.applicant),
                )}
                options={decisionOptions}
              />
            </Card>
          ))}
        </Section>
      )}
    </RecordFormSheet>
  );
}

/** A rent above the advertised one must be confirmed first. */
export async function openAcceptOfferSheet(details: DealDetails, offer: Offer): Promise<void> {
  if (await confirmAcceptedAmount(offer.amount, details.property)) {
    openSheet(<AcceptOfferSheet details={details} offer={offer} />);
  }
}
