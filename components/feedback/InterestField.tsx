import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TileButton } from '@/components/common/TileButton';
import { Field } from '@/components/form/Field';
import { useFormField } from '@/components/form/useFormField';
import { INTEREST_EMBLEMS, INTEREST_LEVELS } from '@/constants/feedback';
import { playSelectionHaptic } from '@/services/device/haptics';
import type { InterestLevel } from '@/types/records';

export function InterestField({ name }: { name: string }) {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField<InterestLevel | null>(name);
  const label = t('feedback.form.interest');

  function selectInterest(interest: InterestLevel): void {
    playSelectionHaptic();
    setValue(interest);
  }

  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {INTEREST_LEVELS.map((interest) => (
          <TileButton
            key={interest}
            label={t(`feedback.interest.${interest}`)}
            {...INTEREST_EMBLEMS[interest]}
            isSelected={interest === value}
            onPress={() => selectInterest(interest)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
