import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import supertest from 'supertest';

import { assertResponseSchema } from '../../testing/assertResponseSchema.js';
import { spawnServer } from '../../testing/childProcesses.js';
import { insertRows } from '../../testing/insertRows.js';
import { startTestServer } from '../../testing/testServer.js';

const SCHEME = { id: 'S1', name_en: 'First Scheme', name_zh: '第一計劃' };
const EQUITY_PRICES = [
  { date: '2022-12-30', nav: '8.0000' },
  { date: '2023-12-29', nav: '10.0000' },
  { date: '2024-01-29', nav: '11.0000' },
  { date: '2024-02-28', nav: '12.5000' },
  { date: '2024-02-29', nav: '12.0000' },
];

const server = await startTestServer();
after(() => server.close());

async function insertFund(id, prices, columnOverrides) {
  await insertRows(server.pool, 'funds', [
    { id, scheme_id: 'S1', name_en: `${id} Fund`, ...columnOverrides },
  ]);
  for (const price of prices) await insertRows(server.pool, 'prices', [{ fund_id: id, ...price }]);
}

async function getValidatedBody(path) {
  const { body } = await server.guest.get(path).expect(200);
  await assertResponseSchema(path, body);
  return body;
}

async function getListedFund(fundId) {
  const { items } = await getValidatedBody('/funds');
  return items.find(({ id }) => id === fundId);
}

await insertRows(server.pool, 'schemes', [SCHEME]);
await insertFund('Unpriced', []);
await insertFund('New', [{ date: '2024-02-29', nav: '10.0000' }]);
await insertFund('Equity', EQUITY_PRICES, {
  name_zh: '股票基金',
  risk_class: 6,
  fund_type: 'equity',
  objective_en: 'Capital growth.',
});

test('GET /funds lists the schemes and each fund with its latest price and daily change', async () => {
  const { items, schemes } = await getValidatedBody('/funds');
  assert.deepEqual(schemes, [SCHEME]);
  assert.deepEqual(items[0], {
    id: 'Equity',
    schemeId: 'S1',
    name_en: 'Equity Fund',
    name_zh: '股票基金',
    riskClass: 6,
    fundType: 'equity',
    currency: 'HKD',
    nav: '12.0000',
    navDate: '2024-02-29',
    dailyChangePercent: '-4.00',
    factsheetUrl: null,
    factsheetDate: null,
    latestFactsheets: [],
  });
  assert.deepEqual(
    items.slice(1).map((fund) => [fund.id, fund.nav, fund.navDate, fund.dailyChangePercent]),
    [
      ['New', '10.0000', '2024-02-29', null],
      ['Unpriced', null, null, null],
    ],
  );
});

test('GET /funds/{id} adds the objective, launch date and returns', async () => {
  const fund = await getValidatedBody('/funds/Equity');
  assert.deepEqual([fund.objective_en, fund.objective_zh], ['Capital growth.', null]);
  assert.equal(fund.launchDate, '2022-12-30');
  assert.deepEqual(fund.calendarYearReturns, [{ year: 2023, rateOfReturn: '25.00' }]);
  assert.equal(fund.trailingReturns.find(({ period }) => period === 'YTD').rateOfReturn, '20.00');
});

test('a fund without prices has no launch date, returns or price range', async () => {
  const fund = await getValidatedBody('/funds/Unpriced');
  assert.deepEqual([fund.launchDate, fund.calendarYearReturns, fund.trailingReturns], [null, [], []]);
  assert.deepEqual(await getValidatedBody('/funds/Unpriced/prices?range=1Y'), { items: [] });
});

test('a price range ends on the latest price date and includes its start date', async () => {
  for (const [range, priceCount] of Object.entries({ '1M': 3, '6M': 4, '1Y': 4, '5Y': 5, Max: 5 })) {
    const { items } = await getValidatedBody(`/funds/Equity/prices?range=${range}`);
    assert.deepEqual(items, EQUITY_PRICES.slice(-priceCount), range);
  }
});

test('an unknown fund is a 404, and an invalid ID or range is a 400', async () => {
  await server.guest.get('/funds/Missing').expect(404);
  await server.guest.get('/funds/Missing/prices?range=1M').expect(404);
  await server.guest.get('/funds/%00').expect(400);
  await server.guest.get(`/funds/${'x'.repeat(65)}`).expect(400);
  await server.guest.get('/funds/Equity/prices?range=2Y').expect(400);
  await server.guest.get('/funds/Equity/prices').expect(400);
});

test('the schema assertion rejects a numeric price', async () => {
  const body = { items: [{ date: '2024-02-29', nav: 12 }] };
  await assert.rejects(assertResponseSchema('/funds/Equity/prices', body), /nav must be string/);
});

test('a body is compressed only for a client that accepts gzip', async () => {
  const getFunds = (encoding) => server.guest.get('/funds').set('Accept-Encoding', encoding);
  const compressed = await getFunds('br, gzip').expect('Content-Encoding', 'gzip');
  for (const encoding of ['identity', 'gzip;q=0', '']) {
    const { headers } = await getFunds(encoding)
      .expect('Vary', /Accept-Encoding/)
      .expect(200, compressed.body);
    assert.equal(headers['content-encoding'], undefined);
  }
});

test('an ETag gives 304 until a price changes, and the first request after that is current', async () => {
  await insertFund('Updated', [{ date: '2024-02-29', nav: '10.0000' }]);
  const paths = ['/funds', '/funds/Updated', '/funds/Updated/prices?range=Max'];
  const etags = {};
  for (const path of paths) {
    etags[path] = (await server.guest.get(path)).headers.etag;
    await server.guest.get(path).set('If-None-Match', etags[path]).expect(304);
  }
  await insertRows(server.pool, 'prices', [{ fund_id: 'Updated', date: '2024-03-01', nav: '10.1234' }]);
  for (const path of paths) {
    await server.guest
      .get(path)
      .set('If-None-Match', etags[path])
      .expect(200, /10\.1234/);
  }
  assert.equal((await getListedFund('Updated')).dailyChangePercent, '1.23');
});

for (const timeZone of ['Asia/Hong_Kong', 'America/Vancouver']) {
  test(`a server process in ${timeZone} keeps the price date 2024-02-29`, async () => {
    const child = await spawnServer({ ...server.environment, TZ: timeZone });
    const getBody = async (path) => (await supertest(child.url).get(path).expect(200)).body;
    try {
      assert.equal((await getBody('/funds')).items[0].navDate, '2024-02-29');
      assert.equal((await getBody('/funds/Equity')).trailingReturns[0].endDate, '2024-02-29');
      assert.deepEqual((await getBody('/funds/Equity/prices?range=Max')).items, EQUITY_PRICES);
    } finally {
      await child.stop();
    }
  });
}
