import type { ComponentProps } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import type { Emblem } from '@/constants/records';
import { useHasLargeText } from '@/hooks/useHasLargeText';

export const SETTINGS_ICON_SIZE = 36;

export function SettingsRow({ icon, hue, ...rowProps }: Emblem & ComponentProps<typeof ListRow>) {
  const tile = !useHasLargeText() && <IconTile icon={icon} hue={hue} size={SETTINGS_ICON_SIZE} />;
  return <ListRow leading={tile} {...rowProps} />;
}
