import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/auth/BrandMark';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { HeaderSurface } from '@/components/header/HeaderSurface';
import { SIZES } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomLayout } from '@/hooks/useBottomLayout';

interface LockScreenProps {
  /** False shows only the brand mark. */
  isLocked: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isLocked, onUnlock }: LockScreenProps) {
  const { t } = useTranslation();
  const { bottomInset } = useBottomLayout();

  // Neither the back button nor the keyboard may act on the covered screen.
  useBackButton(BackHandler.exitApp, isLocked);
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <HeaderSurface style={[StyleSheet.absoluteFill, { paddingBottom: bottomInset + SIZES.gutter }]}>
      <View style={styles.content}>
        <BrandMark size={150} />
        {isLocked && (
          <>
            <Text role="heading" variant="title" color="headerText" style={styles.centered}>
              {t('appLock.lockedTitle')}
            </Text>
            <Text color="headerSecondaryText" style={styles.centered}>
              {t('appLock.lockedMessage')}
            </Text>
          </>
        )}
      </View>
      {isLocked && <Button label={t('appLock.unlock')} icon="lock-open" onPress={onUnlock} />}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  centered: { textAlign: 'center' },
});
