import express from 'express';

import { calculateHistory } from './history.js';
import { mergeLedgers } from './ledger.js';
import { buildOverview } from './overview.js';
import { getAccount, loadPortfolio } from './portfolio.js';
import { readPriceSeries } from './queries.js';
import { readTransactionPage } from './transactionPages.js';
import { requireMember } from '../auth/requireMember.js';
import { createVersionedCache } from '../database/versionedCache.js';

const MAX_CACHED_FUND_COUNT = 1000;

export function createAccountRouter(context) {
  const { pool, clock } = context;
  const router = express.Router();
  const priceCache = createVersionedCache({ pool, topic: 'funds', maxEntries: MAX_CACHED_FUND_COUNT });
  const getPriceSeries = (fundId, priceVersion) =>
    priceCache.getAtVersion(priceVersion, fundId, () => readPriceSeries(pool, fundId));

  router.get('/account', requireMember(context), async ({ memberId }, response) => {
    const now = clock.now();
    const portfolio = await loadPortfolio(pool, { memberId, now }, getPriceSeries);
    response.json(buildOverview(portfolio, now.toISOString()));
  });

  router.get('/account/history', requireMember(context), async ({ memberId, query }, response) => {
    const portfolio = await loadPortfolio(pool, { memberId, now: clock.now() }, getPriceSeries);
    const accounts = query.accountNo ? [getAccount(portfolio, query.accountNo)] : portfolio.accounts;
    const ledger = mergeLedgers(accounts.map((account) => account.ledger));
    response.json({ items: calculateHistory(ledger, portfolio.valuation, query.period) });
  });

  router.get('/account/transactions', requireMember(context), async ({ memberId, query }, response) => {
    response.json(await readTransactionPage(pool, memberId, query));
  });

  return router;
}
