type NetworkListener = (state: {
  isConnected: boolean;
  isInternetReachable: boolean;
}) => void;

const listeners = new Set<NetworkListener>();
let state = { isConnected: true, isInternetReachable: true };

export function addNetworkListener(listener: NetworkListener): () => void {
  listeners.add(listener);
  listener(state);
  return () => listeners.delete(listener);
}

/** Sets what NetInfo reports. It does not affect whether requests arrive. */
export function reportNetworkState(isOnline: boolean): void {
  state = { isConnected: isOnline, isInternetReachable: isOnline };
  listeners.forEach(listener => listener(state));
}
