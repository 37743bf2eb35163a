import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SIZES } from '@/constants/theme';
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
    <Touchable
      feedback="fade"
      accessibilityHint={t(`people.detail.${kind}Hint`)}
      accessibilityActions={[{ name: 'copy', label: t('common.copy') }]}
      onAccessibilityAction={copyValue}
      onPress={onPress ?? copyValue}
      onLongPress={copyValue}
      style={styles.row}
    >
      <Icon name={ICONS[kind]} size={19} />
      <Text
        variant={onPress ? 'bodyStrong' : 'body'}
        color={onPress ? 'accentText' : 'text'}
        style={styles.value}
      >
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  value: { flex: 1, minWidth: 0 },
});
