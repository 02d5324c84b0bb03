import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { formatPercent, formatShortDate } from '../../domain/formatting';
import { useTheme } from '../../theme';
import { Text } from '../base/Text';
import { CHART_HEIGHT, DATE_LABEL_WIDTH, PLOT } from './trendGeometry';

const LABEL_PROPS = {
  variant: 'small',
  allowFontScaling: false,
  numberOfLines: 1,
};

/** Draws the grid, target, line, markers and axis labels of a TrendChart's `geometry`. */
export function TrendPlot({ geometry, width, target, activeMarker }) {
  const { colors } = useTheme();
  const { linePath, areaPath, markers, dateTicks, valueTicks, targetY } =
    geometry;
  const getRuleProps = y => ({ x1: PLOT.left, x2: width, y1: y, y2: y });
  return (
    <View style={styles.plot}>
      <Svg width={width} height={CHART_HEIGHT}>
        {valueTicks.map(tick => (
          <Line
            key={tick.value}
            {...getRuleProps(tick.y)}
            stroke={colors.divider}
          />
        ))}
        {targetY !== null && (
          <Line
            {...getRuleProps(targetY)}
            stroke={colors.success}
            strokeDasharray="4 4"
          />
        )}
        {activeMarker && (
          <>
            <Path d={areaPath} fill={colors.primary} fillOpacity={0.1} />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          </>
        )}
        {markers
          .filter(marker => marker.isIsolated || marker === activeMarker)
          .map(marker => (
            <Circle
              key={marker.date}
              cx={marker.x}
              cy={marker.y}
              r={marker === activeMarker ? 4.5 : 3}
              fill={colors.primary}
            />
          ))}
      </Svg>
      {valueTicks.map(tick => (
        <Text
          key={tick.value}
          {...LABEL_PROPS}
          style={[styles.valueLabel, { top: tick.y - 8 }]}
        >
          {formatPercent(tick.value)}
        </Text>
      ))}
      {dateTicks.map(tick => (
        <Text
          key={tick.date}
          {...LABEL_PROPS}
          align="center"
          style={[styles.dateLabel, { left: tick.x - DATE_LABEL_WIDTH / 2 }]}
        >
          {formatShortDate(tick.date)}
        </Text>
      ))}
      {targetY !== null && (
        <Text
          {...LABEL_PROPS}
          color="success"
          style={[styles.targetLabel, { top: targetY - 16 }]}
        >
          Target {formatPercent(target)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches must land on the chart's container, so that `locationX` is relative to it.
  plot: { pointerEvents: 'none' },
  valueLabel: { position: 'absolute', left: 0 },
  dateLabel: {
    position: 'absolute',
    top: PLOT.bottom + 8,
    width: DATE_LABEL_WIDTH,
  },
  targetLabel: { position: 'absolute', left: PLOT.left + 6 },
});
