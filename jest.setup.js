/* eslint-env jest */
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { act } from 'react';
import { Platform, ReactNativeVersion } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

// The preset reports version 1000.0, for which React Navigation uses a deprecated API.
const { major, minor } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

// With this flag, Animated ends each animation at once, instead of from a timer outside act().
Platform.constants.isDisableAnimations = true;

// The navigators start and end their transitions in timers, which the preset's animation frames
// are too. Testing Library turns the act environment off while a `waitFor` or `findBy` call waits.
const startTimer = global.setTimeout;
global.setTimeout = (callback, delayMs, ...args) => {
  const runCallback = () => {
    callback(...args);
  };
  return startTimer(
    () => (global.IS_REACT_ACT_ENVIRONMENT ? act(runCallback) : runCallback()),
    delayMs,
  );
};
