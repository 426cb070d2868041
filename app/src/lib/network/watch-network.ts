import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { serverUrl } from '../api/build-settings';
import { networkIdentity } from './identity';

/** Reports whether the phone has a network, and again whenever the server comes into reach. */
export function watchNetwork(report: (online: boolean, serverInReach: boolean) => void) {
  NetInfo.configure({
    // The default probe would call Google.
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 30_000,
    reachabilityLongTimeout: 5 * 60_000,
    useNativeReachability: false,
  });
  const stop = NetInfo.addEventListener(({ type, details, isConnected, isInternetReachable }) => {
    report(isConnected !== false, isInternetReachable === true);
    const address = details && 'ipAddress' in details ? details.ipAddress : '';
    networkIdentity.set(`${isConnected} ${type} ${address}`);
  });
  // iOS does not report a switch from one Wi-Fi to another that happened in the background.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stop();
    returns.remove();
  };
}
