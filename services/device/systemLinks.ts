import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';

import type { SystemLinks } from '@/types/device/system';

export const systemLinks: SystemLinks = {
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: openSettings,
  async shareText(text) {
    await Share.share({ message: text });
  },
};
