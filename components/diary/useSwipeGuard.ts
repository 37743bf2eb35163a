import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export const IsSwipingContext = createContext<SharedValue<boolean> | null>(null);

/**
 * Wraps `onPress` to ignore the release of the enclosing `SwipePager`'s drag. The pressed control
 * moves with the pointer, so it is still under the pointer at release.
 */
export function useSwipeGuard<Args extends unknown[]>(
  onPress: (...args: Args) => void,
): (...args: Args) => void {
  const isSwiping = useContext(IsSwipingContext);
  return (...args) => {
    if (!isSwiping?.get()) {
      onPress(...args);
    }
  };
}
