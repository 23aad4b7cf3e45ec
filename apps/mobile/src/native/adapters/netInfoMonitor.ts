import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../networkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // The default reachability test polls a Google URL, and the server may be on a private network.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, when a request is still worth trying.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
