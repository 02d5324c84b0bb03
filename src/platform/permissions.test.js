import { Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'blocked'],
])(
  'on Android, fine location %s with coarse location %s is %s',
  async (fineStatus, coarseStatus, expectedStatus) => {
    Platform.OS = 'android';
    requestMultiple.mockResolvedValue({
      [FINE]: fineStatus,
      [COARSE]: coarseStatus,
    });

    expect(await permissions.request('location')).toBe(expectedStatus);
    expect(requestMultiple).toHaveBeenLastCalledWith([FINE, COARSE]);
  },
);
