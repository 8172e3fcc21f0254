import { calculatePercentChange } from '@banyan/domain/decimals';

import { calculateCalendarYearReturns, calculateTrailingReturns, selectPriceRange } from './performance.js';
import { findFund, listFunds, listPrices, listSchemes } from './queries.js';
import { loadFactsheetDetail, loadFactsheetSummaries } from '../factsheets/responses.js';
import { ApiError } from '../http/ApiError.js';

function formatFund(row) {
  return {
    id: row.id,
    schemeId: row.scheme_id,
    name_en: row.name_en,
    name_zh: row.name_zh,
    riskClass: row.risk_class,
    fundType: row.fund_type,
    currency: 'HKD',
    nav: row.nav,
    navDate: row.nav_date,
    dailyChangePercent: row.previous_nav && calculatePercentChange(row.previous_nav, row.nav),
  };
}

async function loadFundWithPrices(pool, fundId) {
  const row = await findFund(pool, fundId);
  if (!row) throw new ApiError('notFound');
  return { row, prices: await listPrices(pool, fundId) };
}

export async function loadFundList(context) {
  const [rows, schemes, getFactsheetSummary] = await Promise.all([
    listFunds(context.pool),
    listSchemes(context.pool),
    loadFactsheetSummaries(context),
  ]);
  return { items: rows.map((row) => ({ ...formatFund(row), ...getFactsheetSummary(row.id) })), schemes };
}

export async function loadFundDetail(context, fundId) {
  const { row, prices } = await loadFundWithPrices(context.pool, fundId);
  return {
    ...formatFund(row),
    ...(await loadFactsheetDetail(context, fundId)),
    objective_en: row.objective_en,
    objective_zh: row.objective_zh,
    launchDate: prices[0]?.date ?? null,
    calendarYearReturns: calculateCalendarYearReturns(prices),
    trailingReturns: calculateTrailingReturns(prices),
  };
}

export async function loadPriceRange({ pool }, fundId, range) {
  const { prices } = await loadFundWithPrices(pool, fundId);
  return { items: selectPriceRange(prices, range) };
}
