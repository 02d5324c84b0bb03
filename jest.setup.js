/* eslint-env jest */
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

// The preset reports version 1000.0, for which React Navigation uses a deprecated API.
const { major, minor } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor });
