import { useTranslation } from 'react-i18next';

import { AppointmentFormSheet } from '@/components/appointments/AppointmentFormSheet';
import { ActionRow, type HeaderAction } from '@/components/detail/ActionRow';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { openSheet } from '@/hooks/sheetStore';
import { useContactActions } from '@/hooks/useContactActions';
import { useOwnedPropertiesQuery } from '@/hooks/usePeople';
import type { FormPrefill } from '@/types/quickAdd';
import type { Person } from '@/types/records';
import { formatPersonName } from '@/utils/labels';
import { getBookingDefaults } from '@/utils/personLinks';

interface ContactAction extends Pick<HeaderAction, 'label' | 'icon' | 'hue'> {
  /** The title of the menu that opens when there are several `recipients`. */
  menuTitle: string;
  recipients: string[];
  onSelect: (recipient: string) => void;
}

function buildContactAction({
  menuTitle,
  recipients,
  onSelect,
  ...action
}: ContactAction): HeaderAction {
  const items = recipients.map((recipient) => ({
    label: recipient,
    icon: action.icon,
    onPress: () => onSelect(recipient),
  }));
  return {
    ...action,
    isDisabled: items.length === 0,
    onPress:
      items.length === 1
        ? items[0].onPress
        : () => openSheet(<MenuSheet title={menuTitle} items={items} />),
  };
}

export function PersonActions({ person, prefill }: { person: Person; prefill: FormPrefill }) {
  const { t } = useTranslation();
  const { startCall, composeText, composeEmail } = useContactActions();
  const ownedProperties = useOwnedPropertiesQuery(person.id).data;
  const name = formatPersonName(person);

  const contactActions: ContactAction[] = [
    {
      label: t('common.call'),
      icon: 'call',
      hue: 'green',
      menuTitle: t('common.callName', { name }),
      recipients: person.phones,
      onSelect: (phone) => startCall(phone, { personId: person.id }),
    },
    {
      label: t('common.text'),
      icon: 'chatbubble',
      hue: 'amber',
      menuTitle: t('people.detail.textName', { name }),
      recipients: person.phones,
      onSelect: composeText,
    },
    {
      label: t('common.email'),
      icon: 'mail',
      hue: 'blue',
      menuTitle: t('people.detail.emailName', { name }),
      recipients: person.emails,
      onSelect: composeEmail,
    },
  ];
  const bookingDefaults = ownedProperties && getBookingDefaults(person.roles, ownedProperties);
  const bookAction: HeaderAction = {
    label: t('people.detail.book'),
    icon: 'calendar',
    hue: 'violet',
    isDisabled: person.deleted,
    onPress: () => openSheet(<AppointmentFormSheet prefill={{ ...prefill, ...bookingDefaults }} />),
  };

  return <ActionRow actions={[...contactActions.map(buildContactAction), bookAction]} />;
}
