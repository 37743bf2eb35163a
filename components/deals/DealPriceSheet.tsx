import { useTranslation } from 'react-i18next';

import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { updateDealFields } from '@/services/deals.service';
import type { DealDetails } from '@/types/deals';
import { formatDealName } from '@/utils/dealLabels';
import { formatPoundsInput, parsePounds } from '@/utils/money';
import { dealPriceSchema } from '@/utils/validation/deal';

import { DealAmountField } from './DealAmountField';

export function DealPriceSheet({ details }: { details: DealDetails }) {
  const { t } = useTranslation();
  const { deal, property } = details;

  return (
    <RecordFormSheet
      table="deals"
      record={deal}
      title={t('deals.price.edit')}
      subtitle={formatDealName(details)}
      submitLabel={t('deals.price.save')}
      schema={dealPriceSchema}
      buildValues={(record) => ({ value: formatPoundsInput(record?.value ?? null) })}
      saveValues={(writer, values, loaded) =>
        updateDealFields(writer, loaded ?? deal, { value: parsePounds(values.value) ?? 0 })
      }
      feedback={{ message: t('deals.price.saved'), canUndo: true }}
    >
      <DealAmountField
        name="value"
        label={t(`deals.form.value.${deal.kind}`)}
        property={property}
        selectTextOnFocus
      />
    </RecordFormSheet>
  );
}
