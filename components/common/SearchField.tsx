import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import { type ColorName, COMPACT_FONT_SCALE, RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { Search } from '@/hooks/useSearch';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const SEARCH_DEBOUNCE_MS = 250;

const SURFACES = {
  header: {
    fill: 'headerControl',
    border: 'headerControlBorder',
    text: 'headerText',
    hint: 'headerSecondaryText',
  },
  sheet: { fill: 'input', border: 'border', text: 'text', hint: 'secondaryText' },
} satisfies Record<string, Record<string, ColorName>>;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  search: Search;
  surface?: keyof typeof SURFACES;
  autoFocus?: boolean;
}

export function SearchField({ label, search, surface = 'header', autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, border, text: textColor, hint } = SURFACES[surface];
  const { setText, clearText, clearCount } = search;

  const [draft, setDraft] = useState({ text: search.text, clearCount });
  const typedText = draft.clearCount === clearCount ? draft.text : '';
  const publishText = useMemo(() => debounce(setText, SEARCH_DEBOUNCE_MS), [setText]);
  useEffect(() => publishText.cancel, [publishText, clearCount]);

  function handleChangeText(text: string): void {
    setDraft({ text, clearCount });
    publishText(text);
  }

  return (
    <View style={[styles.field, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      <Icon name="search-outline" size={18} color={hint} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[hint]}
        value={typedText}
        onChangeText={handleChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ color: colors[textColor] }}
      />
      {typedText !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon="close-circle"
          color={hint}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SIZES.touchTarget + 2,
    paddingLeft: 13,
    borderRadius: RADII.input,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
  },
});
