import { buildScores } from '../../dev/testing/reports';
import { SCORE_TARGETS } from '../../dev/testing/records';
import {
  calculatePointChange,
  createExportFileName,
  listMissedTargets,
  listTrendPoints,
  needsAttention,
} from './reports';

test('a change needs both figures, and 0 is a figure', () => {
  expect(calculatePointChange(40, 0)).toBe(40);
  expect(calculatePointChange(40, null)).toBeNull();
  expect(calculatePointChange(null, 40)).toBeNull();
});

test('missed targets are ordered by shortfall, without met, null and untargeted scores', () => {
  const scores = buildScores({
    shareOfShelfPct: 1,
    availabilityPct: 90,
    stockCompliancePct: 0,
    priceCompliancePct: 90,
  });

  expect(listMissedTargets(scores, SCORE_TARGETS)).toEqual([
    'stockCompliancePct',
    'availabilityPct',
  ]);
});

test('a mean that equals its target but for floating-point error meets it', () => {
  const meanPct = (500 / 6 + 500 / 6 + 100 + 500 / 6 + 100) / 5;
  const scores = buildScores({ stockCompliancePct: meanPct });

  expect(listMissedTargets(scores, { stockCompliancePct: 90 })).toEqual([]);
});

test.each([
  [95, 0, false],
  [94, 0, true],
  [95, 1, true],
])(
  'a store with availability %d and %d flagged visits needs attention: %s',
  (availabilityPct, flaggedCount, expected) => {
    const store = { scores: buildScores({ availabilityPct }), flaggedCount };

    expect(needsAttention(store, SCORE_TARGETS)).toBe(expected);
  },
);

test('a trend keeps a score of 0 and omits a day without a score', () => {
  const trend = [
    { startDate: '2027-01-11', scores: buildScores({ availabilityPct: 0 }) },
    { startDate: '2027-01-12', scores: buildScores() },
  ];

  expect(listTrendPoints(trend, 'availabilityPct')).toEqual([
    { date: '2027-01-11', value: 0 },
  ]);
});

test.each([
  ['Café Aurora', 'cafe-aurora'],
  ['../../A/B: "C"?', 'a-b-c'],
  ['東京店', 'visits'],
  ['', 'visits'],
  ['x'.repeat(200), 'x'.repeat(40)],
])('the export of %p has a safe file name', (subjectName, expectedSlug) => {
  const range = { from: '2027-01-01', to: '2027-01-12' };

  expect(createExportFileName(range, subjectName)).toBe(
    `aislemark-${expectedSlug}-2027-01-01-to-2027-01-12.csv`,
  );
});
