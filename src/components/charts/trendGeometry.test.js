import {
  computeTrendGeometry,
  DATE_LABEL_WIDTH,
  findNearestMarker,
  PLOT,
} from './trendGeometry';

const WIDTH = 320;

function computeGeometry(values, target = null) {
  const points = values.map((value, index) => ({
    date: `day ${index}`,
    value,
  }));
  return computeTrendGeometry(points, target, WIDTH);
}

test('a null value splits the line', () => {
  expect(
    computeGeometry([80, 82, null, 90, 91]).linePath.match(/M/g),
  ).toHaveLength(2);
});

test('a value between gaps is marked as isolated, zero included', () => {
  const { markers } = computeGeometry([80, 82, null, 0, null]);
  expect(markers.map(marker => marker.isIsolated)).toEqual([
    false,
    false,
    true,
  ]);
});

test('a single point is centered', () => {
  expect(computeGeometry([50]).markers[0].x).toBe(
    (PLOT.left + WIDTH - PLOT.right) / 2,
  );
});

test.each([
  [[84, 86], 95, [80, 85, 90, 95, 100]],
  [[100], null, [95, 100]],
  [[0], null, [0, 5]],
  [[null], null, [0, 25, 50, 75, 100]],
])(
  'the axis for %p with target %p has the ticks %p',
  (values, target, expected) => {
    expect(
      computeGeometry(values, target).valueTicks.map(tick => tick.value),
    ).toEqual(expected);
  },
);

test('date labels include the newest point and do not overlap', () => {
  const { dateTicks } = computeGeometry(Array(365).fill(90));
  expect(dateTicks[dateTicks.length - 1].date).toBe('day 364');
  expect(dateTicks[1].x - dateTicks[0].x).toBeGreaterThanOrEqual(
    DATE_LABEL_WIDTH,
  );
});

test('findNearestMarker skips gaps', () => {
  const { markers } = computeGeometry([10, 20, null, null]);
  expect(findNearestMarker(markers, WIDTH).value).toBe(20);
});
