import { View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

/** One row of a SelectSheet; `role` is 'checkbox' or 'radio'. */
export function SelectOption({ role, option, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={[option.label, option.description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <Icon
        name={ICONS[role][isSelected ? 'on' : 'off']}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <Text variant="rowTitle">{option.label}</Text>
        {option.description ? (
          <Text variant="caption">{option.description}</Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.divider },
  texts: { flex: 1 },
}));
