import { addToDate, BUSINESS_TIME_ZONE, parseCalendarDate } from '@banyan/domain/dates';
import { DateTime } from 'luxon';

const FRIDAY = 5;

const holidaysByYear = new Map();

async function getGeneralHolidays(year) {
  if (!holidaysByYear.has(year)) {
    // The package holds every country's rules; a static import would slow each back-office command's start.
    const { default: Holidays } = await import('date-holidays');
    const holidays = new Holidays('HK', { types: ['public'] }).getHolidays(year);
    holidaysByYear.set(year, new Set(holidays.map(({ date }) => date.slice(0, 'YYYY-MM-DD'.length))));
  }
  return holidaysByYear.get(year);
}

async function isBusinessDay(date, nonDealingDates) {
  const { weekday, year } = parseCalendarDate(date);
  return weekday <= FRIDAY && !nonDealingDates.includes(date) && !(await getGeneralHolidays(year)).has(date);
}

/** Resolves to the first business day on or after `startDate`. */
export async function findBusinessDay(startDate, nonDealingDates) {
  let date = startDate;
  while (!(await isBusinessDay(date, nonDealingDates))) date = addToDate(date, { days: 1 });
  return date;
}

/** Resolves to the dealing date of an instruction. `cutoffTime` is `HH:mm` in Hong Kong, and is itself late. */
export function calculateDealingDate(receivedAt, { cutoffTime, nonDealingDates }) {
  const localTime = DateTime.fromJSDate(receivedAt, { zone: BUSINESS_TIME_ZONE });
  const isLate = localTime.toISOTime() >= cutoffTime;
  return findBusinessDay(addToDate(localTime.toISODate(), { days: isLate ? 1 : 0 }), nonDealingDates);
}
