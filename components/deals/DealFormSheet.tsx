import { useTranslation } from 'react-i18next';

import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { useAgencySession } from '@/context/SessionContext';
import { useRevealDeal } from '@/hooks/pipelineStore';
import { saveDeal } from '@/services/deals.service';
import type { FormPrefill } from '@/types/quickAdd';
import type { Deal } from '@/types/records';
import { formatPoundsInput, parsePounds } from '@/utils/money';
import { dealSchema } from '@/utils/validation/deal';

import { DealFormFields } from './DealFormFields';

interface DealFormSheetProps {
  deal?: Deal;
  prefill?: FormPrefill;
}

export function DealFormSheet({ deal, prefill = {} }: DealFormSheetProps) {
  const { t } = useTranslation();
  const { memberId } = useAgencySession();
  const revealDeal = useRevealDeal();
  const { applicantId = prefill.personId } = prefill;

  return (
    <RecordFormSheet
      table="deals"
      record={deal ?? null}
      title={deal ? t('deals.form.editTitle') : t('deals.form.newTitle')}
      submitLabel={t('deals.form.save')}
      schema={dealSchema}
      buildValues={(record) => ({
        property_id: record?.property_id ?? prefill.propertyId ?? null,
        applicant_id: record?.applicant_id ?? applicantId ?? null,
        value: formatPoundsInput(record?.value ?? null),
        stage: record?.stage ?? 'enquiry',
        assignee_id: record?.assignee_id ?? prefill.assigneeId ?? memberId,
        fall_through_reason: record?.fall_through_reason ?? '',
      })}
      saveValues={(writer, values, loaded) =>
        saveDeal(writer, loaded, {
          ...values,
          value: parsePounds(values.value) ?? 0,
          fall_through_reason: values.fall_through_reason || null,
        })
      }
      feedback={{ message: t('deals.form.saved') }}
      onSaved={deal ? undefined : revealDeal}
    >
      <DealFormFields deal={deal} />
    </RecordFormSheet>
  );
}
