import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { MoneyField } from '@/components/form/MoneyField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { useFormField } from '@/components/form/useFormField';
import { PropertyField } from '@/components/properties/PropertyField';
import { usePropertySummaryQuery } from '@/hooks/useProperties';
import { recordInstruction } from '@/services/valuations.service';
import { getPropertyDefaults } from '@/utils/appointments';
import { formatPoundsInput, formatPriceOrRent, parsePounds } from '@/utils/money';
import { instructionSchema } from '@/utils/validation/valuation';

import type { ValuationProps } from './types';

function AskingPriceFields({ valuation, property: initialProperty }: ValuationProps) {
  const { t } = useTranslation();
  const { value: propertyId } = useFormField<string | null>('property_id');
  const property = usePropertySummaryQuery(propertyId).data ?? initialProperty;
  const kind = property?.kind ?? 'sale';
  const suggestedPriceHint = valuation.suggested_price
    ? t('valuations.instruction.suggested', {
        price: formatPriceOrRent(valuation.suggested_price, kind),
      })
    : undefined;

  return (
    <>
      <MoneyField
        name="price"
        label={t(`valuations.instruction.askingPrice.${kind}`)}
        hint={suggestedPriceHint}
      />
      {property?.status === 'under_offer' && (
        <Notice message={t('valuations.instruction.underOffer')} />
      )}
      {property && property.status !== 'under_offer' && (
        <Notice
          hue="green"
          icon="home-outline"
          message={t(`valuations.instruction.becomesAvailable.${kind}`)}
        />
      )}
    </>
  );
}

export function InstructionSheet({ valuation, property }: ValuationProps) {
  const { t } = useTranslation();
  const activeProperty = property?.deleted ? null : property;

  return (
    <RecordFormSheet
      table="appointments"
      record={valuation}
      title={t('valuations.instruction.title')}
      subtitle={activeProperty?.address_line}
      submitLabel={t('valuations.instruction.save')}
      schema={instructionSchema}
      buildValues={(record) => ({
        property_id: activeProperty?.id ?? null,
        price: formatPoundsInput(record?.suggested_price ?? activeProperty?.price ?? null),
      })}
      saveValues={(writer, values, loaded) =>
        recordInstruction(writer, loaded ?? valuation, {
          propertyId: values.property_id,
          askingPrice: parsePounds(values.price) ?? 0,
        })
      }
      feedback={{ message: t('valuations.instruction.saved'), canUndo: true }}
    >
      {!activeProperty && (
        <PropertyField
          name="property_id"
          label={t('appointments.form.property')}
          propertyDefaults={getPropertyDefaults(valuation)}
        />
      )}
      <AskingPriceFields valuation={valuation} property={activeProperty} />
    </RecordFormSheet>
  );
}
