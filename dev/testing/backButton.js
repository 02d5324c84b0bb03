/* eslint-env jest */
import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Switches the test to Android, and returns a function that presses its back button. */
export function installBackButton() {
  let handlers = [];
  Platform.OS = 'android';
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers = [handler, ...handlers];
      return {
        remove() {
          handlers = handlers.filter(each => each !== handler);
        },
      };
    });
  return () => act(() => handlers.some(handler => handler()));
}
