import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useMemberOptions } from '@/components/form/MemberField';
import { HeaderButton } from '@/components/header/HeaderButton';
import { OptionSheet, type SheetOption } from '@/components/sheet/OptionSheet';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { openSheet } from '@/hooks/sheetStore';
import { useMemberNames } from '@/hooks/useMembers';

interface ColleagueFilterButtonProps {
  colleagueId: string | null;
  onChange: (colleagueId: string | null) => void;
}

export function ColleagueFilterButton({ colleagueId, onChange }: ColleagueFilterButtonProps) {
  const { t } = useTranslation();
  const options: SheetOption<string | null>[] = [
    { value: null, label: t('diary.everyone'), leading: <IconTile icon="people" hue="slate" /> },
    ...useMemberOptions(),
  ];

  function openOptions(): void {
    openSheet(
      <OptionSheet
        title={t('diary.scope')}
        options={options}
        value={colleagueId}
        onSelect={onChange}
      />,
    );
  }

  return <HeaderButton label={t('diary.filterByColleague')} icon="filter" onPress={openOptions} />;
}

interface ColleagueFilterBarProps {
  colleagueId: string;
  onClear: () => void;
}

export function ColleagueFilterBar({ colleagueId, onClear }: ColleagueFilterBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = useMemberNames()(colleagueId);

  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Avatar id={colleagueId} name={name} size={28} />
      <Text variant="bodyStrong" isCompact numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <TextLink label={t('diary.showEveryone')} isCompact onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SIZES.headerGutter,
    borderBottomWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
  },
  name: { flex: 1 },
});
