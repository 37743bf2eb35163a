import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { getRecordPath } from '@/utils/routes';

import type { AppointmentPresentation } from './useAppointmentPresentation';
import { useSwipeGuard } from './useSwipeGuard';

interface AppointmentSurfaceProps extends Pick<TouchableProps, 'style' | 'children'> {
  appointmentId: string;
  presentation: AppointmentPresentation;
  /** Called before Appointment Detail opens. */
  onOpen?: () => void;
}

/** The coloured box that opens an appointment. A cancelled one is only a dashed outline. */
export function AppointmentSurface({
  appointmentId,
  presentation: { hue, isCancelled, accessibleLabel },
  onOpen,
  style,
  children,
}: AppointmentSurfaceProps) {
  const { colors, hues } = useTheme();
  const statusStyle = isCancelled
    ? [styles.cancelled, { backgroundColor: colors.card, borderColor: colors.strongBorder }]
    : [styles.active, { backgroundColor: hues[hue].tint, borderColor: hues[hue].text }];

  const openAppointment = useSwipeGuard(() => {
    onOpen?.();
    router.navigate(getRecordPath({ type: 'appointment', id: appointmentId }));
  });

  return (
    <Touchable
      aria-label={accessibleLabel}
      feedback="fade"
      onPress={openAppointment}
      style={[styles.surface, statusStyle, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, borderRadius: RADII.chip, overflow: 'hidden' },
  active: { borderLeftWidth: 3 },
  cancelled: { borderWidth: 1, borderStyle: 'dashed' },
});
