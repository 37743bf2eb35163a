import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline } from '@/components/activity/Timeline';
import { ButtonRow } from '@/components/common/ButtonRow';
import { DeletedNotice } from '@/components/detail/DeletedNotice';
import { DetailLayout } from '@/components/detail/DetailLayout';
import { DetailTabs } from '@/components/detail/DetailTabs';
import { useDeleteMenuItem } from '@/components/detail/useDeleteMenuItem';
import { DealOffersSection } from '@/components/offers/DealOffersSection';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import type { MenuItem } from '@/components/sheet/MenuSheet';
import { LinkedTasksSection } from '@/components/tasks/LinkedTasksSection';
import { openSheet } from '@/hooks/sheetStore';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { DealDetails } from '@/types/deals';
import type { RecordLink } from '@/types/records';
import { formatDealAddress } from '@/utils/dealLabels';
import { type DetailTab, listDetailTabs } from '@/utils/detailTabs';

import { DealFormSheet } from './DealFormSheet';
import { DealHeading } from './DealHeading';
import { DealLinksSection } from './DealLinksSection';
import { DealNotices } from './DealNotices';
import { DealPriceSheet } from './DealPriceSheet';
import { DealStageStrip } from './DealStageStrip';
import { StageHistorySection } from './StageHistorySection';
import { StagePickerSheet } from './StagePickerSheet';

export function DealDetail({ details }: { details: DealDetails }) {
  const { t } = useTranslation();
  const { deal, property } = details;
  const [tab, setTab] = useState<DetailTab>('overview');
  const hasLargeText = useHasLargeText();
  const deleteMenuItem = useDeleteMenuItem('deals', deal);
  const link: RecordLink = { type: 'deal', id: deal.id };
  const prefill = {
    source: { ...link, name: formatDealAddress(property) },
    personId: deal.applicant_id,
    propertyId: deal.property_id,
  };
  const editPriceAction: MenuItem = {
    label: t('deals.price.edit'),
    icon: 'pricetag',
    onPress: () => openSheet(<DealPriceSheet details={details} />),
  };
  const changeStageAction = {
    label: t('deals.stage.change'),
    onPress: () => openSheet(<StagePickerSheet initialDetails={details} />),
  };

  return (
    <DetailLayout
      title={t('records.table.deals')}
      scrolledTitle={formatDealAddress(property)}
      onEdit={deal.deleted ? undefined : () => openSheet(<DealFormSheet deal={deal} />)}
      menuItems={deal.deleted ? [] : [editPriceAction, deleteMenuItem]}
      header={
        <>
          <DealHeading details={details} />
          <DealStageStrip details={details} />
        </>
      }
      tabs={<DetailTabs options={listDetailTabs()} value={tab} onChange={setTab} />}
      selectedTab={tab}
      footer={
        !deal.deleted && (
          <ButtonRow
            // With large text, a second button would take another line from the content.
            secondaryActions={hasLargeText ? [] : [editPriceAction]}
            primaryAction={changeStageAction}
          />
        )
      }
      floatingButton={!deal.deleted && <QuickAddButton prefill={prefill} isAboveBar={false} />}
    >
      <DeletedNotice table="deals" record={deal} />
      {tab === 'overview' ? (
        <>
          {!deal.deleted && <DealNotices details={details} />}
          <DealOffersSection details={details} />
          <DealLinksSection details={details} />
          <LinkedTasksSection link={link} />
          <StageHistorySection deal={deal} />
        </>
      ) : (
        <Timeline link={link} />
      )}
    </DetailLayout>
  );
}
