import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(listener) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Returns the bottom safe-area inset, or 0 while the keyboard covers that area. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  return isKeyboardVisible ? 0 : bottom;
}
