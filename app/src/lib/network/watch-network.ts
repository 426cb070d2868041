import NetInfo from '@react-native-community/netinfo';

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
  return NetInfo.addEventListener(({ type, details, isConnected, isInternetReachable }) => {
    report(isConnected !== false, isInternetReachable === true);
    const address = details && 'ipAddress' in details ? details.ipAddress : '';
    networkIdentity.set(`${isConnected} ${type} ${address}`);
  });
}
