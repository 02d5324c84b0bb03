import { StatusBar } from 'react-native';
import { ThemeProvider } from '../theme';
import { ConfirmProvider } from './overlays/ConfirmProvider';
import { OverlayHost } from './overlays/OverlayHost';

/** Provides the theme, the confirm dialog and toasts; mount it inside a `SafeAreaProvider`. */
export function AppProviders({ children }) {
  return (
    <ThemeProvider>
      <StatusBar barStyle="light-content" />
      <ConfirmProvider>
        <OverlayHost>{children}</OverlayHost>
      </ConfirmProvider>
    </ThemeProvider>
  );
}
