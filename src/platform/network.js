import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// `isConnected` is undefined while the state is unknown. Requests are then attempted.
const isOnline = (networkState) => networkState.isConnected !== false;

export const network = {
  checkIsOnline: () => getNetworkStateAsync().then(isOnline, () => true),

  /** Calls `listener(isOnline)` on each change. Returns a function that unsubscribes. */
  addListener(listener) {
    const subscription = addNetworkStateListener((networkState) => listener(isOnline(networkState)));
    return () => subscription.remove();
  },
};
