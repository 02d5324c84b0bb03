import { View } from 'react-native';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  tones,
  useTheme,
} from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** A radio group named `label` of a few `options`: `{ value, label, icon?, tone? }`. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = tones[option.tone ?? 'info'];
        const color = isSelected ? tone.color : 'text';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && {
                borderColor: colors[tone.color],
                backgroundColor: colors[tone.background],
              },
              isDisabled && !isSelected && styles.disabled,
            ]}
          >
            {option.icon ? (
              <Icon name={option.icon} size={18} color={color} />
            ) : null}
            <Text
              variant="label"
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.input,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 64,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
