import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/SettingsRow';
import { Spinner } from '@/components/settings/Spinner';
import { useAgencySession } from '@/context/SessionContext';
import { requestConfirmation } from '@/hooks/dialogStore';
import { showErrorToast, showToast } from '@/hooks/toast';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { erasePerson } from '@/services/privacy.service';
import type { Person } from '@/types/records';
import { formatPersonName } from '@/utils/labels';

export function EraseRow({ person, isOffline }: { person: Person; isOffline: boolean }) {
  const { t } = useTranslation();
  const session = useAgencySession();
  const erasure = useExclusiveMutation({
    mutationFn: () => erasePerson(session, person.id),
    onSuccess: () => showToast({ message: t('privacy.erase.done') }),
    onError: (error) => showErrorToast(error),
  });

  async function requestErasure(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('privacy.erase.confirmTitle', { name: formatPersonName(person) }),
      message: t('privacy.erase.confirmMessage'),
      confirmLabel: t('privacy.erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      erasure.runMutation();
    }
  }

  return (
    <SettingsRow
      icon="person-remove"
      hue="red"
      title={t('privacy.erase.title')}
      titleHue="red"
      subtitle={t(isOffline ? 'settings.signalRequired' : 'privacy.erase.hint')}
      aria-label={t('privacy.erase.title')}
      disabled={erasure.isPending}
      trailing={erasure.isPending ? <Spinner /> : null}
      onPress={requestErasure}
    />
  );
}
