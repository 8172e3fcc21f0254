import { insertMembers, insertRows } from './insertRows.js';
import { startTestServer } from './testServer.js';

export const MEMBER_ID = 'M1';
export const OTHER_MEMBER_ID = 'M2';
export const FUND_IDS = ['bond', 'equity', 'growth'];

let transactionCount = 0;

/** Returns a row of `transactions`: by default a contribution to account A1 and the fund `equity`. */
export function buildTransaction(date, amount, units, columnOverrides) {
  transactionCount += 1;
  return {
    id: `T${transactionCount}`,
    account_no: 'A1',
    date,
    kind: 'contribution',
    contribution_source: 'employeeMandatory',
    fund_id: 'equity',
    amount,
    units,
    contribution_period: null,
    ...columnOverrides,
  };
}

/** Inserts one scheme with the funds FUND_IDS, and two members without accounts. */
export async function insertAccountReferenceData(pool) {
  await insertRows(pool, 'schemes', [{ id: 'S1', name_en: 'Scheme' }]);
  await insertRows(
    pool,
    'funds',
    FUND_IDS.map((id) => ({ id, scheme_id: 'S1', name_en: id })),
  );
  await insertMembers(pool, [MEMBER_ID, OTHER_MEMBER_ID]);
}

/**
 * Replaces all accounts, prices, transactions and directions.
 * `accounts` is `{ [accountNo]: columnOverrides }` and `prices` is `{ [fundId]: { [date]: nav } }`.
 */
async function replaceAccountData(
  pool,
  { accounts = { A1: {} }, prices = {}, transactions = [], directions = [] },
) {
  await pool.query(
    'DELETE FROM directions; DELETE FROM transactions; DELETE FROM prices; DELETE FROM accounts',
  );
  const rowsByTable = {
    accounts: Object.entries(accounts).map(([accountNo, columnOverrides]) => ({
      account_no: accountNo,
      member_id: MEMBER_ID,
      scheme_id: 'S1',
      type: 'contribution',
      employer_name: null,
      vesting_percent: 100,
      ...columnOverrides,
    })),
    prices: Object.entries(prices).flatMap(([fundId, navsByDate]) =>
      Object.entries(navsByDate).map(([date, nav]) => ({ fund_id: fundId, date, nav })),
    ),
    transactions,
    directions,
  };
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    if (rows.length > 0) await insertRows(pool, tableName, rows);
  }
}

/** As `startTestServer`, with the reference data and `member`, a client that is signed in as MEMBER_ID. */
export async function startAccountServer(options) {
  const server = await startTestServer(options);
  await insertAccountReferenceData(server.pool);
  const member = await server.signIn(MEMBER_ID);
  const replaceData = (data) => replaceAccountData(server.pool, data);
  return {
    ...server,
    member,
    replaceData,
    /** Replaces the data and resolves to the body of `GET /account`. */
    async loadOverview(data) {
      await replaceData(data);
      return (await member.get('/account').expect(200)).body;
    },
  };
}
