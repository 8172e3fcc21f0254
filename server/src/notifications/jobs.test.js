import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';

import { deleteExpiredNotificationData } from './jobs.js';
import { insertMembers, insertRows } from '../../testing/insertRows.js';
import { enqueueStubMessage } from '../../testing/stubMessages.js';
import { registerDevice } from '../../testing/testDevices.js';
import { startTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';

describe('deleteExpiredNotificationData', () => {
  let server;
  before(async () => {
    server = await startTestServer({ now: '2026-03-02T01:00:00Z' });
    await insertMembers(server.pool, ['M1']);
  });
  after(() => server.close());

  async function runCleanupAfter(duration) {
    server.clock.advance(duration);
    await deleteExpiredNotificationData(server);
  }

  async function listDispatchedTitles() {
    const { rows } = await server.pool.query(
      'SELECT payload FROM outbox_messages WHERE dispatched ORDER BY id',
    );
    return rows.map(({ payload }) => payload.title);
  }

  it('deletes delivered messages after a day and undelivered ones after 30, but no pending email', async () => {
    const now = server.clock.now();
    const device = await registerDevice(server, { memberId: 'M1' });
    server.emailSender.failure = new Error('connection refused');
    await enqueueStubMessage(server.pool, 'M1', 'delivered', { now });
    await device.acknowledgeMessages(await device.listMessages());
    await enqueueStubMessage(server.pool, 'M1', 'undelivered', { now });
    await enqueueStubMessage(server.pool, 'M1', 'email', { now, sendEmail: true });
    await waitUntil(async () => (await listDispatchedTitles()).length === 3);

    await runCleanupAfter({ days: 2 });
    assert.deepEqual(await listDispatchedTitles(), ['undelivered', 'email']);
    await runCleanupAfter({ days: 29 });
    assert.deepEqual(await listDispatchedTitles(), ['email']);
  });

  it('deletes an unseen device after 30 days, or after 18 months if it has a member or alerts', async () => {
    await insertRows(server.pool, 'schemes', [{ id: 'S', name_en: 'Scheme' }]);
    await insertRows(server.pool, 'funds', [{ id: 'F', scheme_id: 'S', name_en: 'Fund' }]);
    const unusedDevice = await registerDevice(server);
    const memberDevice = await registerDevice(server, { memberId: 'M1' });
    const alertDevice = await registerDevice(server);
    const alert = { fundId: 'F', condition: 'gte', threshold: '1', active: true };
    await alertDevice.client.put(`/alerts/${randomUUID()}`).send(alert).expect(200);

    await runCleanupAfter({ days: 31 });
    await unusedDevice.client.get('/alerts').expect(403);
    await memberDevice.client.get('/alerts').expect(200);
    await runCleanupAfter({ months: 12 });
    await alertDevice.client.get('/alerts').expect(200);
    await runCleanupAfter({ months: 7 });
    await memberDevice.client.get('/alerts').expect(403);
    await alertDevice.client.get('/alerts').expect(200);
  });
});
