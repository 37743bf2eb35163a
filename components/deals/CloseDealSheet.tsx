import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/form/ChipField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { moveDealToClosedStage } from '@/services/dealStages.service';
import type { ClosedStage, DealDetails } from '@/types/deals';
import { formatDealName, formatStageMove } from '@/utils/dealLabels';
import { suggestPropertyStatus } from '@/utils/deals';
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
        moveDealToClosedStage(
          writer,
          { ...details, deal: loaded ?? deal },
          { stage, fallThroughReason: reason || null, propertyStatus },
        )
      }
      feedback={{ message: formatStageMove(stage), canUndo: true }}
    >
      {hasFallenThrough && <FallThroughReasonField name="reason" kind={deal.kind} />}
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
