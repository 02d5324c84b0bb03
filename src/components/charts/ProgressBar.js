import { View } from 'react-native';
import { createThemedStyles, radius, useTheme } from '../../theme';
import { toProgressPercent, getProgressProps } from './progress';

/** A bar named `label`, filled to `value` out of `max` in a `color` token. */
export function ProgressBar({
  label,
  value,
  max = 100,
  color = 'primary',
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = toProgressPercent(value, max);
  return (
    <View {...getProgressProps(label, percent)} style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
