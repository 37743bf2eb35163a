import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { ValueRow } from '@/components/detail/ValueRow';
import { useMemberOptions } from '@/components/form/MemberField';
import { PersonRow } from '@/components/people/PersonRow';
import { PropertyRow } from '@/components/properties/PropertyRow';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { openSheet } from '@/hooks/sheetStore';
import { useMemberNames } from '@/hooks/useMembers';
import { usePropertySummaryQuery } from '@/hooks/useProperties';
import { useWrite } from '@/hooks/useWrite';
import { updateDealFields } from '@/services/deals.service';
import type { DealDetails } from '@/types/deals';
import { formatAskingPrice } from '@/utils/dealLabels';
import { joinDetails } from '@/utils/labels';
import { formatOwnerRole } from '@/utils/properties';

/** The deal's property, applicant, owner and assignee. */
export function DealLinksSection({ details }: { details: DealDetails }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const memberOptions = useMemberOptions();
  const getMemberName = useMemberNames();
  const { deal, applicant, owner } = details;
  const property = usePropertySummaryQuery(deal.property_id).data;
  const isTenancy = deal.kind === 'let' && deal.stage === 'completed';
  const callTopic = { dealId: deal.id, propertyId: deal.property_id };

  function reassignDeal(assigneeId: string): void {
    if (assigneeId !== deal.assignee_id) {
      void runWrite((writer) => updateDealFields(writer, deal, { assignee_id: assigneeId }), {
        message: t('deals.detail.reassigned', { name: getMemberName(assigneeId) }),
        canUndo: true,
      });
    }
  }

  function openAssigneePicker(): void {
    openSheet(
      <OptionSheet
        title={t('deals.detail.reassign')}
        options={memberOptions}
        value={deal.assignee_id}
        onSelect={reassignDeal}
      />,
    );
  }

  return (
    <Section title={t('deals.detail.links')}>
      <RowCard>
        {property && <PropertyRow property={property} subtitle={formatAskingPrice(property)} />}
        {applicant && (
          <PersonRow
            person={applicant}
            subtitle={joinDetails(
              t(`records.personRole.${isTenancy ? 'tenant' : 'applicant'}`),
              applicant.buyer_position && t(`records.buyerPosition.${applicant.buyer_position}`),
            )}
            callTopic={callTopic}
          />
        )}
        {owner && (
          <PersonRow person={owner} subtitle={formatOwnerRole(deal.kind)} callTopic={callTopic} />
        )}
        <ValueRow
          icon="person-outline"
          label={t('form.assignedTo')}
          value={getMemberName(deal.assignee_id)}
          onPress={deal.deleted ? undefined : openAssigneePicker}
        />
      </RowCard>
    </Section>
  );
}
