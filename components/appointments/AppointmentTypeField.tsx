import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
// On Android, the sheet's pan gesture cancels the scrolling of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { Chip } from '@/components/common/Chip';
import { APPOINTMENT_TYPES } from '@/constants/records';
import { SIZES } from '@/constants/theme';
import { changeType } from '@/utils/appointmentTimes';

import { useAppointmentForm } from './useAppointmentForm';

export function AppointmentTypeField() {
  const { t } = useTranslation();
  const { values, setSchedule } = useAppointmentForm();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const offset = layout.x - layout.width - SIZES.headerGutter;
    scrollViewRef.current?.scrollTo({ x: Math.max(offset, 0), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={t('appointments.form.type')} style={styles.chips}>
        {APPOINTMENT_TYPES.map((type) => (
          <View key={type} onLayout={type === values.type ? revealChip : undefined}>
            <Chip
              label={t(`records.appointmentType.${type}`)}
              isSelected={type === values.type}
              onPress={() => setSchedule(changeType(values, type))}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SIZES.headerGutter, marginVertical: -4 },
  chips: { paddingHorizontal: SIZES.headerGutter, flexDirection: 'row', gap: 6 },
});
