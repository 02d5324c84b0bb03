import { Text as NativeText, StyleSheet } from 'react-native';
import { typography, useTheme } from '../../theme';

const SECONDARY_VARIANTS = ['caption', 'captionStrong', 'small'];

/** Text with tabular figures in a typography `variant` and a `color` token. */
export function Text({ variant = 'body', color, align, style, ...props }) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant)
    ? 'textSecondary'
    : 'text';
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { fontVariant: ['tabular-nums'] },
});
