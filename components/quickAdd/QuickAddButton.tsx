import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { FIXED_COLORS, SHADOWS, SIZES } from '@/constants/theme';
import { openSheet } from '@/hooks/sheetStore';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import { useToastAnchor } from '@/hooks/useToastAnchor';
import type { FormPrefill } from '@/types/quickAdd';

import { QuickAddSheet } from './QuickAddSheet';

interface QuickAddButtonProps {
  prefill?: FormPrefill;
  /** False on a screen with neither the tab bar nor a footer. */
  isAboveBar?: boolean;
}

/** The floating "+" button. Place it last in a `Screen`. */
export function QuickAddButton({ prefill, isAboveBar = true }: QuickAddButtonProps) {
  const { t } = useTranslation();
  const { bottomInset, aboveBarOffset } = useBottomLayout();
  const bottomOffset = isAboveBar ? aboveBarOffset : bottomInset + SIZES.cardGap;
  useToastAnchor({ type: 'addButton', bottomOffset });

  return (
    <Touchable
      aria-label={t('quickAdd.open')}
      onPress={() => openSheet(<QuickAddSheet prefill={prefill} />)}
      style={[styles.button, { bottom: bottomOffset }]}
    >
      <Icon name="add" size={30} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 18,
    width: SIZES.addButton,
    height: SIZES.addButton,
    borderRadius: SIZES.addButton / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.accent,
    boxShadow: SHADOWS.addButton,
  },
});
