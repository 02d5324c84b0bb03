import { useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { formatPercent, formatShortDate } from '../../domain/formatting';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Text } from '../base/Text';
import {
  CHART_HEIGHT,
  computeTrendGeometry,
  findNearestMarker,
} from './trendGeometry';
import { TrendPlot } from './TrendPlot';

const TOOLTIP_WIDTH = 116;
const ACTION_STEPS = { increment: 1, decrement: -1 };
// On iOS, role="slider" lacks the trait with which VoiceOver sends the accessibility actions.
const ROLE_PROPS =
  Platform.OS === 'ios'
    ? { accessibilityRole: 'adjustable' }
    : { role: 'slider' };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_STEPS).map(name => ({ name }));

const formatMarker = marker =>
  `${formatShortDate(marker.date)}: ${formatPercent(marker.value)}`;

/** A line of percent `points` (`{ date, value }`, oldest first, null for a gap); a tap shows a value. */
export function TrendChart({ label, points, target = null }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const geometry = useMemo(
    () => computeTrendGeometry(points, target, width),
    [points, target, width],
  );
  const { markers } = geometry;
  const selectedMarker = markers[selectedIndex];
  const activeMarker = selectedMarker ?? markers[markers.length - 1];

  const selectNearest = event =>
    setSelectedIndex(
      markers.indexOf(findNearestMarker(markers, event.nativeEvent.locationX)),
    );
  const selectAdjacent = event => {
    const index =
      markers.indexOf(activeMarker) +
      ACTION_STEPS[event.nativeEvent.actionName];
    setSelectedIndex(Math.max(0, Math.min(index, markers.length - 1)));
  };

  return (
    <View
      accessible
      {...ROLE_PROPS}
      aria-label={label}
      aria-valuetext={activeMarker ? formatMarker(activeMarker) : 'No scores'}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacent}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => markers.length > 0}
      onResponderRelease={selectNearest}
      style={styles.chart}
    >
      {width > 0 && (
        <TrendPlot
          geometry={geometry}
          width={width}
          target={target}
          activeMarker={activeMarker}
        />
      )}
      {selectedMarker && (
        <View
          style={[
            styles.tooltip,
            {
              left: Math.min(
                Math.max(0, selectedMarker.x - TOOLTIP_WIDTH / 2),
                width - TOOLTIP_WIDTH,
              ),
              top: selectedMarker.y + (selectedMarker.y < 34 ? 10 : -34),
            },
          ]}
        >
          <Text
            variant="chip"
            color="card"
            align="center"
            allowFontScaling={false}
          >
            {formatMarker(selectedMarker)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { height: CHART_HEIGHT },
  tooltip: {
    position: 'absolute',
    width: TOOLTIP_WIDTH,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
