import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const NATIVE_PERMISSIONS = {
  ios: {
    camera: [PERMISSIONS.IOS.CAMERA],
    location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  },
  android: {
    camera: [PERMISSIONS.ANDROID.CAMERA],
    // Android 12 and later require both in one request, and the user may grant only the second.
    location: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
  },
};

async function getStatus(queryPermissions, name) {
  const results = Object.values(
    await queryPermissions(NATIVE_PERMISSIONS[Platform.OS][name]),
  );
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}

/** 'denied' can be requested again. On Android only `request` reports 'blocked'. */
export const permissions = {
  check: name => getStatus(checkMultiple, name),
  request: name => getStatus(requestMultiple, name),
  openSettings: () => openSettings('application'),
};
