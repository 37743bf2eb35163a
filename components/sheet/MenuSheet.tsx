import type { Action } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import type { Hue } from '@/constants/theme';
import { useCloseSheet } from '@/hooks/sheetStore';
import type { IconName } from '@/types/icons';

import { Sheet } from './Sheet';

export interface MenuItem extends Action {
  icon: IconName;
  hue?: Hue;
  description?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

export function MenuSheet({ title, subtitle, items }: MenuSheetProps) {
  const closeSheet = useCloseSheet();

  function selectItem(item: MenuItem): void {
    closeSheet();
    item.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      <RowCard>
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={item.label}
            titleHue={item.isDestructive ? 'red' : undefined}
            subtitle={item.description}
            leading={
              <IconTile
                icon={item.icon}
                hue={item.isDestructive ? 'red' : (item.hue ?? 'blue')}
                size={36}
              />
            }
            trailing={null}
            onPress={() => selectItem(item)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
