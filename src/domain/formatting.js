import { countDaysBetween, parseCalendarDate, toCalendarDate } from './dates';

const NOT_APPLICABLE = 'n/a';
const MINUS_SIGN = '\u2212';
const MINUTE_MS = 60_000;
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const formatters = new Map();

function getFormatter(Formatter, options, cacheScope) {
  const cacheKey = `${cacheScope} ${JSON.stringify(options)}`;
  if (!formatters.has(cacheKey)) {
    formatters.set(cacheKey, new Formatter(undefined, options));
  }
  return formatters.get(cacheKey);
}

const applyNumberFormat = (value, options) =>
  getFormatter(Intl.NumberFormat, options, 'number').format(value);

// A DateTimeFormat keeps the time zone of its creation, so the cache is scoped by UTC offset.
const applyDateFormat = (date, options) =>
  getFormatter(Intl.DateTimeFormat, options, date.getTimezoneOffset()).format(
    date,
  );

const isMissing = value => value === null || value === undefined;

function getSignPrefix(value, isSigned) {
  if (value < 0) {
    return MINUS_SIGN;
  }
  return isSigned && value > 0 ? '+' : '';
}

/** Rounds `value` to one decimal, halves away from zero, ignoring binary floating-point error. */
export function roundToTenth(value) {
  const tenths = Math.round(Number((Math.abs(value) * 10).toPrecision(12)));
  return tenths === 0 ? 0 : (Math.sign(value) * tenths) / 10;
}

/** Formats `value` with digit grouping: "1,590", "4.25". */
export function formatNumber(value) {
  return applyNumberFormat(value, { maximumSignificantDigits: 15 });
}

/** Formats `value` to one decimal, with its sign: "+4.2", "−1", "0". */
export function formatSignedNumber(value) {
  const rounded = roundToTenth(value);
  return getSignPrefix(rounded, true) + formatNumber(Math.abs(rounded));
}

/** Formats a 0-100 `value`: "87.5%", "25%", "n/a" for null, and "+7.5%" with `isSigned`. */
export function formatPercent(value, { isSigned = false } = {}) {
  if (isMissing(value)) {
    return NOT_APPLICABLE;
  }
  const rounded = roundToTenth(value);
  const magnitude = applyNumberFormat(Math.abs(rounded) / 100, {
    style: 'percent',
    maximumFractionDigits: 1,
  });
  return getSignPrefix(rounded, isSigned) + magnitude;
}

/** Formats a difference of two percentages: "+4.2 points", "−1 point", "n/a" for null. */
export function formatPointChange(change) {
  if (isMissing(change)) {
    return NOT_APPLICABLE;
  }
  const rounded = roundToTenth(change);
  return getSignPrefix(rounded, true) + formatCount(Math.abs(rounded), 'point');
}

/** Formats `count` with its noun: "1 visit", "1,590 rows". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Marks a store's `code`, which would otherwise read as a count or a house number: "#24". */
export function formatStoreCode(code) {
  return `#${code}`;
}

/** Joins a product's codes and names for a subtitle: "SKU 10010 · Solvera · Soft drinks". */
export function formatProductDetails({ sku, brand, category }) {
  return [`SKU ${sku}`, brand, category].filter(Boolean).join(' · ');
}

/**
 * Formats the decimal string `amount` in the ISO 4217 `currency`: "$21.50", "n/a" for null,
 * "+$1.50" with `isSigned`, and "$1,920" with `isRounded`.
 */
export function formatMoney(
  amount,
  currency,
  { isSigned = false, isRounded = false } = {},
) {
  if (isMissing(amount)) {
    return NOT_APPLICABLE;
  }
  const value = Number(amount);
  const magnitude = isRounded ? Math.round(Math.abs(value)) : Math.abs(value);
  const options = { style: 'currency', currency };
  // A fractional amount keeps its decimals even in a currency without minor units.
  if (isRounded || !Number.isInteger(magnitude)) {
    options.minimumFractionDigits = isRounded ? 0 : 2;
    options.maximumFractionDigits = options.minimumFractionDigits;
  }
  return (
    getSignPrefix(Math.sign(value) * magnitude, isSigned) +
    applyNumberFormat(magnitude, options)
  );
}

/** Formats `meters`: "40 m", "1.2 km". */
export function formatDistance(meters) {
  const wholeMeters = Math.round(meters);
  return wholeMeters < 1000
    ? `${formatNumber(wholeMeters)} m`
    : `${formatNumber(roundToTenth(wholeMeters / 1000))} km`;
}

/** Formats `seconds`, rounded down: "45 s", "26 min", "1 h 5 min", "2 h". */
export function formatDuration(seconds) {
  if (seconds < 60) {
    return `${Math.max(0, Math.floor(seconds))} s`;
  }
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return [hours && `${formatNumber(hours)} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** Formats the time of day of `timestamp`, a Date or ISO string: "9:18 AM". */
export function formatTime(timestamp) {
  return applyDateFormat(new Date(timestamp), {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** Formats `timestamp`, a Date or ISO string: "Jan 12, 2027, 9:18 AM". */
export function formatDateTime(timestamp) {
  return `${formatDate(toCalendarDate(new Date(timestamp)))}, ${formatTime(timestamp)}`;
}

const formatCalendarDate = (calendarDate, options) =>
  applyDateFormat(parseCalendarDate(calendarDate), options);

/** Formats `calendarDate`: "Jan 12". */
export function formatShortDate(calendarDate) {
  return formatCalendarDate(calendarDate, { day: 'numeric', month: 'short' });
}

/** Formats `calendarDate`: "Jan 12, 2027". */
export function formatDate(calendarDate) {
  return formatCalendarDate(calendarDate, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

/** Formats `calendarDate`: "Tuesday, January 12". */
export function formatLongDate(calendarDate) {
  return formatCalendarDate(calendarDate, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
}

/** Formats the day of the week of `calendarDate`: "Tue". */
export function formatWeekday(calendarDate) {
  return formatCalendarDate(calendarDate, { weekday: 'short' });
}

/** Formats `calendarDate` as seen from the calendar date `today`: "Yesterday", "Tuesday, January 12". */
export function formatRelativeDate(calendarDate, today) {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, calendarDate)] ??
    formatLongDate(calendarDate)
  );
}

/** Formats a past `timestamp` as seen from the Date `now`: "just now", "5 min ago", "3 days ago". */
export function formatRelativeTime(timestamp, now) {
  const date = new Date(timestamp);
  const minutes = Math.floor((now - date) / MINUTE_MS);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < 60) {
    return `${minutes} min ago`;
  }
  const dayCount = countDaysBetween(toCalendarDate(date), toCalendarDate(now));
  if (minutes < 24 * 60 || dayCount === 0) {
    return `${Math.floor(minutes / 60)} h ago`;
  }
  return dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`;
}

/** Returns the first character of the first two words of `name`: "NM" for "Northgate Market". */
export function formatInitials(name) {
  return name
    .split(/\s+/)
    .map(word => word.match(/[\p{L}\p{N}]/u)?.[0])
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
