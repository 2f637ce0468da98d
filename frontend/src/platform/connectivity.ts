import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
  addListener(listener: (hasNetwork: boolean) => void): () => void;
}

export function createConnectivityAdapter(apiUrl: string): Connectivity {
  // NetInfo polls a Google URL unless it is given another.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  return {
    addListener: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
