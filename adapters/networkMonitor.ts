import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/lib/device/Device';

/** Online means that the server answers: a site's Wi-Fi often connects without reaching anything. */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // `configure` removes existing listeners, so it runs before the first subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A captive portal redirects to its own page, which also has status 200.
    reachabilityTest: async (response) => response.status === 200 && !response.redirected,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isInternetReachable: isOnline }) => {
        // The value is null or undefined until the first probe on a network has finished.
        if (typeof isOnline !== 'boolean' || isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
