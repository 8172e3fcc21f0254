import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { buildTransaction, startAccountServer } from '../../testing/accountFixtures.js';

const ALL_AMOUNTS = ['7.00', '6.00', '5.00', '300.50', '3.00', '2.00', '1.00'];

let server;
before(async () => {
  server = await startAccountServer();
  const january = { contribution_period: '2024-01' };
  await server.replaceData({
    accounts: { A1: {}, 'B/2 乙': {} },
    transactions: [
      buildTransaction('2024-01-10', 1, 1),
      buildTransaction('2024-02-29', 2, 1),
      buildTransaction('2024-02-29', 3, 1, { contribution_period: '2023-12' }),
      buildTransaction('2024-02-29', 100, 10, january),
      buildTransaction('2024-02-29', 200.5, 20.05, { ...january, contribution_source: 'employerMandatory' }),
      buildTransaction('2024-02-29', 5, 1, { kind: 'fee' }),
      buildTransaction('2024-02-29', 6, 1, { ...january, account_no: 'B/2 乙' }),
      buildTransaction('2024-03-01', 7, 1, { kind: 'withdrawal' }),
    ],
  });
});
after(() => server.close());

const requestPage = (query) => server.member.get('/account/transactions').query(query);

/** Follows `nextCursor` to the last page and resolves to every item's amount. */
async function listAmounts(query) {
  const { body } = await requestPage(query).expect(200);
  const laterAmounts = body.nextCursor ? await listAmounts({ ...query, cursor: body.nextCursor }) : [];
  return [...body.items.map((item) => item.amount), ...laterAmounts];
}

test('one item holds the parts of one account, dealing date, kind and payroll month', async () => {
  const { body } = await requestPage({}).expect(200);
  const { id, ...item } = body.items[3];
  assert.deepEqual(item, {
    accountNo: 'A1',
    date: '2024-02-29',
    kind: 'contribution',
    contributionPeriod: '2024-01',
    amount: '300.50',
    parts: [
      { contributionSource: 'employerMandatory', fundId: 'equity', amount: '200.50', units: '20.0500' },
      { contributionSource: 'employeeMandatory', fundId: 'equity', amount: '100.00', units: '10.0000' },
    ],
  });
  assert.equal(new Set(body.items.map((group) => group.id)).size, ALL_AMOUNTS.length);
});

test('every page size lists each item once and whole, newest first', async () => {
  for (const limit of [1, 2, 3, 4, 500]) assert.deepEqual(await listAmounts({ limit }), ALL_AMOUNTS);
  const { body } = await requestPage({ limit: ALL_AMOUNTS.length });
  assert.equal(body.nextCursor, null);
});

test('filters by account, kinds and inclusive dates across pages', async () => {
  assert.deepEqual(await listAmounts({ accountNo: 'B/2 乙' }), ['6.00']);
  assert.deepEqual(await listAmounts({ accountNo: 'A1', kind: 'rebate' }), []);
  assert.deepEqual(await listAmounts({ kind: 'fee,withdrawal', limit: 1 }), ['7.00', '5.00']);
  assert.deepEqual(await listAmounts('kind=fee,withdrawal'), ['7.00', '5.00']);
  assert.deepEqual(
    await listAmounts({ startDate: '2024-02-29', endDate: '2024-02-29', limit: 2 }),
    ALL_AMOUNTS.slice(1, -1),
  );
});

test('refuses an invalid filter, limit or cursor', async () => {
  for (const query of [
    { kind: 'bonus' },
    { startDate: '2023-02-29' },
    { endDate: '0000-01-01' },
    { limit: 0 },
    { limit: 501 },
    { cursor: 'invalid' },
    { cursor: Buffer.from('2024-13-01\0A1\0fee\0').toString('base64url') },
  ]) {
    const { status, body } = await requestPage(query);
    assert.deepEqual([status, body.code], [400, 'invalidRequest'], JSON.stringify(query));
  }
});
