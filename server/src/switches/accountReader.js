import { buildOverview } from '../accounts/overview.js';
import { createPortfolioReader, getAccount } from '../accounts/portfolio.js';

/**
 * Returns `readAccount(database, { memberId, accountNo, now })`, which resolves to that item of `accounts` in
 * `GET /account`, or throws `notFound`. It queries only `database`, so a transaction needs no second connection.
 */
export function createAccountReader(pool) {
  const readPortfolio = createPortfolioReader(pool);
  return async (database, { memberId, accountNo, now }) => {
    const portfolio = await readPortfolio(database, { memberId, now });
    const accounts = [getAccount(portfolio, accountNo)];
    return buildOverview({ ...portfolio, accounts }, now.toISOString()).accounts[0];
  };
}
