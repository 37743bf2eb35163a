import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { openSheet } from '@/hooks/sheetStore';
import type { DealDetails } from '@/types/deals';

import { NoOffersCard } from './NoOffersCard';
import { OfferFormSheet } from './OfferFormSheet';
import { OfferRow } from './OfferRow';

export function DealOffersSection({ details }: { details: DealDetails }) {
  const { t } = useTranslation();
  const { deal, property, offers } = details;
  const recordAction =
    property && !deal.deleted && deal.stage !== 'completed'
      ? {
          label: t('offers.record'),
          onPress: () => openSheet(<OfferFormSheet property={property} details={details} />),
        }
      : undefined;

  if (offers.length === 0 && !recordAction) {
    return null;
  }
  return (
    <Section title={t('offers.title')} action={recordAction}>
      {offers.length === 0 && <NoOffersCard />}
      <RowCard>
        {offers.map((offer) => (
          <OfferRow key={offer.id} offer={offer} kind={deal.kind} />
        ))}
      </RowCard>
    </Section>
  );
}
