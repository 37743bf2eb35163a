import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/common/Text';
import { IconRow } from '@/components/detail/IconRow';
import { copyText } from '@/hooks/useContactActions';

const ICONS = {
  phone: 'call-outline',
  email: 'mail-outline',
  address: 'location-outline',
} as const;

interface ContactRowProps {
  kind: keyof typeof ICONS;
  value: string;
  /** Defaults to copying, which a long press always does. */
  onPress?: () => void;
}

export function ContactRow({ kind, value, onPress }: ContactRowProps) {
  const { t } = useTranslation();

  function copyValue(): void {
    void copyText(value, t(`people.detail.${kind}Copied`));
  }

  return (
    <IconRow
      icon={ICONS[kind]}
      accessibilityHint={t(`people.detail.${kind}Hint`)}
      accessibilityActions={[{ name: 'copy', label: t('common.copy') }]}
      onAccessibilityAction={copyValue}
      onPress={onPress ?? copyValue}
      onLongPress={copyValue}
    >
      <Text
        variant={onPress ? 'bodyStrong' : 'body'}
        color={onPress ? 'accentText' : 'text'}
        style={styles.value}
      >
        {value}
      </Text>
    </IconRow>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minWidth: 0 },
});
