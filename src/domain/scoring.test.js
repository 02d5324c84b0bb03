import scoringCases from '../../contracts/scoring-cases.json';
import { SCORE_TARGETS } from '../../dev/testing/records';
import { calculateScores, countTargets } from './scoring';

// closeTo's precision of 6 digits allows a difference below 5e-7.
const toMatcher = value => (value === null ? null : expect.closeTo(value, 6));

test.each(scoringCases.map(({ name, ...rest }) => [name, rest]))(
  '%s',
  (_name, { input, expected }) => {
    const matchers = Object.entries(expected).map(([key, value]) => [
      key,
      toMatcher(value),
    ]);

    expect(calculateScores(input)).toEqual(Object.fromEntries(matchers));
  },
);

test('only targets with both a value and a score apply, boundaries included', () => {
  const scores = {
    shareOfShelfPct: 25,
    availabilityPct: 95,
    stockCompliancePct: 89.9,
    planogramCompliancePct: null,
    priceCompliancePct: null,
    popCompliancePct: null,
  };

  expect(countTargets(scores, SCORE_TARGETS)).toEqual({
    applicableCount: 2,
    metCount: 1,
  });
});
