import { buildLedger } from './ledger.js';
import { readMemberAccounts, readPriceSeries } from './queries.js';
import { createVersionedCache } from '../database/versionedCache.js';
import { ApiError } from '../http/ApiError.js';

const MAX_CACHED_FUND_COUNT = 1000;

function mapAccountRow(row) {
  return {
    accountNo: row.account_no,
    schemeId: row.scheme_id,
    type: row.type,
    employerName: row.employer_name,
    vestingPercent: row.vesting_percent,
    directionStrategy: row.strategy,
    directionEffectiveDate: row.effective_date,
    direction: row.direction ?? [],
    ledger: buildLedger(row.summaries ?? []),
  };
}

/** Returns the prices of every fund in the accounts' transactions, and the latest day that has one. */
async function loadValuation(accounts, loadPriceSeries) {
  const prices = new Map();
  for (const { ledger } of accounts) {
    for (const { fundId } of ledger.funds) {
      if (!prices.has(fundId)) prices.set(fundId, await loadPriceSeries(fundId));
    }
  }
  const latestDays = [...prices.values()].map((series) => series.days.at(-1));
  return { prices, valuationDay: prices.size === 0 ? null : Math.max(...latestDays) };
}

/**
 * Loads `{ member, accounts, valuation }`, from which all of a member's figures are computed.
 * `loadPriceSeries(fundId, priceVersion)` resolves to a fund's prices.
 */
async function loadPortfolio(database, { memberId, now }, loadPriceSeries) {
  const rows = await readMemberAccounts(database, { memberId, now });
  if (rows.length === 0) throw new ApiError('notFound');
  const [{ name_en, name_zh, price_version: priceVersion }] = rows;
  const accounts = rows.filter((row) => row.account_no !== null).map(mapAccountRow);
  const valuation = await loadValuation(accounts, (fundId) => loadPriceSeries(fundId, priceVersion));
  return { member: { id: memberId, name_en, name_zh }, accounts, valuation };
}

/**
 * Returns `readPortfolio(database, { memberId, now })`, which is `loadPortfolio` with cached prices. It queries
 * only `database`, which is `pool` or the client of a transaction.
 */
export function createPortfolioReader(pool) {
  const createPriceCache = () =>
    createVersionedCache({ pool, topic: 'funds', maxEntries: MAX_CACHED_FUND_COUNT });
  // A transaction must not await a load that is queued on the pool: the load could be waiting for its connection.
  const poolCache = createPriceCache();
  const transactionCache = createPriceCache();
  return (database, request) => {
    const priceCache = database === pool ? poolCache : transactionCache;
    return loadPortfolio(database, request, (fundId, priceVersion) =>
      priceCache.getAtVersion(priceVersion, fundId, () => readPriceSeries(database, fundId)),
    );
  };
}

/** Returns the account `accountNo` of `portfolio`. Throws `notFound` where the member has no such account. */
export function getAccount(portfolio, accountNo) {
  const account = portfolio.accounts.find((candidate) => candidate.accountNo === accountNo);
  if (!account) throw new ApiError('notFound');
  return account;
}
