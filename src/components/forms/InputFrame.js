import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, sizes } from '../../theme';

/** The border and background around an input, in its focused, danger or disabled state. */
export function InputFrame({
  isFocused,
  isDanger,
  isDisabled,
  style,
  children,
}) {
  const styles = useStyles();
  // The border is a separate layer, so that its width can change without moving the content.
  return (
    <View style={[styles.frame, style]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          isFocused && styles.focused,
          isDanger && styles.danger,
          isDisabled && styles.disabled,
        ]}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.input },
  border: {
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  danger: { borderColor: colors.danger },
  disabled: { borderColor: colors.divider, backgroundColor: colors.background },
}));
