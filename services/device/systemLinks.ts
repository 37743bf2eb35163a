import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { SystemLinks } from '@/types/device/system';

export const systemLinks: SystemLinks = {
  async openUrl(url) {
    try {
      await openURL(url);
      return true;
    } catch (error) {
      // iOS asks before it dials, and reports Cancel as a failure.
      if (Platform.OS === 'ios' && url.startsWith('tel:') && (await canOpenURL(url))) {
        return false;
      }
      throw error;
    }
  },
  openAppSettings: openSettings,
  async shareText(text) {
    await Share.share({ message: text });
  },
};
