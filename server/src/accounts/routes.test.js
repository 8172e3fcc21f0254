import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import supertest from 'supertest';

import {
  buildTransaction,
  MEMBER_ID,
  OTHER_MEMBER_ID,
  startAccountServer,
} from '../../testing/accountFixtures.js';
import { spawnServer } from '../../testing/childProcesses.js';
import { insertRows } from '../../testing/insertRows.js';
import { waitUntil } from '../../testing/waitUntil.js';
import { createSession } from '../auth/sessions.js';
import { runInTransaction } from '../database/pool.js';

const LIST_PATHS = ['/account/history', '/account/transactions'];

let server;
before(async () => (server = await startAccountServer()));
after(() => server.close());
beforeEach(() =>
  server.replaceData({
    prices: { equity: { '2023-06-01': 10, '2024-02-29': 11 } },
    transactions: [buildTransaction('2024-01-10', 1000, 100)],
  }),
);

test('every endpoint needs a session', async () => {
  for (const path of ['/account', ...LIST_PATHS]) await server.guest.get(path).expect(401);
});

test('another member gets nothing from any endpoint', async () => {
  const otherMember = await server.signIn(OTHER_MEMBER_ID);
  const { body } = await otherMember.get('/account').expect(200);
  assert.deepEqual([body.member.id, body.totalBalance, body.accounts], [OTHER_MEMBER_ID, '0.00', []]);
  for (const path of LIST_PATHS) {
    assert.notDeepEqual((await server.member.get(`${path}?accountNo=A1`).expect(200)).body.items, []);
    assert.deepEqual((await otherMember.get(path).expect(200)).body.items, []);
    const unknownAccountResponse = await otherMember.get(`${path}?accountNo=A9`).expect(404);
    await otherMember.get(`${path}?accountNo=A1`).expect(404, unknownAccountResponse.body);
  }
});

test('instances in any time zone show a corrected price and a back-dated transaction at once', async (context) => {
  const { accessToken } = await createSession(server.pool, { memberId: MEMBER_ID, now: new Date() });
  const instances = [];
  for (const timeZone of ['Asia/Hong_Kong', 'America/Vancouver']) {
    const instance = await spawnServer({ ...server.environment, TZ: timeZone });
    context.after(() => instance.stop());
    instances.push(instance);
  }
  async function assertFigures(totalBalance, startDate) {
    for (const { url } of instances) {
      const { body } = await supertest(url).get('/account').auth(accessToken, { type: 'bearer' }).expect(200);
      assert.deepEqual(
        [body.totalBalance, body.accounts[0].rorPeriodStart, body.valuationDate, body.holdings[0].navDate],
        [totalBalance, startDate, '2024-02-29', '2024-02-29'],
      );
    }
  }

  await assertFigures('1100.00', '2024-01-10');
  await server.pool.query(`UPDATE prices SET nav = 12 WHERE date = '2024-02-29'`);
  await assertFigures('1200.00', '2024-01-10');
  await insertRows(server.pool, 'transactions', [buildTransaction('2023-06-01', 500, 50)]);
  await assertFigures('1800.00', '2023-06-01');
});

test('concurrent writers of one account are both counted', async () => {
  let secondInsert;
  await runInTransaction(server.pool, async (client) => {
    await insertRows(client, 'transactions', [buildTransaction('2024-01-11', 100, 10)]);
    secondInsert = insertRows(server.pool, 'transactions', [buildTransaction('2024-01-12', 10, 1)]);
    await waitUntil(async () => {
      const { rowCount } = await server.pool.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount > 0;
    });
  });
  await secondInsert;
  const { body } = await server.member.get('/account').expect(200);
  assert.equal(body.holdings[0].units, '111.0000');
});
