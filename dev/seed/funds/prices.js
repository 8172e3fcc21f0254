import { addToDate, parseCalendarDate } from '@banyan/domain/dates';

import { FUNDS } from './index.js';
import { generateMarketReturns, generateShocks, MARKET_DAY_COUNT } from './markets.js';

const LAUNCH_NAV = 10;
const DEFAULT_STRATEGY_LAUNCH_DATE = '2017-04-01';
// The seeded members' purchases need this much history, also under a clock that is set to the past.
const DEFAULT_STRATEGY_MIN_AGE_MONTHS = 78;
const FRIDAY = 5;

function listWeekdaysBefore(date, dayCount) {
  const weekdays = [];
  let day = parseCalendarDate(date);
  while (weekdays.length < dayCount) {
    day = day.minus({ days: 1 });
    if (day.weekday <= FRIDAY) weekdays.push(day.toISODate());
  }
  return weekdays.reverse();
}

function getLaunchDate({ isDefaultStrategy, ageMonths = 300 }, today) {
  if (!isDefaultStrategy) return addToDate(today, { months: -ageMonths });
  const latestLaunchDate = addToDate(today, { months: -DEFAULT_STRATEGY_MIN_AGE_MONTHS });
  return latestLaunchDate < DEFAULT_STRATEGY_LAUNCH_DATE ? latestLaunchDate : DEFAULT_STRATEGY_LAUNCH_DATE;
}

/**
 * Returns the rows of the `prices` import, up to the last weekday before `today`. A fund's `priceModel` has
 * its market `weights` and its `trackingError` in percent a year. The daily returns are counted back from
 * the latest date, so performance is about the same for any `today`.
 */
export function generatePrices(today) {
  const dates = listWeekdaysBefore(today, MARKET_DAY_COUNT);
  const marketReturns = generateMarketReturns();
  return FUNDS.flatMap(({ id, priceModel }) => {
    const launchDate = getLaunchDate(priceModel, today);
    const launchIndex = dates.findIndex((date) => date >= launchDate);
    const weights = Object.entries(priceModel.weights);
    const shocks = generateShocks(id);
    const getLogReturn = (dayIndex) =>
      weights.reduce(
        (total, [market, weight]) => total + weight * marketReturns[market][dayIndex],
        priceModel.trackingError * shocks[dayIndex],
      );
    let nav = LAUNCH_NAV;
    return dates.slice(launchIndex).map((date, offset) => {
      if (offset > 0) nav *= Math.exp(getLogReturn(launchIndex + offset));
      return { fund_id: id, date, nav: nav.toFixed(4) };
    });
  });
}
