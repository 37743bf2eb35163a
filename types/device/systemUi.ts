import type { HostInstance } from 'react-native';

import type { Appearance } from '@/constants/preferences';

export interface SystemUi {
  /** Applies `appearance` to what the system draws: pickers, share sheets and the navigation bar. */
  setAppearance: (appearance: Appearance) => void;
  moveScreenReaderFocus: (element: HostInstance | null) => void;
  announceMessage: (message: string) => void;
}
