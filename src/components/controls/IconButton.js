import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../theme';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

/** A 44-point button that shows only an icon; `label` is its accessible name. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  size,
  isDisabled = false,
  style,
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
});
