import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { TextLink } from '@/components/common/TextLink';
import { useAgencySession } from '@/context/SessionContext';
import { requestConfirmation } from '@/hooks/dialogStore';
import { showErrorToast, showToast } from '@/hooks/toast';
import { useToday } from '@/hooks/useClock';
import { revokeDevice, type SignedInDevice } from '@/services/account.service';
import { formatDayAtTime, formatShortDate } from '@/utils/dates';

import { SettingsRow } from './SettingsRow';
import { Spinner } from './Spinner';

interface DeviceRowProps {
  device: SignedInDevice;
  /** Called after a sign-out request, whether or not it succeeded. */
  onSettled: () => Promise<unknown>;
}

export function DeviceRow({ device, onSettled }: DeviceRowProps) {
  const { t } = useTranslation();
  const { api } = useAgencySession();
  const today = useToday();
  const name = device.device_name ?? t('settings.devices.unnamed');
  const signInText = t('settings.devices.signedIn', {
    date: formatShortDate(device.created_at, today),
  });
  const revocation = useMutation({
    mutationFn: () => revokeDevice(api, device.id),
    onSuccess: () => showToast({ message: t('settings.devices.signedOut', { name }) }),
    onError: (error) => showErrorToast(error),
    onSettled,
  });

  async function requestRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.devices.confirmTitle', { name }),
      message: t('settings.devices.confirmMessage'),
      confirmLabel: t('settings.devices.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate();
    }
  }

  if (device.is_current) {
    return (
      <SettingsRow
        icon="phone-portrait"
        hue="green"
        title={name}
        subtitle={signInText}
        badge={<Badge label={t('settings.thisPhone')} hue="green" />}
      />
    );
  }
  const lastUseText = t('settings.devices.lastUsed', {
    time: formatDayAtTime(device.last_seen_at, today),
  });
  return (
    <SettingsRow
      icon="phone-portrait"
      hue="slate"
      title={name}
      subtitle={`${lastUseText}\n${signInText}`}
      control={
        revocation.isPending ? (
          <Spinner />
        ) : (
          <TextLink
            label={t('auth.signOut')}
            aria-label={t('settings.devices.signOutName', { name })}
            hue="red"
            isCompact
            onPress={requestRevocation}
          />
        )
      }
    />
  );
}
