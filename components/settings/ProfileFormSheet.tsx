import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '@/components/auth/AccountFields';
import { PhoneField } from '@/components/form/PhoneField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import type { Member } from '@/types/records';
import { profileSchema } from '@/utils/validation/account';

export function ProfileFormSheet({ member }: { member: Member }) {
  const { t } = useTranslation();
  return (
    <RecordFormSheet
      title={t('settings.profile.title')}
      subtitle={member.email}
      submitLabel={t('settings.profile.save')}
      table="members"
      record={member}
      schema={profileSchema}
      buildValues={(record) => ({
        display_name: record?.display_name ?? '',
        phone: record?.phone ?? '',
      })}
      saveValues={(writer, values, loadedRecord) =>
        writer.updateRecord('members', loadedRecord ?? member, {
          display_name: values.display_name,
          phone: values.phone || null,
        })
      }
      feedback={{ message: t('settings.profile.saved') }}
    >
      <DisplayNameField />
      <PhoneField name="phone" label={t('settings.profile.phone')} />
    </RecordFormSheet>
  );
}
