import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { location } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const TIMEOUT_MS = 15000;
const createError = code => ({ code, PERMISSION_DENIED: 1 });
const createFix = (accuracy, ageMs = 0) => ({
  coords: { latitude: 19.4, longitude: -99.1, accuracy },
  timestamp: Date.now() - ageMs,
  mocked: false,
});
const requestPosition = (timeoutMs = TIMEOUT_MS) =>
  location.getCurrentPosition({ timeoutMs });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('on Android', () => {
  function getProvider(enableHighAccuracy) {
    const [sendFix, sendError, options] =
      Geolocation.getCurrentPosition.mock.calls.find(
        call => call[2].enableHighAccuracy === enableHighAccuracy,
      );
    return { sendFix, sendError, options };
  }

  beforeEach(() => {
    Platform.OS = 'android';
  });

  test('an accurate fix resolves the request before the timeout', async () => {
    const position = requestPosition();

    getProvider(true).sendFix({ ...createFix(8), mocked: true });

    expect(await position).toEqual({
      lat: 19.4,
      lng: -99.1,
      accuracyM: 8,
      isMocked: true,
    });
  });

  test('a coarse fix is the fallback at the timeout', async () => {
    const position = requestPosition();

    getProvider(false).sendFix(createFix(900));
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(await position).toMatchObject({ accuracyM: 900 });
  });

  test('a later GPS fix replaces a coarse fix', async () => {
    const position = requestPosition();

    getProvider(false).sendFix(createFix(900));
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
    getProvider(true).sendFix(createFix(80));

    expect(await position).toMatchObject({ accuracyM: 80 });
  });

  test('the result is null when neither provider answers by the timeout', async () => {
    const position = requestPosition();

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(await position).toBeNull();
  });

  test('the result is null at once when location is switched off', async () => {
    const position = requestPosition();

    getProvider(true).sendError(createError(2));
    getProvider(false).sendError(createError(2));

    expect(await position).toBeNull();
  });

  test('a phone clock that is an hour fast does not discard a live fix', async () => {
    const position = requestPosition();

    getProvider(true).sendFix(createFix(8, 3600000));

    expect(await position).toMatchObject({ accuracyM: 8 });
  });

  test('fault 14: maximumAge excludes a cached fix, even on a phone whose clock is an hour slow', () => {
    requestPosition();

    expect(getProvider(true).options.maximumAge).toBeLessThan(-3600000);
    expect(getProvider(false).options.maximumAge).toBeLessThan(-3600000);
  });
});

describe('on iOS', () => {
  const sendFix = fix => Geolocation.watchPosition.mock.lastCall[0](fix);
  const sendError = error => Geolocation.watchPosition.mock.lastCall[1](error);

  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test.each([
    ['a cached fix', () => sendFix(createFix(5, 60000))],
    ['an invalid fix', () => sendFix(createFix(-1))],
    ['a transient error', () => sendError(createError(2))],
  ])('the request continues after %s', async (_name, sendEvent) => {
    const position = requestPosition();

    sendEvent();
    sendFix(createFix(30));

    expect(await position).toMatchObject({ accuracyM: 30 });
  });

  test('fault 14: a cached fix that is 20 minutes old is not used, even without another', async () => {
    const position = requestPosition();

    sendFix(createFix(5, 20 * 60000));
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(await position).toBeNull();
  });

  test('the most accurate coarse fix is the fallback at the timeout', async () => {
    const position = requestPosition();

    [1400, 200, 600].forEach(accuracy => sendFix(createFix(accuracy)));
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(await position).toMatchObject({ accuracyM: 200 });
  });

  test('the result is null at once when access is denied', async () => {
    const position = requestPosition();

    sendError(createError(1));

    expect(await position).toBeNull();
  });

  test('overlapping requests share one watch, which ends with the last', async () => {
    const shortRequest = requestPosition(1000);
    const longRequest = requestPosition();

    await jest.advanceTimersByTimeAsync(1000);
    expect(await shortRequest).toBeNull();
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
    sendFix(createFix(30));

    expect(await longRequest).toMatchObject({ accuracyM: 30 });
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
    expect(Geolocation.clearWatch.mock.calls).toEqual([[1000]]);
  });
});
