import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../ports/networkMonitor';

function isPossiblyConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google server on iOS to test internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => isPossiblyConnected(await NetInfo.fetch()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(isPossiblyConnected(state))),
  };
}
