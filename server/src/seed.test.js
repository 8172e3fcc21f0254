import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { addToDate } from '@banyan/domain/dates';

import { generatePrices } from '../../dev/seed/funds/prices.js';
import { seedDatabase } from '../../dev/seed/index.js';
import { generateTransactions } from '../../dev/seed/members/histories.js';
import { TEST_LOGINS } from '../../dev/seed/testLogins.js';
import { startTestServer } from '../testing/testServer.js';

const DATE_CASES = [
  { name: '1 January', today: '2027-01-01', latestPriceDate: '2026-12-31' },
  { name: '29 February', today: '2028-02-29', latestPriceDate: '2028-02-28' },
  { name: 'Sunday 1 March', today: '2026-03-01', latestPriceDate: '2026-02-27' },
];

const listDistinct = (items, key) => [...new Set(items.map((item) => item[key]))].sort();
const getMaxReturn = ({ returns }) => returns.find(({ period }) => period === 'Max');

test('the same date gives the same transactions', () => {
  const generateRows = () => generateTransactions('2027-01-01', generatePrices('2027-01-01'));
  assert.deepEqual(generateRows(), generateRows());
});

for (const { name, today, latestPriceDate } of DATE_CASES) {
  describe(`the seed on ${name}`, () => {
    let server;
    before(async () => {
      server = await startTestServer({ now: `${today}T00:30:00+08:00` });
      await seedDatabase(server);
    });
    after(() => server.close());

    async function getAccount({ memberId }) {
      const client = await server.signIn(memberId);
      return (await client.get('/account').expect(200)).body;
    }

    test('the funds cover every risk class and name case, priced to the last weekday', async () => {
      const { items, schemes } = (await server.guest.get('/funds').expect(200)).body;
      assert.deepEqual(listDistinct(schemes, 'id'), ['BMT', 'BVS']);
      assert.equal(listDistinct(items, 'name_en').length, 24);
      assert.deepEqual(listDistinct(items, 'navDate'), [latestPriceDate]);
      assert.deepEqual(listDistinct(items, 'riskClass'), [1, 2, 3, 4, 5, 6, 7, null]);
      assert.equal(items.filter((fund) => fund.name_zh === null).length, 1);
      assert.equal(items.find(({ id }) => id === 'BMT-APS').name_en.length, 60);
    });

    test('longHistory has three accounts and 20 years at 4 to 5% a year', async () => {
      const body = await getAccount(TEST_LOGINS.longHistory);
      const { startDate, rateOfReturn } = getMaxReturn(body);
      assert.deepEqual(body.accounts.map(({ type }) => type).sort(), ['contribution', 'personal', 'tvc']);
      assert.ok(startDate <= addToDate(today, { years: -20 }), startDate);
      assert.ok(Number(rateOfReturn) > 4 && Number(rateOfReturn) < 5, rateOfReturn);
      assert.ok(body.accounts.some((account) => Number(account.vestedBalance) < Number(account.balance)));
      const { rows } = await server.pool.query(
        'SELECT DISTINCT kind FROM transactions JOIN accounts USING (account_no) WHERE member_id = $1',
        [body.member.id],
      );
      const expectedKinds = ['contribution', 'fee', 'rebate', 'switchIn', 'switchOut', 'transferIn'];
      assert.deepEqual(listDistinct(rows, 'kind'), expectedKinds);
    });

    test('newJoiner started last month and is at a loss', async () => {
      const { startDate, gain, rateOfReturn } = getMaxReturn(await getAccount(TEST_LOGINS.newJoiner));
      assert.equal(startDate.slice(0, 7), addToDate(today, { months: -1 }).slice(0, 7));
      assert.match(gain, /^-/);
      assert.match(rateOfReturn, /^-/);
    });

    test('defaultStrategy has a one-decimal split and a closed account', async () => {
      const { accounts } = await getAccount(TEST_LOGINS.defaultStrategy);
      const { direction } = accounts.find(({ directionStrategy }) => directionStrategy === 'dis');
      assert.deepEqual(listDistinct(direction, 'percent'), ['33.3', '66.7']);
      assert.equal(accounts.find(({ status }) => status === 'closed').balance, '0.00');
    });

    test('noTransactions has a direction and no holdings', async () => {
      const [{ direction, holdings }] = (await getAccount(TEST_LOGINS.noTransactions)).accounts;
      assert.deepEqual([direction.length, holdings.length], [2, 0]);
    });

    test('largeBalance has over HK$12,000,000 in eight funds, including the longest name', async () => {
      const { totalBalance, accounts } = await getAccount(TEST_LOGINS.largeBalance);
      assert.ok(Number(totalBalance) > 12_000_000, totalBalance);
      assert.equal(accounts[0].holdings.length, 8);
      assert.ok(accounts[0].holdings.some(({ fundId }) => fundId === 'BMT-APS'));
    });
  });
}
