import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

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
  // A suspended app runs no probe, and iOS does not report the changes that it missed.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });
  return { subscribe };
}
