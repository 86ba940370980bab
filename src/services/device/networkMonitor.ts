import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from './types';

export const networkMonitor: NetworkMonitor = {
  async isOnline() {
    const state = await getNetworkStateAsync();
    return state.isConnected !== false;
  },
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
