import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { INVITE_CODE_LENGTH } from '@/constants/limits';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** A null `code` leaves the tiles empty. */
export function InviteCodeTiles({ code }: { code: string | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const characters = [...(code ?? '')];

  return (
    <View
      accessible
      role="img"
      aria-hidden={code === null}
      // The spaces make a screen reader spell the code.
      aria-label={t('team.invite.codeLabel', { code: characters.join(' ') })}
      style={styles.row}
    >
      {times(INVITE_CODE_LENGTH, (index) => (
        <View key={index} style={[styles.tile, { backgroundColor: colors.accentTint }]}>
          <Text variant="title" color="accentText" isCompact>
            {characters[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    height: 56,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
