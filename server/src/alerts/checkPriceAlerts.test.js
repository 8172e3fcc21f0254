import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';

import { addToDate } from '@banyan/domain/dates';

import { checkPriceAlerts } from './checkPriceAlerts.js';
import { deleteSupersededNotifications } from './queries.js';
import { importRows } from '../../../dev/seed/importRows.js';
import { registerDevice } from '../../testing/testDevices.js';
import { startTestServer } from '../../testing/testServer.js';

describe('price alerts on a price import', () => {
  let server;
  let device;
  let fundId;
  let fundCount = 0;
  before(async () => {
    server = await startTestServer();
    await importRows(server, 'schemes', [{ id: 'S', name_en: 'Scheme' }]);
  });
  beforeEach(async () => {
    server.clock.setTime('2026-03-04T00:30:00+08:00');
    fundCount += 1;
    fundId = `F${fundCount}`;
    await importRows(server, 'funds', [
      { id: fundId, scheme_id: 'S', name_en: 'Equity Fund', name_zh: '股票基金' },
    ]);
    device = await registerDevice(server);
  });
  after(() => server.close());

  const createAlert = (condition, threshold, active = true) =>
    device.client.put(`/alerts/${randomUUID()}`).send({ fundId, condition, threshold, active }).expect(200);
  const importPrices = (navsByDate, options) =>
    importRows(
      server,
      'prices',
      Object.entries(navsByDate).map(([date, nav]) => ({ fund_id: fundId, date, nav })),
      options,
    );
  const listPayloadValues = async (key) =>
    (await device.listMessages()).map(({ payload }) => payload[key]).sort();
  const getLastTriggeredDate = async () =>
    (await device.client.get('/alerts')).body.items[0].lastTriggeredDate;

  it("checks only the fund's newest price when years of prices are imported at once", async () => {
    await createAlert('gte', '11');
    await createAlert('lte', '10.5');
    const history = Array.from({ length: 1000 }, (_, index) => [
      addToDate('2026-03-02', { days: -index }),
      '11',
    ]);
    await importPrices({ '2026-03-03': '10.5', ...Object.fromEntries(history) });
    assert.deepEqual(await listPayloadValues('condition'), ['lte']);
    assert.deepEqual(await listPayloadValues('navDate'), ['2026-03-03']);
  });

  for (const [condition, nav, reachedThreshold, missedThreshold] of [
    ['gte', '10.2', '10.2000', '10.2001'],
    ['lte', '9.8', '9.8000', '9.7999'],
    ['pctMove', '10.2', '1.9900', '2'],
    ['pctMove', '9.8', '1.9900', '2'],
  ]) {
    it(`triggers an active ${condition} alert at ${reachedThreshold}, not ${missedThreshold}, when 10 becomes ${nav}`, async () => {
      await createAlert(condition, reachedThreshold);
      await createAlert(condition, reachedThreshold, false);
      await createAlert(condition, missedThreshold);
      await importPrices({ '2026-02-27': '10', '2026-03-02': nav });
      assert.deepEqual(await listPayloadValues('threshold'), [reachedThreshold]);
    });
  }

  it("ignores a fund's first price as a move, an older price and a dry run", async () => {
    await createAlert('pctMove', '0.01');
    await importPrices({ '2026-03-02': '10' });
    await createAlert('gte', '1');
    await importPrices({ '2026-02-27': '10.1' });
    await importPrices({ '2026-03-03': '10.2' }, { isDryRun: true });
    assert.deepEqual(await device.listMessages(), []);
  });

  it('notifies once per Hong Kong day and once per price date', async () => {
    await createAlert('gte', '10');
    await importPrices({ '2026-03-02': '10' });
    assert.equal(await getLastTriggeredDate(), '2026-03-04');

    server.clock.advance({ days: 1 });
    await importPrices({ '2026-03-02': '10.1' });
    assert.deepEqual(await listPayloadValues('navDate'), ['2026-03-02']);

    await importPrices({ '2026-03-03': '10.2' });
    server.clock.advance({ hours: 23 });
    await importPrices({ '2026-03-04': '10.3' });
    assert.deepEqual(await listPayloadValues('navDate'), ['2026-03-02', '2026-03-03']);

    await deleteSupersededNotifications(server.pool, new Date('2027-01-01'));
    assert.equal(await getLastTriggeredDate(), '2026-03-05');
  });

  it('notifies once under concurrent checks', async () => {
    await importPrices({ '2026-03-02': '10' });
    await createAlert('gte', '10');
    const checkAlerts = () => checkPriceAlerts(server.pool, { fundIds: [fundId], now: server.clock.now() });
    const messageCounts = await Promise.all(Array.from({ length: 4 }, checkAlerts));
    assert.deepEqual(messageCounts.sort(), [0, 0, 0, 1]);
  });

  it("renders the message in the device's current language", async () => {
    await createAlert('lte', '9.9');
    await createAlert('pctMove', '1.5');
    await importPrices({ '2026-03-02': '10', '2026-03-03': '9.8' });
    const listTexts = async () =>
      (await device.listMessages()).map(({ title, body }) => `${title} | ${body}`).sort();
    assert.deepEqual(await listTexts(), [
      'Price alert: Equity Fund | The unit price moved -2.00% to HK$9.8000 on 3 Mar 2026, beyond your ±1.50% alert.',
      'Price alert: Equity Fund | The unit price was HK$9.8000 on 3 Mar 2026, at or below HK$9.9000.',
    ]);
    await device.update({ language: 'zh-Hant' });
    assert.deepEqual(await listTexts(), [
      '價格提示：股票基金 | 2026年3月3日的單位價格為 HK$9.8000，單日變動 -2.00%，超出你設定的 ±1.50%。',
      '價格提示：股票基金 | 2026年3月3日的單位價格為 HK$9.8000，達到或低於 HK$9.9000。',
    ]);
  });
});
