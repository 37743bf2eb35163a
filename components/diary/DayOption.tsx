import { useTranslation } from 'react-i18next';

import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { playSelectionHaptic } from '@/services/device/haptics';
import { formatDate } from '@/utils/dates';

import { useSwipeGuard } from './useSwipeGuard';

interface DayOptionProps extends Pick<TouchableProps, 'style' | 'children'> {
  day: Date;
  appointmentCount: number;
  isSelected: boolean;
  onSelect: (day: Date) => void;
}

/** One selectable day of the day strip or the week overview. */
export function DayOption({
  day,
  appointmentCount,
  isSelected,
  onSelect,
  ...touchableProps
}: DayOptionProps) {
  const { t } = useTranslation();
  const countLabel = t('diary.appointmentCount', { count: appointmentCount });

  const handlePress = useSwipeGuard(() => {
    playSelectionHaptic();
    onSelect(day);
  });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(day, 'dddd D MMMM')}, ${countLabel}`}
      onPress={handlePress}
      {...touchableProps}
    />
  );
}
