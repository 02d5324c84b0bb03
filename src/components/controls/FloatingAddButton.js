import { createThemedStyles, shadows, spacing } from '../../theme';
import { IconButton } from './IconButton';

/** The round add button at the bottom right; render it as the last child of a Screen. */
export function FloatingAddButton({ label, onPress }) {
  const styles = useStyles();
  return (
    <IconButton
      icon="plus"
      size={28}
      color="onPrimary"
      label={label}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: 56,
    height: 56,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
