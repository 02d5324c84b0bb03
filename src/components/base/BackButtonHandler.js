import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, and unless another screen has the focus, Android's back button calls `onPress`. */
export function BackButtonHandler({ onPress }) {
  const navigation = useContext(NavigationContext);

  const handleBackPress = useEffectEvent(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused) {
      onPress();
    }
    return isFocused;
  });

  // The newest subscription runs first, so a render must not subscribe again.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return null;
}
