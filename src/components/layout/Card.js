import { View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../theme';
import { Touchable } from '../base/Touchable';

/** A padded surface; `onPress` makes it a button named `label`, and `isSelected` outlines it. */
export function Card({
  onPress,
  label,
  isSelected,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={cardStyle}
      {...props}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
}));
