import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { PersonRow } from '@/components/people/PersonRow';
import { PropertyFormSheet } from '@/components/properties/PropertyFormSheet';
import { openSheet } from '@/hooks/sheetStore';
import { usePropertyMatchesQuery } from '@/hooks/useMatches';
import type { Property } from '@/types/records';
import { formatPersonName, joinDetails } from '@/utils/labels';
import { formatBudget, isOffMarket } from '@/utils/matching';

import { MatchCard } from './MatchCard';
import { MatchList } from './MatchList';

interface PropertyMatchesProps {
  property: Property;
}

/** The applicants whom a property suits. */
export function PropertyMatches({ property }: PropertyMatchesProps) {
  const { t } = useTranslation();
  const query = usePropertyMatchesQuery(property);
  const { status } = property;

  if (isOffMarket(property)) {
    return (
      <EmptyState
        icon="pause-circle-outline"
        hue="slate"
        title={t('matching.property.offMarketTitle')}
        message={t('matching.property.offMarketMessage')}
      />
    );
  }
  if (property.price === 0) {
    return (
      <EmptyState
        icon="pricetag-outline"
        hue="teal"
        title={t('matching.property.noPriceTitle')}
        message={t('matching.property.noPriceMessage')}
        action={{
          label: t('matching.property.setPrice'),
          onPress: () => openSheet(<PropertyFormSheet property={property} />),
        }}
      />
    );
  }
  return (
    <MatchList
      query={query}
      notice={
        (status === 'draft' || status === 'under_offer') && (
          <Notice
            hue="slate"
            icon="information-circle-outline"
            message={t(`matching.property.notice.${status}`)}
          />
        )
      }
      emptyState={
        <EmptyState
          icon="people-outline"
          hue="violet"
          title={t('matching.property.emptyTitle')}
          message={t('matching.property.emptyMessage')}
        />
      }
      renderMatch={(applicant) => (
        <MatchCard
          name={formatPersonName(applicant)}
          match={applicant}
          applicant={applicant}
          property={property}
          isMarketingRefused={applicant.marketing_consent === 'refused'}
        >
          <PersonRow
            person={applicant}
            subtitle={joinDetails(
              formatBudget({ min_price: null, max_price: applicant.max_price }, property.kind),
              applicant.buyer_position && t(`records.buyerPosition.${applicant.buyer_position}`),
            )}
            callTopic={{ propertyId: property.id }}
          />
        </MatchCard>
      )}
    />
  );
}
