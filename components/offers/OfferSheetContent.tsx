import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { TextLink } from '@/components/common/TextLink';
import { TextSection } from '@/components/detail/TextSection';
import { ValueRow } from '@/components/detail/ValueRow';
import { useCloseSheet } from '@/hooks/sheetStore';
import { useToday } from '@/hooks/useClock';
import { useWrite } from '@/hooks/useWrite';
import { deleteOffer } from '@/services/offers.service';
import type { DealDetails } from '@/types/deals';
import type { Offer } from '@/types/records';
import { formatDayAndTime, formatRelativeDay, formatShortDate } from '@/utils/dates';
import { joinDetails } from '@/utils/labels';
import { getConfirmationDeadline } from '@/utils/offers';

import { PartyConfirmation } from './PartyConfirmation';

export function OfferSheetContent({ details, offer }: { details: DealDetails; offer: Offer }) {
  const { t } = useTranslation();
  const today = useToday();
  const runWrite = useWrite();
  const closeSheet = useCloseSheet();
  const dueDate = getConfirmationDeadline(offer, today)?.dueDate;

  function handleDelete(): void {
    closeSheet();
    void runWrite((writer) => deleteOffer(writer, details, offer), {
      message: t('offers.actions.deleted'),
      canUndo: true,
    });
  }

  return (
    <>
      <RowCard>
        <ValueRow
          icon="flag-outline"
          label={t('offers.fields.status')}
          value={joinDetails(
            t(`offers.status.${offer.status}`),
            offer.decided_at && formatRelativeDay(offer.decided_at, today),
          )}
        />
        <ValueRow
          icon="time-outline"
          label={t('offers.fields.received')}
          value={formatDayAndTime(offer.created_at, today)}
        />
        {offer.buyer_position && (
          <ValueRow
            icon="person-outline"
            label={t('offers.fields.position')}
            value={t(`records.buyerPosition.${offer.buyer_position}`)}
          />
        )}
      </RowCard>
      <TextSection title={t('offers.fields.conditions')} text={offer.conditions} />
      <Section
        title={t('offers.confirmation.title')}
        note={
          dueDate && t('offers.confirmation.dueNote', { date: formatShortDate(dueDate, today) })
        }
      >
        <RowCard>
          <PartyConfirmation party="applicant" details={details} offer={offer} />
          <PartyConfirmation party="owner" details={details} offer={offer} />
        </RowCard>
      </Section>
      <TextLink label={t('offers.actions.delete')} hue="red" onPress={handleDelete} />
    </>
  );
}
