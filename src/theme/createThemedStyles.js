import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import { darkColors, lightColors } from './tokens';

/** Returns a hook for the style sheet of `buildStyles(colors)`, built once per mode. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {};
  return function useStyles() {
    const { mode } = useTheme();
    styleSheets[mode] ??= StyleSheet.create(
      buildStyles(mode === 'dark' ? darkColors : lightColors),
    );
    return styleSheets[mode];
  };
}
