import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline } from '@/components/activity/Timeline';
import { Notice } from '@/components/common/Notice';
import { DeletedNotice } from '@/components/detail/DeletedNotice';
import { DetailLayout } from '@/components/detail/DetailLayout';
import { DetailTabs } from '@/components/detail/DetailTabs';
import { RecordScreen } from '@/components/detail/RecordScreen';
import { useDeleteMenuItem } from '@/components/detail/useDeleteMenuItem';
import { PersonMatches } from '@/components/matching/PersonMatches';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import type { MenuItem } from '@/components/sheet/MenuSheet';
import { openSheet } from '@/hooks/sheetStore';
import { copyText } from '@/hooks/useContactActions';
import { usePersonMatchCount } from '@/hooks/useMatches';
import type { FormPrefill } from '@/types/quickAdd';
import type { Person } from '@/types/records';
import { type DetailTab, listDetailTabs } from '@/utils/detailTabs';
import { formatPersonName } from '@/utils/labels';
import { formatContactDetails } from '@/utils/personLabels';

import { PersonActions } from './PersonActions';
import { PersonFormSheet } from './PersonFormSheet';
import { PersonOverview } from './PersonOverview';
import { PersonSummaryHeader } from './PersonSummaryHeader';

function PersonDetail({ person }: { person: Person }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<DetailTab>('overview');
  const matchCount = usePersonMatchCount(person);
  const deleteItem = useDeleteMenuItem('people', person);

  const isErased = person.erased_at !== null;
  const isEditable = !isErased && !person.deleted;
  const tabOptions = listDetailTabs(isErased ? undefined : matchCount);
  const openForm = isEditable ? () => openSheet(<PersonFormSheet person={person} />) : undefined;
  const prefill: FormPrefill = {
    source: { type: 'person', id: person.id, name: formatPersonName(person) },
    personId: person.id,
  };
  const copyItem: MenuItem = {
    label: t('people.detail.copyDetails'),
    icon: 'copy',
    onPress: () => copyText(formatContactDetails(person), t('people.detail.detailsCopied')),
  };

  return (
    <DetailLayout
      title={t('records.table.people')}
      scrolledTitle={formatPersonName(person)}
      onEdit={openForm}
      menuItems={isEditable ? [copyItem, deleteItem] : []}
      header={
        <>
          <PersonSummaryHeader person={person} />
          {!isErased && <PersonActions person={person} prefill={prefill} />}
        </>
      }
      tabs={<DetailTabs options={tabOptions} value={tab} onChange={setTab} />}
      selectedTab={tab}
      floatingButton={isEditable && <QuickAddButton prefill={prefill} isAboveBar={false} />}
    >
      {isErased ? (
        <Notice hue="slate" icon="lock-closed-outline" message={t('people.detail.erased')} />
      ) : (
        <DeletedNotice table="people" record={person} />
      )}
      {tab === 'overview' && <PersonOverview person={person} onEdit={openForm} />}
      {tab === 'activity' && <Timeline link={{ type: 'person', id: person.id }} />}
      {tab === 'matches' && !isErased && <PersonMatches person={person} />}
    </DetailLayout>
  );
}

export function PersonDetailScreen() {
  return <RecordScreen type="person">{(person) => <PersonDetail person={person} />}</RecordScreen>;
}
