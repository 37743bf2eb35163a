import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import type { PropertyKind } from '@/types/records';

const COMMON_REASONS = {
  sale: ['applicantWithdrew', 'vendorWithdrew', 'chain', 'mortgage', 'survey', 'outbid'],
  let: ['applicantWithdrew', 'landlordWithdrew', 'references', 'outbid'],
} as const;

/** Free text, with chips that fill in a common reason. */
export function FallThroughReasonField({ name, kind }: { name: string; kind: PropertyKind }) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<string>(name);
  const reasons = COMMON_REASONS[kind].map((key) => t(`deals.close.reasons.${key}`));

  return (
    <>
      <TextField
        name={name}
        label={t('deals.close.reason')}
        placeholder={t('deals.close.reasonPlaceholder')}
      />
      <View role="radiogroup" aria-label={t('deals.close.commonReasons')} style={styles.chips}>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === value}
            onPress={() => setValue(reason)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -6, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
