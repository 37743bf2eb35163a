import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/common/Card';
import type { Option } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useCloseSheet } from '@/hooks/sheetStore';

import { Sheet } from './Sheet';

export interface SheetOption<Value> extends Option<Value> {
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: SheetOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

/** Picks one of a short list of values. */
export function OptionSheet<Value>({
  title,
  subtitle,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>) {
  const closeSheet = useCloseSheet();

  function selectOption(option: SheetOption<Value>): void {
    closeSheet();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      <View role="radiogroup" aria-label={title}>
        <RowCard>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              trailing={
                option.value === value ? (
                  <Icon name="checkmark-circle" size={22} color="accentText" />
                ) : null
              }
              onPress={() => selectOption(option)}
            />
          ))}
        </RowCard>
      </View>
    </Sheet>
  );
}
