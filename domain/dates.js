import { DateTime } from 'luxon';

export const BUSINESS_TIME_ZONE = 'Asia/Hong_Kong';

/** Returns the Hong Kong calendar date (`YYYY-MM-DD`) of `instant`, a Date. */
export function getBusinessDate(instant) {
  return DateTime.fromJSDate(instant, { zone: BUSINESS_TIME_ZONE }).toISODate();
}

/** Parses a calendar date (`YYYY-MM-DD`) in UTC, so that the host's time zone cannot shift it. */
export function parseCalendarDate(date) {
  return DateTime.fromISO(date, { zone: 'utc' });
}

/** Adds a Luxon `duration` such as `{ years: -1 }` to a calendar date. */
export function addToDate(date, duration) {
  return parseCalendarDate(date).plus(duration).toISODate();
}

/** Returns the month, `YYYY-MM`, of a calendar `date`. */
export function getMonth(date) {
  return date.slice(0, 'YYYY-MM'.length);
}
