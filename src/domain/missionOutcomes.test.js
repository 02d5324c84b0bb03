import { computeRangePositions, describeOutcome } from './missionOutcomes';

const buildCounts = (comparedCount, otherCounts) => ({
  comparedCount,
  waitingCount: 0,
  excludedCount: 0,
  unmatchedCount: 0,
  ...otherCounts,
});
const ESTIMATE = {
  unit: 'percent',
  done: { weeklyUnitsBefore: 25, weeklyUnitsAfter: 40, change: 60 },
  notDone: { weeklyUnitsBefore: 10.04, weeklyUnitsAfter: 12.55, change: 25 },
  difference: 35,
  lowerBound: 12.34,
  upperBound: 57.66,
  verdict: 'higher',
};

function describeExample(changes) {
  const outcome = {
    rule: 'oos',
    done: buildCounts(20),
    notDone: buildCounts(1200),
    lateCount: 0,
    estimate: ESTIMATE,
  };
  return describeOutcome({ ...outcome, ...changes }, 20);
}

test('an estimate shows both changes, their counts and the difference', () => {
  expect(describeExample()).toMatchObject({
    verdict: { title: 'Sales did better when done' },
    groups: [
      { label: 'Done', countText: '20 missions', figure: '+60%' },
      {
        label: 'Not done',
        countText: '1,200 missions',
        figure: '+25%',
        detail: 'From 10 to 12.6 units a week, on average',
      },
    ],
    difference: {
      text: '+35 points',
      range: 'Likely between +12.3 and +57.7 points',
    },
    notes: [],
  });
});

test('a range that includes 0 reads as no clear difference', () => {
  const estimate = { ...ESTIMATE, lowerBound: -5, verdict: 'unclear' };

  expect(describeExample({ estimate })).toMatchObject({
    verdict: { title: 'No clear difference' },
    difference: { range: 'Likely between −5 and +57.7 points' },
  });
});

test('an estimate in units says why it has no percentage', () => {
  const estimate = { ...ESTIMATE, unit: 'weekly_units', difference: -1 };

  expect(describeExample({ estimate })).toMatchObject({
    groups: [{ figure: '+60 units' }, { figure: '+25 units' }],
    difference: { text: '−1 unit a week' },
    notes: [expect.stringContaining('sold too little for a percentage')],
  });
});

test('without an estimate, each side says how many missions it lacks', () => {
  expect(
    describeExample({ done: buildCounts(19), estimate: null }),
  ).toMatchObject({
    verdict: { title: 'Too few missions to compare' },
    difference: null,
    groups: [
      { figure: '19 missions', detail: '1 more needed', progressPct: 95 },
      { figure: '1,200 missions', detail: 'Enough', progressPct: 100 },
    ],
  });
});

test('late, waiting and left-out missions are counted apart', () => {
  const { notes } = describeExample({
    done: buildCounts(20, { waitingCount: 3, unmatchedCount: 4 }),
    notDone: buildCounts(30, { waitingCount: 41, excludedCount: 2 }),
    lateCount: 1,
  });

  expect(notes).toEqual([
    '“Not done” includes 1 mission done only after the compared period began.',
    'Waiting for later sales or a visit: 3 done, 41 not done.',
    'Left out for lack of comparable sales: 0 done, 2 not done.',
    'No similar mission to compare with: 4 done, 0 not done.',
  ]);
});

test.each([
  [[20, 30, 40], { zero: 10, lower: 50, difference: 70, upper: 90 }],
  [[-30, -10, 10], { zero: 70, lower: 10, difference: 50, upper: 90 }],
  [[0, 0, 0], { zero: 50, lower: 50, difference: 50, upper: 50 }],
])('the axis holds 0 and the range %j', (values, positions) => {
  const [lowerBound, difference, upperBound] = values;

  expect(computeRangePositions({ lowerBound, difference, upperBound })).toEqual(
    positions,
  );
});
