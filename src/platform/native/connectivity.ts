import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createConnectivity(serverUrl: string): Connectivity {
  // The default probe goes to a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: reply => Promise.resolve(reply.status === 200),
    useNativeReachability: false,
  });
  const listeners = new Set<() => void>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener());
    }
  });
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
