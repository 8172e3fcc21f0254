import { addToDate, parseCalendarDate } from '@banyan/domain/dates';
import { calculatePercentChange, roundDecimal } from '@banyan/domain/decimals';

// In this module `prices` is one fund's `[{ date, nav }]`, sorted by date, ascending.

const TRAILING_PERIODS = ['1M', '6M', 'YTD', '1Y', '5Y', 'Max'];
const MONTH_COUNTS = { '1M': 1, '6M': 6, '1Y': 12, '5Y': 60 };

const getYear = (date) => parseCalendarDate(date).year;
const getYearEnd = (year) => `${year}-12-31`;
const findNavOnOrBefore = (prices, date) => prices.findLast((price) => price.date <= date)?.nav;

function getPeriodStart(prices, period) {
  const endDate = prices.at(-1).date;
  if (period === 'Max') return prices[0].date;
  if (period === 'YTD') return getYearEnd(getYear(endDate) - 1);
  return addToDate(endDate, { months: -MONTH_COUNTS[period] });
}

/** A fixed period has its nominal length, so that 1Y equals the price change across a leap day too. */
function countYears(period, startDate, endDate) {
  if (period in MONTH_COUNTS) return MONTH_COUNTS[period] / 12;
  return parseCalendarDate(endDate).diff(parseCalendarDate(startDate), 'years').years;
}

/** Returns the prices of the period `range` that ends on the latest price date, both ends included. */
export function selectPriceRange(prices, range) {
  if (prices.length === 0) return [];
  const startDate = getPeriodStart(prices, range);
  return prices.filter((price) => price.date >= startDate);
}

/** Returns the periods that end on the latest price date, except those that start before the first. */
export function calculateTrailingReturns(prices) {
  if (prices.length < 2) return [];
  const { date: endDate, nav: endNav } = prices.at(-1);
  return TRAILING_PERIODS.flatMap((period) => {
    const startDate = getPeriodStart(prices, period);
    const startNav = findNavOnOrBefore(prices, startDate);
    if (!startNav) return [];
    const yearCount = countYears(period, startDate, endDate);
    const rateOfReturn =
      yearCount > 1
        ? roundDecimal(((Number(endNav) / Number(startNav)) ** (1 / yearCount) - 1) * 100)
        : calculatePercentChange(startNav, endNav);
    return { period, startDate, endDate, rateOfReturn, annualised: yearCount >= 1 };
  });
}

/** Returns each year, ascending, whose 31 December and previous 31 December are within the price history. */
export function calculateCalendarYearReturns(prices) {
  if (prices.length === 0) return [];
  const yearReturns = [];
  for (let year = getYear(prices[0].date) + 1; getYearEnd(year) <= prices.at(-1).date; year += 1) {
    const startNav = findNavOnOrBefore(prices, getYearEnd(year - 1));
    const endNav = findNavOnOrBefore(prices, getYearEnd(year));
    yearReturns.push({ year, rateOfReturn: calculatePercentChange(startNav, endNav) });
  }
  return yearReturns;
}
