import * as formatting from './formatting';

function pinLocale(intlClassName, locale) {
  const Formatter = Intl[intlClassName];
  jest
    .spyOn(Intl, intlClassName)
    .mockImplementation((_, options) => new Formatter(locale, options));
}

beforeAll(() => {
  pinLocale('NumberFormat', 'en-US');
  pinLocale('DateTimeFormat', 'de-DE');
});

afterAll(() => jest.restoreAllMocks());

test.each([
  [25, '25%'],
  [200 / 3, '66.7%'],
  [6.25, '6.3%'],
  [(23 / 80) * 100, '28.8%'],
  [99.95, '100%'],
  [0, '0%'],
  [null, 'n/a'],
])('formatPercent(%p) is %s', (value, expected) => {
  expect(formatting.formatPercent(value)).toBe(expected);
});

test.each([
  [7.5, '+7.5%'],
  [-2.55, '−2.6%'],
  [-0.04, '0%'],
])('signed formatPercent(%p) is %s', (value, expected) => {
  expect(formatting.formatPercent(value, { isSigned: true })).toBe(expected);
});

test.each([
  [79.2 - 75, '+4.2 points'],
  [-1, '−1 point'],
  [0.01, '0 points'],
  [null, 'n/a'],
])('formatPointChange(%p) is %s', (change, expected) => {
  expect(formatting.formatPointChange(change)).toBe(expected);
});

test.each([
  [[1, 'visit'], '1 visit'],
  [[1590, 'row'], '1,590 rows'],
  [[0, 'category', 'categories'], '0 categories'],
])('formatCount(%p) is %s', (parameters, expected) => {
  expect(formatting.formatCount(...parameters)).toBe(expected);
});

test.each([
  ['20.00', 'USD', undefined, '$20.00'],
  ['1.50', 'USD', { isSigned: true }, '+$1.50'],
  ['-0.50', 'USD', { isSigned: true }, '−$0.50'],
  ['1919.50', 'USD', { isRounded: true }, '$1,920'],
  ['200.00', 'JPY', undefined, '¥200'],
  ['200.50', 'JPY', undefined, '¥200.50'],
  [null, 'USD', undefined, 'n/a'],
])('formatMoney(%p, %p, %p) is %s', (amount, currency, options, expected) => {
  expect(formatting.formatMoney(amount, currency, options)).toBe(expected);
});

test.each([
  [40, '40 m'],
  [999.6, '1 km'],
  [1150, '1.2 km'],
])('formatDistance(%p) is %s', (meters, expected) => {
  expect(formatting.formatDistance(meters)).toBe(expected);
});

test.each([
  [-5, '0 s'],
  [179, '2 min'],
  [3900, '1 h 5 min'],
  [7200, '2 h'],
])('formatDuration(%p) is %s', (seconds, expected) => {
  expect(formatting.formatDuration(seconds)).toBe(expected);
});

test.each([
  ['formatShortDate', '12. Jan.'],
  ['formatDate', '12. Jan. 2027'],
  ['formatLongDate', 'Dienstag, 12. Januar'],
  ['formatWeekday', 'Di'],
])('%s follows the device locale', (functionName, expected) => {
  expect(formatting[functionName]('2027-01-12')).toBe(expected);
});

test('formatDateTime shows a timestamp in local time', () => {
  const timestamp = new Date(2027, 0, 12, 23, 18).toISOString();
  expect(formatting.formatDateTime(timestamp)).toBe('12. Jan. 2027, 23:18');
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-14', 'Donnerstag, 14. Januar'],
])('formatRelativeDate(%p) is %s', (calendarDate, expected) => {
  expect(formatting.formatRelativeDate(calendarDate, '2027-01-12')).toBe(
    expected,
  );
});

test.each([
  [new Date(2027, 0, 12, 9, 2), 'just now'],
  [new Date(2027, 0, 12, 8, 55), '5 min ago'],
  [new Date(2027, 0, 11, 23), '10 h ago'],
  [new Date(2027, 0, 11, 8), 'yesterday'],
  [new Date(2027, 0, 10, 23), '2 days ago'],
])('formatRelativeTime(%p) is %s', (timestamp, expected) => {
  expect(
    formatting.formatRelativeTime(timestamp, new Date(2027, 0, 12, 9)),
  ).toBe(expected);
});

test.each([
  ['Northgate Market East', 'NM'],
  [' émile & (sons)', 'ÉS'],
  ['7-Day', '7'],
  ['', ''],
])('formatInitials(%p) is %p', (name, expected) => {
  expect(formatting.formatInitials(name)).toBe(expected);
});
