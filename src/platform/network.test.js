import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://aislemark.example.com';

test('reachability is a 200 from GET /health', async () => {
  createNetwork(API_URL);

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration).toMatchObject({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
  });
  expect(await configuration.reachabilityTest({ status: 200 })).toBe(true);
  expect(await configuration.reachabilityTest({ status: 503 })).toBe(false);
});

test('the listener receives the first state and then only changes', () => {
  const listener = jest.fn();
  createNetwork(API_URL).subscribe(listener);
  const [sendState] = NetInfo.addEventListener.mock.lastCall;

  sendState({ isConnected: true, isInternetReachable: null });
  sendState({ isConnected: true, isInternetReachable: true });
  sendState({ isConnected: true, isInternetReachable: false });
  sendState({ isConnected: false, isInternetReachable: null });
  sendState({ isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('a return to the foreground refreshes the state', () => {
  createNetwork(API_URL);
  const [, sendAppState] = AppState.addEventListener.mock.lastCall;

  sendAppState('background');
  sendAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
