import { Icon, Text, Touchable } from '../../../components';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';

/** A pill on the black photo screen. With `isOn`, true or false, it is a switch. */
export function ToolButton({ icon, title, isOn, isDisabled, onPress }) {
  const styles = useStyles();
  const color = isOn ? 'onPrimary' : 'onPhoto';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isOn && styles.on, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="label" color={color} allowFontScaling={false}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  on: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
