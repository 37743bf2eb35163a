import type { ComponentProps } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import type { Emblem } from '@/constants/records';

export const SETTINGS_ICON_SIZE = 36;

export function SettingsRow({ icon, hue, ...rowProps }: Emblem & ComponentProps<typeof ListRow>) {
  return (
    <ListRow leading={<IconTile icon={icon} hue={hue} size={SETTINGS_ICON_SIZE} />} {...rowProps} />
  );
}
