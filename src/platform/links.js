import { Linking } from 'react-native';

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  /** Hands `url` to another app. Rejects when no app handles it. */
  openExternalUrl: url => Linking.openURL(url),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
