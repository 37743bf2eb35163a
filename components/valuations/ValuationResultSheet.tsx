import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { AttendanceUndoListener } from '@/components/appointments/AttendanceUndoListener';
import { FollowUpField } from '@/components/form/FollowUpField';
import { MoneyField } from '@/components/form/MoneyField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { TextField } from '@/components/form/TextField';
import { createFollowUpTask } from '@/services/followUps.service';
import type { RecordWriter } from '@/services/records/RecordWriter';
import type { Appointment } from '@/types/records';
import { formatFollowUpTitle } from '@/utils/appointments';
import { formatPoundsInput, parsePounds } from '@/utils/money';
import { valuationResultSchema } from '@/utils/validation/valuation';

import type { ValuationProps } from './types';

export function ValuationResultSheet({ valuation, property }: ValuationProps) {
  const { t } = useTranslation();

  async function saveValues(
    writer: RecordWriter,
    values: InferType<typeof valuationResultSchema>,
    loaded: Appointment | null,
  ): Promise<void> {
    await writer.updateRecord('appointments', loaded ?? valuation, {
      suggested_price: parsePounds(values.suggested_price),
      notes: values.notes || null,
    });
    await createFollowUpTask(writer, {
      choice: values.followUp,
      title: formatFollowUpTitle('valuation', property),
      link: { type: 'appointment', id: valuation.id },
    });
  }

  return (
    <RecordFormSheet
      table="appointments"
      record={valuation}
      title={t('valuations.result.title')}
      subtitle={property?.address_line}
      submitLabel={t('valuations.result.save')}
      dismissLabel={valuation.suggested_price === null ? t('appointments.form.skip') : undefined}
      schema={valuationResultSchema}
      buildValues={(record) => ({
        suggested_price: formatPoundsInput(record?.suggested_price ?? null),
        notes: record?.notes ?? '',
        followUp: null,
      })}
      saveValues={saveValues}
      feedback={{ message: t('valuations.result.saved') }}
    >
      <AttendanceUndoListener appointmentId={valuation.id} />
      <MoneyField
        name="suggested_price"
        label={t(`valuations.suggestedPrice.${property?.kind ?? 'sale'}`)}
      />
      <TextField name="notes" label={t('appointments.form.notes')} multiline />
      <FollowUpField name="followUp" />
    </RecordFormSheet>
  );
}
