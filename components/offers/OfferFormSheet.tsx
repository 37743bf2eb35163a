import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { DealAmountField } from '@/components/deals/DealAmountField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { PersonField } from '@/components/people/PersonField';
import { recordApplicantOffer, recordOffer } from '@/services/offers.service';
import type { RecordWriter } from '@/services/records/RecordWriter';
import type { DealDetails } from '@/types/deals';
import type { Deal, Property } from '@/types/records';
import { formatDealName } from '@/utils/dealLabels';
import { formatAddressLine } from '@/utils/labels';
import { formatPoundsInput, parsePounds } from '@/utils/money';
import { getDefaultOfferTerms } from '@/utils/offers';
import { offerSchema } from '@/utils/validation/offer';

import { OfferTermsFields } from './OfferTermsFields';

interface OfferFormSheetProps {
  property: Property;
  /** Without a deal, the form asks for the applicant. */
  details?: DealDetails;
}

export function OfferFormSheet({ property, details }: OfferFormSheetProps) {
  const { t } = useTranslation();
  const { kind } = details?.deal ?? property;
  // A first offer for a let is usually the advertised rent.
  const initialAmount = property.kind === 'let' && !details?.offers.length ? property.price : null;
  const initialTerms = details && getDefaultOfferTerms(details);

  function saveOffer(
    writer: RecordWriter,
    values: InferType<typeof offerSchema>,
    deal: Deal | null,
  ): Promise<void> {
    const pair = { property_id: property.id, applicant_id: values.applicant_id };
    const terms = {
      amount: parsePounds(values.amount) ?? 0,
      buyer_position: values.buyer_position,
      conditions: values.conditions || null,
    };
    return deal ? recordOffer(writer, deal, terms) : recordApplicantOffer(writer, pair, terms);
  }

  return (
    <RecordFormSheet
      table="deals"
      record={details?.deal ?? null}
      title={t('offers.record')}
      subtitle={details ? formatDealName(details) : formatAddressLine(property)}
      submitLabel={t('offers.form.save')}
      schema={offerSchema}
      buildValues={(deal) => ({
        applicant_id: deal?.applicant_id ?? null,
        amount: formatPoundsInput(initialAmount),
        buyer_position: kind === 'sale' ? (initialTerms?.buyer_position ?? null) : null,
        conditions: initialTerms?.conditions ?? '',
      })}
      saveValues={saveOffer}
      feedback={{ message: t('offers.form.saved'), canUndo: true }}
    >
      {!details && (
        <PersonField
          name="applicant_id"
          label={t('deals.form.applicant')}
          defaultRole="applicant"
        />
      )}
      <DealAmountField
        name="amount"
        label={t(`offers.fields.amount.${kind}`)}
        property={property}
        selectTextOnFocus
      />
      <OfferTermsFields propertyId={property.id} kind={kind} isApplicantEditable={!details} />
    </RecordFormSheet>
  );
}
