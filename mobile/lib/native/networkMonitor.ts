import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { combineSubscriptions, subscribeToForeground } from '../lifecycle';
import type { NetworkMonitor } from '../services/device';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let hasEventSinceQuery = false;

    function queryNetworkState(): void {
      hasEventSinceQuery = false;
      getNetworkStateAsync().then(({ isConnected }) => {
        if (!hasEventSinceQuery) listener(isConnected ?? true);
      }, console.warn);
    }

    const subscription = addNetworkStateListener(({ isConnected }) => {
      hasEventSinceQuery = true;
      listener(isConnected ?? true);
    });
    // Android sends no first event to a new listener.
    queryNetworkState();
    return combineSubscriptions(
      // Android reports "not connected" while it blocks a background app's network access, and
      // expo-network sends no event when the block ends.
      subscribeToForeground(queryNetworkState),
      () => subscription.remove(),
    );
  },
};
