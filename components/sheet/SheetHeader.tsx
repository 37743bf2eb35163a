import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text, type TextProps } from '@/components/common/Text';
import { useTheme } from '@/context/ThemeContext';

/** Keeps the title larger than a field's label at 200%. */
const MAX_TITLE_SCALE = 1.55;

export function SheetTitle(props: TextProps) {
  return (
    <Text role="heading" variant="sheetTitle" maxFontSizeMultiplier={MAX_TITLE_SCALE} {...props} />
  );
}

interface SheetHeaderProps {
  titleRef: TextProps['ref'];
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ titleRef, title, subtitle, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.handle, { backgroundColor: colors.strongBorder }]} />
      <View style={styles.row}>
        <View style={styles.titles}>
          <SheetTitle ref={titleRef} numberOfLines={2}>
            {title}
          </SheetTitle>
          {subtitle ? (
            <Text variant="secondary" isCompact numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton label={t('common.close')} icon="close" hue="slate" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: 8,
    borderRadius: 2,
    opacity: 0.45,
  },
  row: { marginTop: 2, marginRight: -2, flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1 },
});
