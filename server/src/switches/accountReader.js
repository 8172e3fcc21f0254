import { buildOverview } from '../accounts/overview.js';
import { getAccount, loadPortfolio } from '../accounts/portfolio.js';
import { readPriceSeries } from '../accounts/queries.js';
import { createVersionedCache } from '../database/versionedCache.js';

const MAX_CACHED_FUND_COUNT = 1000;

/**
 * Returns `readAccount(database, { memberId, accountNo, now })`, which resolves to that item of `accounts` in
 * `GET /account`, or throws `notFound`. It queries only `database`, so a transaction needs no second connection.
 */
export function createAccountReader(pool) {
  const priceCache = createVersionedCache({ pool, topic: 'funds', maxEntries: MAX_CACHED_FUND_COUNT });
  return async (database, { memberId, accountNo, now }) => {
    const portfolio = await loadPortfolio(database, { memberId, now }, (fundId, priceVersion) =>
      priceCache.getAtVersion(priceVersion, fundId, () => readPriceSeries(database, fundId)),
    );
    const accounts = [getAccount(portfolio, accountNo)];
    return buildOverview({ ...portfolio, accounts }, now.toISOString()).accounts[0];
  };
}
