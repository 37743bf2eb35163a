import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { ActionRow, type HeaderAction } from '@/components/detail/ActionRow';
import { useToday } from '@/hooks/useClock';
import { copyText, useContactActions } from '@/hooks/useContactActions';
import { formatAppointmentTimes, formatAppointmentTitle } from '@/utils/appointments';
import { formatPostalAddress } from '@/utils/labels';

import { openFollowUpSheet } from './appointmentSheets';
import { choosePhone, hasAnyPhone } from './choosePhone';
import type { LinkedAppointment } from './types';

function useHeaderActions({ appointment, links }: LinkedAppointment): HeaderAction[] {
  const { t } = useTranslation();
  const { startCall, composeText } = useContactActions();
  const { property } = links;
  // The owner is never a fallback for an attendee without a number: that would call the wrong person.
  const people = appointment.person_ids.length > 0 ? links.attendees : links.contacts;

  return [
    {
      label: t('common.call'),
      icon: 'call',
      hue: 'green',
      isDisabled: !hasAnyPhone(people),
      onPress: () =>
        choosePhone({
          title: t('common.call'),
          icon: 'call',
          people,
          onSelect: (phone, { id }) => startCall(phone, { personId: id, propertyId: property?.id }),
        }),
    },
    {
      label: t('common.text'),
      icon: 'chatbubble',
      hue: 'amber',
      isDisabled: !hasAnyPhone(people),
      onPress: () =>
        choosePhone({
          title: t('common.text'),
          icon: 'chatbubble',
          people,
          onSelect: (phone) => composeText(phone),
        }),
    },
    {
      label: t('appointments.detail.copyAddress'),
      icon: 'copy',
      hue: 'blue',
      isDisabled: !property,
      onPress: () =>
        property && copyText(formatPostalAddress(property), t('appointments.detail.addressCopied')),
    },
    {
      label: t('appointments.detail.followUp'),
      icon: 'checkbox',
      hue: 'violet',
      isDisabled: appointment.deleted,
      onPress: () => openFollowUpSheet({ appointment, links }),
    },
  ];
}

export function AppointmentHeader({ appointment, links }: LinkedAppointment) {
  const { t } = useTranslation();
  const today = useToday();
  const actions = useHeaderActions({ appointment, links });

  return (
    <>
      <View style={styles.summary}>
        <Text variant="title" color="headerText" isCompact>
          {formatAppointmentTitle(
            appointment.type,
            links.property,
            links.attendees[0],
            appointment.notes,
          )}
        </Text>
        <View style={styles.row}>
          <View style={styles.times}>
            <Icon name="time-outline" hue="blue" size={18} isOnDark />
            <Text color="headerText" isCompact style={styles.text}>
              {formatAppointmentTimes(appointment, today)}
            </Text>
          </View>
          <Badge label={t(`records.appointmentStatus.${appointment.status}`)} />
        </View>
      </View>
      <ActionRow actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 5 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  times: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
