/* global __BUILD_SETTINGS__ -- inlined by scripts/buildSettings.js */
import { Platform } from 'react-native';
import { CameraView } from './CameraView';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { getDevelopmentApiUrl } from './developmentApiUrl';
import { deviceInfo } from './deviceInfo';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { keyValueStorage } from './keyValueStorage';
import { links } from './links';
import { location } from './location';
import { createNetwork } from './network';
import { OptionPicker } from './OptionPicker';
import { permissions } from './permissions';
import { share } from './share';
import { StoreMap } from './StoreMap';

/** Returns the `services` prop of App, backed by the phone's native modules. */
export function createNativeServices() {
  const buildSettings = __BUILD_SETTINGS__;
  const apiUrl = buildSettings.apiUrl ?? getDevelopmentApiUrl();

  return {
    apiUrl,
    transport: {
      httpAdapter: 'xhr',
      createWebSocket: url => new WebSocket(url),
    },
    openDatabase,
    keyValueStorage,
    location,
    permissions,
    camera: { CameraView },
    files,
    documentPicker,
    share,
    network: createNetwork(apiUrl),
    links,
    haptics,
    deviceInfo,
    clock: { now: () => new Date() },
    map: {
      // iOS uses Apple Maps. On Android, Google Maps crashes on mount without a key.
      isAvailable: Platform.OS === 'ios' || buildSettings.hasGoogleMapsKey,
      StoreMap,
    },
    pickers: { DatePicker, OptionPicker },
  };
}
