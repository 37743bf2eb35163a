import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { SystemEvents } from '@/types/device/system';

export function createSystemEvents(apiUrl: string): SystemEvents {
  // By default NetInfo polls a third party's address.
  configureNetInfo({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });

  return {
    subscribeToConnectivity(listener) {
      let wasConnected = true;
      // NetInfo also reports changes of signal strength and of network details.
      return addNetworkListener((state) => {
        const isConnected = state.isConnected !== false && state.isInternetReachable !== false;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },

    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
