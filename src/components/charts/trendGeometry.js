import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { listPercentTicks } from '../../domain/reports';

export const CHART_HEIGHT = 160;
export const PLOT = { top: 10, left: 40, right: 18, bottom: CHART_HEIGHT - 26 };
export const DATE_LABEL_WIDTH = 56;

const hasValue = point => typeof point?.value === 'number';

function createYScale(values) {
  const ticks = listPercentTicks(values);
  const domain = [ticks[0], ticks.at(-1)];
  return { scale: scaleLinear(domain, [PLOT.bottom, PLOT.top]), ticks };
}

/** Returns the paths, ticks and marker positions for evenly spaced percent `points` at `width`. */
export function computeTrendGeometry(points, target, width) {
  const plotRight = width - PLOT.right;
  const lastIndex = points.length - 1;
  // A zero-width domain maps to the middle of the range, which centers a single point.
  const xScale = scaleLinear([0, lastIndex], [PLOT.left, plotRight]);
  const values = points.filter(hasValue).map(point => point.value);
  const y = createYScale(target === null ? values : [...values, target]);

  const positions = points.map((point, index) => ({
    ...point,
    x: xScale(index),
    y: hasValue(point) ? y.scale(point.value) : null,
    isIsolated: !hasValue(points[index - 1]) && !hasValue(points[index + 1]),
  }));
  const getX = position => position.x;
  const getY = position => position.y;
  const intervalCount = Math.max(
    1,
    Math.floor((plotRight - PLOT.left) / DATE_LABEL_WIDTH),
  );
  const labelStep = Math.max(1, Math.ceil(lastIndex / intervalCount));

  return {
    linePath: line(getX, getY).defined(hasValue)(positions),
    areaPath: area(getX, PLOT.bottom, getY).defined(hasValue)(positions),
    markers: positions.filter(hasValue),
    dateTicks: positions.filter(
      (_, index) => (lastIndex - index) % labelStep === 0,
    ),
    valueTicks: y.ticks.map(value => ({ value, y: y.scale(value) })),
    targetY: target === null ? null : y.scale(target),
  };
}

/** Returns the item of the non-empty `markers` that is horizontally nearest to `x`. */
export function findNearestMarker(markers, x) {
  return markers.reduce((nearest, marker) =>
    Math.abs(marker.x - x) < Math.abs(nearest.x - x) ? marker : nearest,
  );
}
