import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import type { Appearance } from '@/constants/preferences';
import type { Emblem } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import { usePreference } from '@/hooks/usePreference';

import { SETTINGS_ICON_SIZE, SettingsRow } from './SettingsRow';

const APPEARANCES: (Emblem & { value: Appearance })[] = [
  { value: 'system', icon: 'phone-portrait', hue: 'slate' },
  { value: 'light', icon: 'sunny', hue: 'amber' },
  { value: 'dark', icon: 'moon', hue: 'indigo' },
];

export function AppearanceRow() {
  const { t } = useTranslation();
  const [appearance, setAppearance] = usePreference('appearance');
  const title = t('settings.appearance.title');
  const options = APPEARANCES.map(({ value, ...emblem }) => ({
    value,
    label: t(`settings.appearance.${value}`),
    leading: <IconTile {...emblem} size={SETTINGS_ICON_SIZE} />,
  }));

  return (
    <SettingsRow
      icon="contrast"
      hue="indigo"
      title={title}
      subtitle={t(`settings.appearance.${appearance}`)}
      onPress={() =>
        openSheet(
          <OptionSheet
            title={title}
            options={options}
            value={appearance}
            onSelect={setAppearance}
          />,
        )
      }
    />
  );
}
