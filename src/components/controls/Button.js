import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const VARIANTS = {
  primary: { color: 'onPrimary', background: 'primary' },
  secondary: { color: 'primary', background: 'infoBackground' },
  danger: { color: 'onPrimary', background: 'danger' },
  text: { color: 'primary' },
  dangerText: { color: 'danger' },
};

/** A labelled button; `isBlocked` looks disabled but stays pressable, so that `onPress` can say why. */
export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  label = title,
  isLoading = false,
  isDisabled = false,
  isBlocked = false,
  style,
}) {
  const { colors } = useTheme();
  const isMuted = isDisabled || isBlocked;
  const { background } = VARIANTS[variant];
  const color = isMuted ? 'textSecondary' : VARIANTS[variant].color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        background && styles.filled,
        background && {
          backgroundColor: colors[isMuted ? 'divider' : background],
        },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading ? <Icon name={icon} size={20} color={color} /> : null}
      <Text
        variant="rowTitle"
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  filled: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  title: { flexShrink: 1 },
});
