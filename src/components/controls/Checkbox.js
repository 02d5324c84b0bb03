import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** A checkbox beside its `label`; with `isLabelHidden` the label is only its accessible name. */
export function Checkbox({ label, value, onChange, isLabelHidden = false }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={[styles.row, isLabelHidden && styles.iconOnly]}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={value ? 'primary' : 'textSecondary'}
      />
      {!isLabelHidden && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  iconOnly: { width: sizes.touchTarget, justifyContent: 'center' },
  label: { flexShrink: 1 },
});
