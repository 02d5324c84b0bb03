import { StyleSheet, TextInput } from 'react-native';
import { typography, useTheme } from '../../theme';

/** A borderless TextInput in the theme's colors; its container draws the focus state. */
export function Input({ style, ...props }) {
  const { colors, mode } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={mode}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'relative',
    minWidth: 0,
    padding: 0,
    fontSize: typography.rowTitle.fontSize,
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
