import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, useTheme } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

function ChipContent({ label, tone = 'neutral', icon }) {
  const { colors } = useTheme();
  const { color, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      <Text variant="chip" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A status label in a `tone`: 'neutral', 'info', 'success', 'warning' or 'danger'. */
export const Chip = memo(ChipContent);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
