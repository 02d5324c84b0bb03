import { formatPeriod, getDateRangeError, resolvePeriod } from './periods';

test.each([
  ['today', '2027-01-12', '2027-01-12', '2027-01-12'],
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['last30Days', '2027-01-12', '2026-12-14', '2027-01-12'],
  ['last90Days', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['thisMonth', '2027-01-12', '2027-01-01', '2027-01-12'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
])('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(resolvePeriod({ preset }, today)).toEqual({ from, to });
});

test.each([
  ['2027-01-12', '2027-01-12', 'Jan 12, 2027'],
  ['2027-01-04', '2027-01-12', 'Jan 4 – Jan 12, 2027'],
  ['2026-12-14', '2027-01-12', 'Dec 14, 2026 – Jan 12, 2027'],
])('%s to %s is formatted as %s', (from, to, expectedText) => {
  expect(formatPeriod({ from, to })).toBe(expectedText);
});

test.each([
  ['2027-01-12', '2027-01-12', null],
  ['2027-01-13', '2027-01-12', expect.stringMatching(/on or after/)],
  ['2017-01-13', '2027-01-12', null],
  ['2016-01-12', '2027-01-12', expect.stringMatching(/at most 10 years/)],
  ['1899-12-31', '1900-01-01', 'Choose dates from 1900 to 2999.'],
  ['2999-12-31', '3000-01-01', 'Choose dates from 1900 to 2999.'],
])('the range %s to %s is validated', (from, to, expectedError) => {
  expect(getDateRangeError({ from, to })).toEqual(expectedError);
});
