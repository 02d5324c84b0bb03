import { View } from 'react-native';
import { Text } from '../../../components';
import { createThemedStyles, radius, useTheme } from '../../../theme';

const DOT_SIZE = 14;
const BAND_HEIGHT = 8;
const PLOT_HEIGHT = 20;

/** Draws a difference and its likely range against 0. The text beside it has the same figures. */
export function RangePlot({ positions, color }) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const { zero, lower, difference, upper } = positions;
  return (
    <View aria-hidden>
      <View style={styles.plot}>
        <View style={styles.axis} />
        <View
          style={[
            styles.band,
            { left: `${lower}%`, width: `${upper - lower}%`, backgroundColor },
          ]}
        />
        <View style={[styles.zero, { left: `${zero}%` }]} />
        <View
          style={[styles.dot, { left: `${difference}%`, backgroundColor }]}
        />
      </View>
      <Text
        variant="small"
        align="center"
        style={[styles.zeroLabel, { left: `${zero}%` }]}
      >
        0
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  plot: { justifyContent: 'center', height: PLOT_HEIGHT },
  axis: { height: 2, backgroundColor: colors.divider },
  band: {
    position: 'absolute',
    top: (PLOT_HEIGHT - BAND_HEIGHT) / 2,
    height: BAND_HEIGHT,
    borderRadius: radius.pill,
    opacity: 0.4,
  },
  zero: {
    position: 'absolute',
    top: 0,
    width: 2,
    height: PLOT_HEIGHT,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    top: (PLOT_HEIGHT - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radius.pill,
  },
  zeroLabel: { width: 32, marginLeft: -16 },
}));
