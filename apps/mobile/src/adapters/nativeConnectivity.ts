import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../ports';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo polls a Google address on iOS and trusts the system's check on Android.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });

  return {
    addListener: (listener) =>
      // Both fields are null while a check is running.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        if (isConnected === false) listener(false);
        else if (isInternetReachable !== null) listener(isInternetReachable);
      }),
  };
}
