import {
  createTheme,
  ThemeProvider as RneuiThemeProvider,
  useTheme as useRneuiTheme,
} from '@rneui/themed';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, spacing } from './tokens';

// RNEUI's Skeleton reads `grey4`.
const toRneuiColors = colors => ({ ...colors, grey4: colors.divider });

const createModeTheme = mode =>
  createTheme({
    mode,
    spacing,
    lightColors: toRneuiColors(lightColors),
    darkColors: toRneuiColors(darkColors),
  });

const lightTheme = createModeTheme('light');
const darkTheme = createModeTheme('dark');

/** Provides the light or dark theme, following the system setting unless `isDark`. */
export function ThemeProvider({ isDark = false, children }) {
  const theme = useColorScheme() === 'dark' || isDark ? darkTheme : lightTheme;
  return <RneuiThemeProvider theme={theme}>{children}</RneuiThemeProvider>;
}

/** Returns the active theme: `{ colors, mode }`, where `mode` is 'light' or 'dark'. */
export function useTheme() {
  return useRneuiTheme().theme;
}
