import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './ThemeProvider';

/** Returns the value for the `theme` prop of `NavigationContainer`. */
export function useNavigationTheme() {
  const { colors, mode } = useTheme();
  return useMemo(
    () => ({
      dark: mode === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [colors, mode],
  );
}
