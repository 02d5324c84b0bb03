// A period is `{ preset }`, which moves with the date, or the calendar dates `{ from, to }`.
import { addCalendarDays, countDaysBetween } from './dates';
import { formatDate, formatShortDate } from './formatting';

const MAXIMUM_PERIOD_YEARS = 10;
const FIRST_YEAR = 1900;
const LAST_YEAR = 2999;

const getMonthStart = date => `${date.slice(0, 7)}-01`;

const getLastDays = dayCount => today => ({
  from: addCalendarDays(today, 1 - dayCount),
  to: today,
});

function getPreviousMonth(today) {
  const to = addCalendarDays(getMonthStart(today), -1);
  return { from: getMonthStart(to), to };
}

export const PERIOD_PRESETS = {
  today: { label: 'Today', getRange: getLastDays(1) },
  last7Days: { label: 'Last 7 days', getRange: getLastDays(7) },
  last30Days: { label: 'Last 30 days', getRange: getLastDays(30) },
  last90Days: { label: 'Last 90 days', getRange: getLastDays(90) },
  thisMonth: {
    label: 'This month',
    getRange: today => ({ from: getMonthStart(today), to: today }),
  },
  lastMonth: { label: 'Last month', getRange: getPreviousMonth },
};

export const DEFAULT_PERIOD = { preset: 'last30Days' };

/** Returns the inclusive `{ from, to }` of `period` on the calendar date `today`. */
export function resolvePeriod(period, today) {
  return period.preset ? PERIOD_PRESETS[period.preset].getRange(today) : period;
}

/** Formats a range: "Jan 4 – Jan 12, 2027", "Dec 14, 2026 – Jan 12, 2027", "Jan 12, 2027". */
export function formatDateRange({ from, to }) {
  if (from === to) {
    return formatDate(to);
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isSameYear ? formatShortDate(from) : formatDate(from)} – ${formatDate(to)}`;
}

export function formatPeriod(period) {
  return period.preset
    ? PERIOD_PRESETS[period.preset].label
    : formatDateRange(period);
}

/** Returns why a report cannot cover the range, or null. */
export function getDateRangeError({ from, to }) {
  if (to < from) {
    return 'Choose an end date on or after the start date.';
  }
  if (from < `${FIRST_YEAR}-01-01` || to > `${LAST_YEAR}-12-31`) {
    return `Choose dates from ${FIRST_YEAR} to ${LAST_YEAR}.`;
  }
  return countDaysBetween(from, to) >= MAXIMUM_PERIOD_YEARS * 366
    ? `Choose a period of at most ${MAXIMUM_PERIOD_YEARS} years.`
    : null;
}
