import { useTranslation } from 'react-i18next';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { RowCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryResult } from '@/components/common/QueryResult';
import { Section } from '@/components/common/Section';
import { TextLink } from '@/components/common/TextLink';
import { DealRow } from '@/components/deals/DealRow';
import { PersonRow } from '@/components/people/PersonRow';
import { PropertyRow } from '@/components/properties/PropertyRow';
import { useRecentRecordsQuery } from '@/hooks/useGlobalSearch';
import { usePreference } from '@/hooks/usePreference';
import type { RecentRecord } from '@/services/recentRecords.service';
import { formatRolesAndPhone } from '@/utils/personLabels';

function RecentRecordRow({ type, record }: RecentRecord) {
  switch (type) {
    case 'person':
      return <PersonRow person={record} subtitle={formatRolesAndPhone(record)} />;
    case 'property':
      return <PropertyRow property={record} />;
    case 'deal':
      return <DealRow deal={record} />;
    case 'appointment':
      return <AppointmentRow appointment={record} />;
  }
}

export function RecentRecords() {
  const { t } = useTranslation();
  const query = useRecentRecordsQuery();
  const [, setRecentLinks] = usePreference('recentRecords');

  return (
    <QueryResult query={query}>
      {(recentRecords) =>
        recentRecords.length === 0 ? (
          <EmptyState
            icon="search-outline"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        ) : (
          <Section title={t('search.recent')}>
            <RowCard>
              {recentRecords.map((recent) => (
                <RecentRecordRow key={recent.record.id} {...recent} />
              ))}
              <TextLink label={t('search.clearRecent')} onPress={() => setRecentLinks([])} />
            </RowCard>
          </Section>
        )
      }
    </QueryResult>
  );
}
