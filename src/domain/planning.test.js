import { buildVisit, TODAY } from '../../dev/testing/records';
import { groupBy } from './collections';
import {
  countRepLoads,
  expandPlan,
  findMoveDuplicates,
  findPlanErrors,
  getLimitError,
  listPlanDates,
  summarizeVisits,
} from './planning';

const buildPlan = overrides => ({
  repId: 'rep',
  storeIds: ['north'],
  date: TODAY,
  intervalWeeks: 0,
  endDate: null,
  ...overrides,
});
const groupByDate = visits => groupBy(visits.map(buildVisit), 'date');

test.each([
  [0, '2027-02-09', ['2027-01-12']],
  [1, '2027-01-25', ['2027-01-12', '2027-01-19']],
  [2, '2027-02-09', ['2027-01-12', '2027-01-26', '2027-02-09']],
  [4, '2027-04-06', ['2027-01-12', '2027-02-09', '2027-03-09', '2027-04-06']],
  [4, '2027-01-12', ['2027-01-12']],
  [1, '2027-01-11', []],
])(
  'an interval of %i weeks until %s has the dates %j',
  (intervalWeeks, endDate, expectedDates) => {
    expect(listPlanDates(buildPlan({ intervalWeeks, endDate }))).toEqual(
      expectedDates,
    );
  },
);

test.each([
  [{ repId: null }, 'repId'],
  [{ repId: 'formerRep' }, 'repId'],
  [{ storeIds: [] }, 'storeIds'],
  [{ date: '2027-01-11' }, 'date'],
  [{ intervalWeeks: 1 }, 'endDate'],
  [{ intervalWeeks: 1, endDate: '2027-01-11' }, 'endDate'],
  [{ intervalWeeks: 1, endDate: '2028-02-01' }, 'endDate'],
])('a plan with %j has an error only in %s', (overrides, fieldName) => {
  const errors = findPlanErrors(buildPlan(overrides), TODAY, [{ id: 'rep' }]);
  expect(Object.keys(errors).filter(name => errors[name])).toEqual([fieldName]);
});

test('a plan can make 6,000 visits and no more', () => {
  const buildWeeklyPlan = storeCount =>
    buildPlan({
      storeIds: Array(storeCount).fill('north'),
      intervalWeeks: 1,
      endDate: '2027-02-09',
    });

  expect(getLimitError(buildWeeklyPlan(1200))).toBeNull();
  expect(getLimitError(buildWeeklyPlan(1201))).toMatch('6,005 visits');
});

test('a duplicate has the same store and date, whichever its rep', () => {
  const visitsByDate = groupByDate([{ storeId: 'north', repId: 'other' }]);
  const plan = buildPlan({
    storeIds: ['north', 'south'],
    intervalWeeks: 1,
    endDate: '2027-01-19',
  });

  const visits = expandPlan(plan, visitsByDate);

  expect(visits).toHaveLength(4);
  expect(visits.filter(visit => visit.existingVisit)).toMatchObject([
    { storeId: 'north', date: TODAY },
  ]);
});

test('a visit duplicates another only by moving to its date', () => {
  const visitsByDate = groupByDate([
    { storeId: 'north' },
    { storeId: 'north', date: '2027-01-13' },
  ]);
  const visits = visitsByDate.get(TODAY);

  expect(findMoveDuplicates(visits, TODAY, visitsByDate)).toEqual([]);
  expect(findMoveDuplicates(visits, '2027-01-13', visitsByDate)).toEqual(
    visitsByDate.get('2027-01-13'),
  );
});

test('a summary counts a planned visit as missed only after its date', () => {
  const visits = [
    {},
    { date: '2027-01-11' },
    { status: 'skipped' },
    { status: 'synced' },
  ].map(buildVisit);

  expect(summarizeVisits(visits, TODAY)).toEqual({
    visitCount: 4,
    doneCount: 1,
    missedCount: 1,
    skippedCount: 1,
    unplannedCount: 0,
  });
});

test('a summary counts unplanned visits apart, whatever their status', () => {
  const visits = ['synced', 'skipped'].map(status =>
    buildVisit({ status, isUnplanned: true }),
  );

  expect(summarizeVisits(visits, TODAY)).toMatchObject({
    visitCount: 0,
    doneCount: 0,
    skippedCount: 0,
    unplannedCount: 2,
  });
});

test('a load has a count for each date', () => {
  const visitsByDate = groupByDate([
    { repId: 'a' },
    { repId: 'a' },
    { repId: 'b', date: '2027-01-13' },
  ]);

  expect(
    Object.fromEntries(countRepLoads(visitsByDate, [TODAY, '2027-01-13'])),
  ).toEqual({ a: [2, 0], b: [0, 1] });
});
