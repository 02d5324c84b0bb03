import { DatePicker } from './DatePicker';
import { createHaptics } from './haptics';
import { createKeyValueStorage } from './keyValueStorage';
import { createLinks } from './links';
import { createLocation } from './location';
import { createNetwork } from './network';
import { OptionPicker } from './OptionPicker';
import { createPermissions } from './permissions';
import { StoreMap } from './StoreMap';

const DEVICE_DETAILS = {
  model: 'Simulated phone',
  systemName: 'Preview',
  systemVersion: '1',
  appVersion: '1.1.0',
  buildNumber: '2',
};

/** Returns the stand-ins that are identical in the browser and in Jest. */
export function createCommonServices(state) {
  return {
    keyValueStorage: createKeyValueStorage(state),
    location: createLocation(state),
    permissions: createPermissions(state),
    network: createNetwork(state),
    links: createLinks(state),
    haptics: createHaptics(),
    deviceInfo: { getDetails: () => DEVICE_DETAILS },
    map: { isAvailable: true, StoreMap },
    pickers: { DatePicker, OptionPicker },
  };
}
