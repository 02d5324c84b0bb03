import NetInfo from '@react-native-community/netinfo';

function subscribe(listener) {
  let wasOnline;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until known. Unknown counts as online, so that a request is attempted.
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  });
}

/** Online means that the server at `apiUrl` answers, which a store's captive Wi-Fi prevents. */
export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  return { subscribe };
}
