import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `isEnabled`. The latest handler to be enabled wins. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
