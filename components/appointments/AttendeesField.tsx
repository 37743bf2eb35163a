import union from 'lodash/union';
import without from 'lodash/without';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { Touchable } from '@/components/common/Touchable';
import { Field, FieldBox } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { useFormField } from '@/components/form/useFormField';
import { PersonPickerSheet } from '@/components/people/PersonPickerSheet';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { openSheet } from '@/hooks/sheetStore';
import { useAppointmentLinksQuery } from '@/hooks/useAppointments';
import type { AppointmentType, PersonRole, PropertyKind } from '@/types/records';
import { formatPersonName } from '@/utils/labels';

import { useAppointmentForm } from './useAppointmentForm';
import { useDefaultAttendee } from './useDefaultAttendee';

/** The role that a person created from this field starts with. */
const DEFAULT_ROLES: Record<PropertyKind, Partial<Record<AppointmentType, PersonRole>>> = {
  sale: { viewing: 'applicant', valuation: 'vendor' },
  let: { viewing: 'applicant', valuation: 'landlord', inspection: 'tenant' },
};

function AttendeeChip({ name, onRemove }: { name: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const { hues } = useTheme();
  return (
    <Touchable aria-label={t('common.remove', { name })} onPress={onRemove} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: hues.blue.tint }]}>
        <Text variant="label" hue="blue" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="close" hue="blue" size={15} isInline />
      </View>
    </Touchable>
  );
}

export function AttendeesField({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const { values } = useAppointmentForm();
  const { value: personIds, setValue, error } = useFormField<string[]>('person_ids');
  const links = useAppointmentLinksQuery(values).data;
  const label = t('appointments.form.people');
  useDefaultAttendee(links, isNew);

  function openPicker(): void {
    openSheet(
      <PersonPickerSheet
        title={t('appointments.form.addPerson')}
        defaultRole={DEFAULT_ROLES[links?.property?.kind ?? 'sale'][values.type]}
        onSelect={(personId) => setValue(union(personIds, [personId]))}
      />,
    );
  }

  if (personIds.length === 0) {
    return <SelectField label={label} valueText={null} onPress={openPicker} />;
  }
  return (
    <Field label={label} error={error}>
      <FieldBox hasError={Boolean(error)}>
        <View style={styles.chips}>
          {links?.attendees.map((person) => (
            <AttendeeChip
              key={person.id}
              name={formatPersonName(person)}
              onRemove={() => setValue(without(personIds, person.id))}
            />
          ))}
        </View>
        <TextLink
          label={t('common.add')}
          aria-label={t('appointments.form.addPerson')}
          onPress={openPicker}
          style={styles.addLink}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, paddingLeft: 9, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: 6,
    justifyContent: 'center',
  },
  chip: {
    paddingLeft: 10,
    paddingRight: 7,
    paddingVertical: 7,
    borderRadius: RADII.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  name: { flexShrink: 1 },
  addLink: { paddingHorizontal: 13 },
});
