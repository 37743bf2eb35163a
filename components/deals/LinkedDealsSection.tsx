import { useTranslation } from 'react-i18next';

import { LinkedSection } from '@/components/detail/LinkedSection';
import { useLinkedDealsQuery } from '@/hooks/useDeals';
import type { RecordLink } from '@/types/records';

import { DealRow } from './DealRow';

interface LinkedDealsSectionProps {
  link: RecordLink;
}

export function LinkedDealsSection({ link }: LinkedDealsSectionProps) {
  const { t } = useTranslation();
  const query = useLinkedDealsQuery(link);

  return (
    <LinkedSection
      title={t('deals.title')}
      query={query}
      renderRow={(deal) => <DealRow deal={deal} isPropertyHidden={link.type === 'property'} />}
    />
  );
}
