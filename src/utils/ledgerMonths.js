import { addToDate, getMonth } from '@banyan/domain/dates';

import { getLocalDate } from './formatDates';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

/** Returns the route parameter `month` if it is valid, or else the current month. */
export const resolveMonth = (month) => (MONTH_PATTERN.test(month) ? month : getMonth(getLocalDate()));

export const addMonths = (month, months) => getMonth(addToDate(`${month}-01`, { months }));

export function getMonthRange(month) {
  const startDate = `${month}-01`;
  return { startDate, endDate: addToDate(startDate, { months: 1, days: -1 }) };
}
