import { getBusinessDate } from '@banyan/domain/dates';

import { seedFactsheets } from './factsheets/index.js';
import { FUNDS, SCHEMES } from './funds/index.js';
import { generatePrices } from './funds/prices.js';
import { importRows } from './importRows.js';
import { ACCOUNTS } from './members/accounts.js';
import { generateDirections, generateTransactions } from './members/histories.js';
import { MEMBERS } from './members/index.js';
import { seedNews } from './news/index.js';
import { seedSeminars } from './seminars/index.js';
import { TEST_PASSWORD } from './testLogins.js';
import { hashPassword } from '../../server/src/auth/passwords.js';

/** Fills an empty, migrated database through the importers. `context` is `{ config, pool, clock }`. */
export async function seedDatabase(context) {
  const today = getBusinessDate(context.clock.now());
  const prices = generatePrices(today);
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const rowsByType = {
    schemes: SCHEMES,
    funds: FUNDS.map(({ priceModel, ...columns }) => columns),
    prices,
    members: MEMBERS.map((member) => ({ ...member, password_hash: passwordHash })),
    accounts: ACCOUNTS.map(({ history, ...columns }) => columns),
    transactions: generateTransactions(today, prices),
    directions: generateDirections(today),
  };
  for (const [type, rows] of Object.entries(rowsByType)) await importRows(context, type, rows);

  await seedFactsheets(context);
  await seedSeminars(context);
  await seedNews(context);
}
