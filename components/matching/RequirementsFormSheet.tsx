import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/form/ChipField';
import { FieldRow } from '@/components/form/Field';
import { MoneyField } from '@/components/form/MoneyField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import { BuyerPositionField } from '@/components/offers/BuyerPositionField';
import { MAX_BEDROOMS } from '@/constants/limits';
import { PROPERTY_KINDS } from '@/constants/records';
import { useCloseSheet } from '@/hooks/sheetStore';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import { useWrite } from '@/hooks/useWrite';
import { saveRequirements, stopMatching } from '@/services/matches.service';
import type { Person, PropertyKind } from '@/types/records';
import { formatPersonName } from '@/utils/labels';
import { parsePostcodeDistricts } from '@/utils/postcodes';
import { buildRequirementsValues, requirementsSchema } from '@/utils/validation/requirements';

function RequirementsFields() {
  const { t } = useTranslation();
  const kind = useFormField<PropertyKind | null>('requirement_kind').value ?? 'sale';
  const priceProps = {
    placeholder: t('matching.requirements.noLimit'),
    hint: kind === 'let' ? t('matching.requirements.monthlyHint') : undefined,
    flex: 1,
  };

  return (
    <>
      <ChipField
        name="requirement_kind"
        label={t('matching.requirements.kindLabel')}
        options={PROPERTY_KINDS.map((value) => ({
          value,
          label: t(`matching.requirements.kind.${value}`),
        }))}
      />
      <FieldRow>
        <MoneyField
          name="min_price"
          label={t(`matching.requirements.minPrice.${kind}`)}
          {...priceProps}
        />
        <MoneyField
          name="max_price"
          label={t(`matching.requirements.maxPrice.${kind}`)}
          {...priceProps}
        />
      </FieldRow>
      <StepperField
        name="min_bedrooms"
        label={t('matching.requirements.minBedrooms')}
        max={MAX_BEDROOMS}
      />
      <TextField
        name="postcode_districts"
        label={t('matching.requirements.districts')}
        placeholder={t('matching.requirements.districtsPlaceholder')}
        hint={t('matching.requirements.districtsHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        formatOnBlur={(text) => parsePostcodeDistricts(text).join(', ')}
      />
      {kind === 'sale' && <BuyerPositionField />}
    </>
  );
}

export function RequirementsFormSheet({ person }: { person: Person }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const closeSheet = useCloseSheet();
  // `person` never updates, and a change that is based on an old version would conflict.
  const currentPerson = useRecordQuery('people', person.id).data ?? person;

  async function handleStop(): Promise<void> {
    const feedback = { message: t('matching.requirements.stopped'), canUndo: true };
    if (await runWrite((writer) => stopMatching(writer, currentPerson), feedback)) {
      closeSheet();
    }
  }

  return (
    <RecordFormSheet
      table="people"
      record={person}
      title={t('matching.requirements.title')}
      subtitle={formatPersonName(person)}
      submitLabel={person.requirement_kind ? t('common.save') : t('matching.requirements.save')}
      secondaryActions={
        person.requirement_kind
          ? [{ label: t('matching.requirements.stop'), onPress: handleStop }]
          : []
      }
      schema={requirementsSchema}
      buildValues={(record) => buildRequirementsValues(record ?? person)}
      saveValues={(writer, values, loaded) => saveRequirements(writer, loaded ?? person, values)}
      feedback={{ message: t('matching.requirements.saved') }}
    >
      <RequirementsFields />
    </RecordFormSheet>
  );
}
