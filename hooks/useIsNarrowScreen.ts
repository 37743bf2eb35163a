import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 350;

/** True on a small phone, or when large text leaves as little room as one. */
export function useIsNarrowScreen(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().width / fontScale < MIN_REGULAR_WIDTH;
}
