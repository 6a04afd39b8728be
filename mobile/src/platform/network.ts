import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetInfoNetwork(apiUrl: string): Network {
  // By default NetInfo polls a Google host on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    // Reachability can lag by seconds, so only a missing connection counts as offline.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
