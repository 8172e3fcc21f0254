import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';

import { insertRows } from '../../testing/insertRows.js';
import { registerDevice } from '../../testing/testDevices.js';
import { startTestServer } from '../../testing/testServer.js';

const ALERT = { fundId: 'HKE', condition: 'gte', threshold: '12.5', active: true };

describe('/alerts', () => {
  let server;
  let client;
  before(async () => {
    server = await startTestServer();
    await insertRows(server.pool, 'schemes', [{ id: 'S', name_en: 'Scheme' }]);
    await insertRows(server.pool, 'funds', [{ id: 'HKE', scheme_id: 'S', name_en: 'Equity Fund' }]);
  });
  beforeEach(async () => ({ client } = await registerDevice(server)));
  after(() => server.close());

  const putAlert = (id, overrides) => client.put(`/alerts/${id}`).send({ ...ALERT, ...overrides });
  const putAlerts = (length, overrides) =>
    Promise.all(Array.from({ length }, () => putAlert(randomUUID(), overrides)));
  const listAlerts = async () => (await client.get('/alerts').expect(200)).body.items;
  const listRefusals = (responses) =>
    responses.filter(({ ok }) => !ok).map(({ status, body }) => `${status} ${body.code}`);

  it('creates, edits and deletes an alert idempotently', async () => {
    const id = randomUUID();
    const expected = { ...ALERT, id, threshold: '12.5000', lastTriggeredDate: null };
    await putAlert(id).expect(200, expected);
    await putAlert(id).expect(200, expected);

    const changes = { condition: 'pctMove', threshold: '1.50', active: false };
    await putAlert(id, changes).expect(200);
    assert.deepEqual(await listAlerts(), [{ ...expected, ...changes }]);

    await client.delete(`/alerts/${id}`).expect(204);
    await client.delete(`/alerts/${id}`).expect(204);
    assert.deepEqual(await listAlerts(), []);
  });

  it("does not list, edit or delete another device's alert", async () => {
    const { body: alert } = await putAlert(randomUUID());
    const { client: otherClient } = await registerDevice(server);
    await otherClient.get('/alerts').expect(200, { items: [] });
    await otherClient
      .put(`/alerts/${alert.id}`)
      .send({ ...ALERT, active: false })
      .expect(200);
    await otherClient.delete(`/alerts/${alert.id}`).expect(204);
    assert.deepEqual(await listAlerts(), [alert]);
  });

  it('allows exactly 20 active alerts under concurrent requests', async () => {
    assert.deepEqual(listRefusals(await putAlerts(30)), Array(10).fill('409 activeAlertLimitReached'));
    const alerts = await listAlerts();
    assert.equal(alerts.length, 20);

    await putAlert(alerts[0].id, { threshold: '13' }).expect(200);
    await putAlert(alerts[0].id, { active: false }).expect(200);
    await putAlert(randomUUID()).expect(200);
    await putAlert(alerts[0].id, { active: true }).expect(409);
  });

  it('allows 100 alerts in total, and still edits them', async () => {
    assert.deepEqual(listRefusals(await putAlerts(101, { active: false })), ['409 alertLimitReached']);
    const [alert] = await listAlerts();
    await putAlert(alert.id).expect(200);
  });

  it('refuses an invalid ID, threshold or fund', async () => {
    await putAlert('1').expect(400);
    await putAlert(randomUUID(), { threshold: '0' }).expect(400);
    await putAlert(randomUUID(), { condition: 'pctMove', threshold: '101' }).expect(400);
    await putAlert(randomUUID(), { fundId: 'unknown' }).expect(404);
    assert.deepEqual(await listAlerts(), []);
  });
});
