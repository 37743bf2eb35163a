import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/form/ChipField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import { recordLoss } from '@/services/valuations.service';
import { LOSS_REASONS, type LossReason, lossSchema } from '@/utils/validation/valuation';

import type { ValuationProps } from './types';

function OtherReasonField() {
  const { t } = useTranslation();
  const { value: reason } = useFormField<LossReason | null>('reason');
  return (
    reason === 'other' && (
      <TextField name="lost_reason" label={t('valuations.loss.otherReason')} autoFocus />
    )
  );
}

export function LossSheet({ valuation, property }: ValuationProps) {
  const { t } = useTranslation();
  const formatReason = (reason: LossReason): string => t(`valuations.loss.reasons.${reason}`);

  return (
    <RecordFormSheet
      table="appointments"
      record={valuation}
      title={t('valuations.loss.title')}
      subtitle={property?.address_line}
      submitLabel={t('valuations.loss.save')}
      schema={lossSchema}
      buildValues={() => ({ reason: null, lost_reason: '' })}
      saveValues={(writer, { reason, lost_reason: typedReason }, loaded) =>
        recordLoss(
          writer,
          loaded ?? valuation,
          reason === 'other' ? typedReason : formatReason(reason),
        )
      }
      feedback={{ message: t('valuations.loss.saved'), canUndo: true }}
    >
      <ChipField
        name="reason"
        label={t('valuations.loss.reason')}
        options={LOSS_REASONS.map((value) => ({ value, label: formatReason(value) }))}
      />
      <OtherReasonField />
    </RecordFormSheet>
  );
}
