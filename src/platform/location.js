import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

// A fix this accurate ends the request. Wi-Fi positioning reaches it indoors.
const SUFFICIENT_ACCURACY_M = 65;
const MAX_FIX_AGE_MS = 2000;

// The permissions service owns the prompt.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

/** Android has separate GPS and network providers, and GPS alone gets no fix indoors. */
function subscribeOnAndroid({ timeoutMs, onFix, onEnd }) {
  const requestFix = enableHighAccuracy =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(resolve, reject, {
        enableHighAccuracy,
        timeout: timeoutMs,
        // A GPS timestamp is satellite time, so on a phone with a slow clock a cached fix has a
        // negative age and passes `maximumAge: 0`.
        maximumAge: Number.MIN_SAFE_INTEGER,
      }),
    ).then(onFix);

  Promise.allSettled([requestFix(true), requestFix(false)]).then(onEnd);
  // The library cannot cancel these requests: each ends at its fix or timeout.
  return () => {};
}

// One watch serves all requests, because the library reuses the ids of overlapping watches.
const watchListeners = new Set();
let watchId;

/** Core Location merges all sources, but delivers its cached fix first, so this needs a watch. */
function subscribeOnIos({ onFix, onEnd }) {
  const minTimestamp = Date.now() - MAX_FIX_AGE_MS;
  const listener = {
    handleFix(fix) {
      // A negative accuracy marks invalid coordinates.
      if (fix.timestamp >= minTimestamp && fix.coords.accuracy >= 0) {
        onFix(fix);
      }
    },
    handleError(error) {
      // Other errors are transient: the watch continues after them.
      if (error.code === error.PERMISSION_DENIED) {
        onEnd();
      }
    },
  };

  if (watchListeners.size === 0) {
    watchId = Geolocation.watchPosition(
      fix => watchListeners.forEach(each => each.handleFix(fix)),
      error => watchListeners.forEach(each => each.handleError(error)),
      { enableHighAccuracy: true, distanceFilter: 0 },
    );
  }
  watchListeners.add(listener);

  return () => {
    watchListeners.delete(listener);
    if (watchListeners.size === 0) {
      Geolocation.clearWatch(watchId);
    }
  };
}

const toPosition = ({ coords, mocked }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  isMocked: mocked,
});

/**
 * Resolves with the first fresh fix within SUFFICIENT_ACCURACY_M. Without one by `timeoutMs`, it
 * resolves with the most accurate coarse fix, or null.
 */
function getCurrentPosition({ timeoutMs }) {
  const subscribe = Platform.OS === 'ios' ? subscribeOnIos : subscribeOnAndroid;

  return new Promise(resolve => {
    let bestFix = null;
    const timer = setTimeout(endRequest, timeoutMs);
    const unsubscribe = subscribe({
      timeoutMs,
      onFix: handleFix,
      onEnd: endRequest,
    });

    function handleFix(fix) {
      if (!bestFix || fix.coords.accuracy <= bestFix.coords.accuracy) {
        bestFix = fix;
      }
      if (bestFix.coords.accuracy <= SUFFICIENT_ACCURACY_M) {
        endRequest();
      }
    }

    function endRequest() {
      clearTimeout(timer);
      unsubscribe();
      resolve(bestFix && toPosition(bestFix));
    }
  });
}

export const location = { getCurrentPosition };
