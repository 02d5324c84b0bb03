// A calendar date is `yyyy-MM-dd` text. It converts to and from local time only, never UTC,
// and two of them compare correctly with `<` and `===`.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the calendar date of the Date `date` in the device's time zone. */
export function toCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

function createZoneFormatter(timeZone) {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit' };
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch (error) {
    if (!(error instanceof RangeError)) {
      throw error;
    }
    return new Intl.DateTimeFormat('en-US', options);
  }
}

/**
 * Returns the calendar date of the Date `date` in the IANA zone `timeZone`, or in the device's zone
 * when `timeZone` is newer than the device's time zone database.
 */
export function toCalendarDateInZone(date, timeZone) {
  const [month, day, year] = createZoneFormatter(timeZone)
    .format(date)
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the Date at the local start of `calendarDate`. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

/** Returns whether `value` is `yyyy-MM-dd` text for a date that exists. */
export function isCalendarDate(value) {
  return (
    typeof value === 'string' &&
    CALENDAR_DATE_PATTERN.test(value) &&
    isValid(parseISO(value))
  );
}

/** Returns the calendar date `dayCount` days after `calendarDate`; `dayCount` may be negative. */
export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Returns the days from `startDate` to `endDate`: 0 when equal, negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Orders two calendar dates, earlier first. `localeCompare` is a native call on Hermes. */
export function compareDates(a, b) {
  return Number(a > b) - Number(a < b);
}

/** Returns the seven calendar dates, Monday first, of the week that contains `calendarDate`. */
export function listWeekDates(calendarDate) {
  const monday = toCalendarDate(startOfISOWeek(parseISO(calendarDate)));
  return Array.from({ length: 7 }, (_, index) =>
    addCalendarDays(monday, index),
  );
}
