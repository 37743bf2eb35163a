import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { SwitchRow } from '@/components/common/SwitchRow';
import { SETTINGS_ICON_SIZE } from '@/components/settings/SettingsRow';
import { useDependencies } from '@/context/DependenciesContext';
import { showErrorToast, showToast } from '@/hooks/toast';
import { usePreference } from '@/hooks/usePreference';

export function AppLockRow() {
  const { t } = useTranslation();
  const { appLockDevice } = useDependencies();
  const [isEnabled, setIsEnabled] = usePreference('isAppLockEnabled');

  async function changeAppLock(shouldEnable: boolean): Promise<void> {
    const result = await appLockDevice.authenticateUser(
      shouldEnable ? t('appLock.enablePrompt') : t('appLock.disablePrompt'),
    );
    if (result === 'no_passcode' && shouldEnable) {
      showToast({ tone: 'warning', message: t('appLock.passcodeRequired') });
    } else if (result !== 'failed') {
      setIsEnabled(shouldEnable);
    }
  }

  return (
    <SwitchRow
      title={t('appLock.title')}
      subtitle={Platform.OS === 'ios' ? t('appLock.hintIos') : t('appLock.hintAndroid')}
      leading={<IconTile icon="lock-closed" hue="teal" size={SETTINGS_ICON_SIZE} />}
      value={isEnabled}
      onChange={(shouldEnable) => changeAppLock(shouldEnable).catch(showErrorToast)}
    />
  );
}
