import express from 'express';

import { calculateHistory } from './history.js';
import { mergeLedgers } from './ledger.js';
import { buildOverview } from './overview.js';
import { createPortfolioReader, getAccount } from './portfolio.js';
import { readTransactionPage } from './transactionPages.js';
import { requireMember } from '../auth/requireMember.js';

export function createAccountRouter(context) {
  const { pool, clock } = context;
  const router = express.Router();
  const readPortfolio = createPortfolioReader(pool);

  router.get('/account', requireMember(context), async ({ memberId }, response) => {
    const now = clock.now();
    const portfolio = await readPortfolio(pool, { memberId, now });
    response.json(buildOverview(portfolio, now.toISOString()));
  });

  router.get('/account/history', requireMember(context), async ({ memberId, query }, response) => {
    const portfolio = await readPortfolio(pool, { memberId, now: clock.now() });
    const accounts = query.accountNo ? [getAccount(portfolio, query.accountNo)] : portfolio.accounts;
    const ledger = mergeLedgers(accounts.map((account) => account.ledger));
    response.json({ items: calculateHistory(ledger, portfolio.valuation, query.period) });
  });

  router.get('/account/transactions', requireMember(context), async ({ memberId, query }, response) => {
    response.json(await readTransactionPage(pool, memberId, query));
  });

  return router;
}
