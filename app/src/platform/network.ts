import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './address';

// NetInfo would otherwise probe an address of Google's.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: (response) => Promise.resolve(response.ok),
});

/** Reports the connection now and at each change. Returns a function that stops it. */
export function watchConnection(report: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => report(state.isConnected !== false));
}
