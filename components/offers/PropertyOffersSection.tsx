import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { LinkedSection } from '@/components/detail/LinkedSection';
import { MARKETED_STATUSES } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import { usePropertyOffersQuery } from '@/hooks/useOffers';
import { useHasMultipleAgreedDeals } from '@/hooks/usePipeline';
import type { Property } from '@/types/records';
import { formatApplicantName } from '@/utils/dealLabels';
import { getPercentOfAsking } from '@/utils/deals';

import { NoOffersCard } from './NoOffersCard';
import { OfferFormSheet } from './OfferFormSheet';
import { OfferRow } from './OfferRow';

interface PropertyOffersSectionProps {
  property: Property;
}

/** Compares the offers of all the property's deals. */
export function PropertyOffersSection({ property }: PropertyOffersSectionProps) {
  const { t } = useTranslation();
  const query = usePropertyOffersQuery(property.id);
  const hasMultipleAgreedDeals = useHasMultipleAgreedDeals(property.id);
  const recordAction =
    MARKETED_STATUSES.includes(property.status) && !property.deleted
      ? {
          label: t('offers.record'),
          onPress: () => openSheet(<OfferFormSheet property={property} />),
        }
      : undefined;

  return (
    <>
      {hasMultipleAgreedDeals && <Notice hue="red" message={t('deals.multipleAccepted')} />}
      {recordAction && query.data?.length === 0 && (
        <Section title={t('offers.title')} action={recordAction}>
          <NoOffersCard />
        </Section>
      )}
      <LinkedSection
        title={t('offers.title')}
        action={recordAction}
        query={query}
        renderRow={({ offer, applicant, dealStage, dealKind }) => (
          <OfferRow
            offer={offer}
            kind={dealKind}
            comparison={{
              applicantName: formatApplicantName(applicant),
              dealStage,
              percentOfAsking:
                dealKind === property.kind
                  ? getPercentOfAsking(offer.amount, property.price)
                  : null,
            }}
          />
        )}
      />
    </>
  );
}
