import {
  addCalendarDays,
  countDaysBetween,
  isCalendarDate,
  listWeekDates,
  parseCalendarDate,
  toCalendarDate,
  toCalendarDateInZone,
} from './dates';

test.each([0, 23])('toCalendarDate keeps the local date at hour %i', hour => {
  expect(toCalendarDate(new Date(2027, 0, 12, hour, 30))).toBe('2027-01-12');
});

test('parseCalendarDate returns local midnight', () => {
  expect(parseCalendarDate('2027-01-12')).toEqual(new Date(2027, 0, 12));
});

test.each([
  ['America/Los_Angeles', '2026-12-31'],
  ['Pacific/Auckland', '2027-01-01'],
])('toCalendarDateInZone uses the date in %s', (timeZone, expected) => {
  expect(toCalendarDateInZone(new Date('2027-01-01T03:00:00Z'), timeZone)).toBe(
    expected,
  );
});

test('toCalendarDateInZone uses the device’s date for a zone that the device lacks', () => {
  expect(toCalendarDateInZone(new Date(2027, 0, 1, 3), 'Future/Zone')).toBe(
    '2027-01-01',
  );
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-1-2', false],
  ['2027-01-12T00:00:00Z', false],
  [null, false],
])('isCalendarDate(%p) is %p', (value, expected) => {
  expect(isCalendarDate(value)).toBe(expected);
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-01', 35, '2027-04-05'],
])('%s plus %i days is %s', (startDate, dayCount, endDate) => {
  expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
  expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
});

test('listWeekDates ends the week on Sunday', () => {
  expect(listWeekDates('2027-01-03')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});
