import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { ChipField } from '@/components/form/ChipField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { applyStageMove } from '@/services/dealStages.service';
import type { ClosedStage, DealDetails } from '@/types/deals';
import { describeStageMove, formatApplicantName, formatDealName } from '@/utils/dealLabels';
import { isTenancyStart, suggestPropertyStatus } from '@/utils/deals';
import { formatStatusOption } from '@/utils/properties';
import { createCloseDealSchema } from '@/utils/validation/deal';

import { FallThroughReasonField } from './FallThroughReasonField';

interface CloseDealSheetProps {
  details: DealDetails;
  stage: ClosedStage;
}

export function CloseDealSheet({ details, stage }: CloseDealSheetProps) {
  const { t } = useTranslation();
  const { deal, property } = details;
  const suggestedStatus = suggestPropertyStatus(details, stage);
  const hasFallenThrough = stage === 'fallen_through';

  return (
    <RecordFormSheet
      table="deals"
      record={deal}
      title={t(`deals.close.title.${stage}`)}
      subtitle={formatDealName(details)}
      submitLabel={t(`deals.close.submit.${stage}`)}
      isDestructive={hasFallenThrough}
      schema={createCloseDealSchema({
        requiresReason: hasFallenThrough,
        requiresPropertyStatus: suggestedStatus !== null,
      })}
      buildValues={() => ({ reason: '', propertyStatus: null })}
      saveValues={(writer, { reason, propertyStatus }, loaded) =>
        applyStageMove(
          writer,
          { ...details, deal: loaded ?? deal },
          { stage, fallThroughReason: reason || null, propertyStatus },
        )
      }
      feedback={{ ...describeStageMove(details, stage), canUndo: true }}
    >
      {hasFallenThrough && <FallThroughReasonField name="reason" kind={deal.kind} />}
      {isTenancyStart(details, stage) && (
        <Notice
          hue="blue"
          icon="key-outline"
          message={t('deals.close.becomesTenant', { name: formatApplicantName(details.applicant) })}
        />
      )}
      {property && suggestedStatus && (
        <ChipField
          name="propertyStatus"
          label={t('deals.close.propertyStatus')}
          options={[
            {
              value: suggestedStatus,
              label: t('deals.close.changeStatus', {
                status: formatStatusOption(suggestedStatus, property.kind).toLowerCase(),
              }),
            },
            {
              value: property.status,
              label: t('deals.close.keepStatus', {
                status: formatStatusOption(property.status, property.kind).toLowerCase(),
              }),
            },
          ]}
        />
      )}
    </RecordFormSheet>
  );
}
