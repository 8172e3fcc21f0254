import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { insertMembers } from '../../testing/insertRows.js';
import { enqueueStubMessage } from '../../testing/stubMessages.js';
import { registerDevice } from '../../testing/testDevices.js';
import { startTestServer } from '../../testing/testServer.js';
import { generateToken } from '../auth/tokens.js';
import { runInTransaction } from '../database/pool.js';

const SETTINGS = { language: 'en', enabledKinds: [] };

describe('devices and their messages', () => {
  let server;
  before(async () => {
    server = await startTestServer();
    await insertMembers(server.pool, ['M1', 'M2']);
  });
  after(() => server.close());

  const enqueueTitle = (...parameters) => enqueueStubMessage(server.pool, ...parameters);
  const listTitles = async (device) => (await device.listMessages()).map((message) => message.title);
  const putDevice = (token) => server.guest.put('/devices').set('X-Device-Token', token).send(SETTINGS);

  it("delivers a message to each of the member's devices, in its language, until acknowledged", async () => {
    const phone = await registerDevice(server, { memberId: 'M1' });
    const tablet = await registerDevice(server, { memberId: 'M1', language: 'zh-Hant' });
    const otherDevice = await registerDevice(server, { memberId: 'M2' });
    const createdAt = '2026-03-02T01:00:00.000Z';
    await enqueueTitle('M1', 'first', { now: createdAt });

    const messages = await phone.listMessages();
    assert.deepEqual(messages, [
      {
        id: messages[0].id,
        kind: 'seminar',
        title: 'first',
        body: 'en',
        payload: { title: 'first' },
        silent: false,
        createdAt,
      },
    ]);
    assert.deepEqual(await otherDevice.listMessages(), []);

    await otherDevice.acknowledgeMessages(messages);
    assert.deepEqual(await phone.listMessages(), messages);
    await Promise.all([phone.acknowledgeMessages(messages), phone.acknowledgeMessages(messages)]);
    assert.deepEqual(await phone.listMessages(), []);
    assert.deepEqual(await tablet.listMessages(), [{ ...messages[0], body: 'zh-Hant' }]);
  });

  it('delivers nothing from before linking or after unlinking', async () => {
    const device = await registerDevice(server);
    await enqueueTitle('M1', 'before linking');
    await device.update({ memberId: 'M1' });
    await enqueueTitle('M1', 'while linked');
    assert.deepEqual(await listTitles(device), ['while linked']);

    await device.client.delete('/devices/member').expect(204);
    await enqueueTitle('M1', 'after unlinking');
    assert.deepEqual(await listTitles(device), []);
    await device.update({ memberId: 'M1' });
    assert.deepEqual(await listTitles(device), []);
  });

  it('keeps undelivered messages until another member is linked', async () => {
    const device = await registerDevice(server, { memberId: 'M1' });
    await enqueueTitle('M1', 'for M1');
    await device.update();
    await device.update({ memberId: 'M1' });
    assert.deepEqual(await listTitles(device), ['for M1']);

    await enqueueTitle('M2', 'before linking');
    await device.update({ memberId: 'M2' });
    await enqueueTitle('M2', 'for M2');
    assert.deepEqual(await listTitles(device), ['for M2']);
  });

  it('delivers a message that commits after a later ID was acknowledged', async () => {
    const device = await registerDevice(server, { memberId: 'M1' });
    await runInTransaction(server.pool, async (client) => {
      await enqueueStubMessage(client, 'M1', 'lower ID');
      await enqueueTitle('M1', 'higher ID');
      await device.acknowledgeMessages(await device.listMessages());
    });
    assert.deepEqual(await listTitles(device), ['lower ID']);
  });

  it('marks a disabled kind as silent', async () => {
    const device = await registerDevice(server, { memberId: 'M1', enabledKinds: ['switch'] });
    await enqueueTitle('M1', 'push');
    const messages = await device.listMessages();
    assert.deepEqual(
      messages.map(({ title, silent }) => [title, silent]),
      [['push', true]],
    );
  });

  it('pages a backlog, oldest first', async () => {
    const device = await registerDevice(server, { memberId: 'M1' });
    for (let index = 0; index <= 100; index += 1) await enqueueTitle('M1', `message ${index}`);
    const { body } = await device.client.get('/devices/messages').expect(200);
    assert.deepEqual([body.items.length, body.hasMore], [100, true]);
    await device.acknowledgeMessages(body.items);
    assert.deepEqual(await listTitles(device), ['message 100']);
  });

  it('lets an unregistered device unlink, and refuses its request for messages', async () => {
    const token = generateToken();
    await server.guest.delete('/devices/member').set('X-Device-Token', token).expect(204);
    const { body } = await server.guest.get('/devices/messages').set('X-Device-Token', token).expect(403);
    assert.equal(body.code, 'deviceNotRegistered');
  });

  it('refuses a missing or short device token and an invalid access token', async () => {
    await server.guest.put('/devices').send(SETTINGS).expect(400);
    await putDevice('short').expect(400);
    await putDevice(generateToken()).set('Authorization', 'Bearer expired').expect(401);
  });

  it('limits new devices per address without affecting registered ones', async () => {
    const device = await registerDevice(server);
    await server.pool.query("UPDATE rate_limits SET event_count = 1000 WHERE name = 'newDevicesPerAddress'");
    const token = generateToken();
    await putDevice(token).expect(429);
    await server.guest.get('/devices/messages').set('X-Device-Token', token).expect(403);
    await device.update();
    server.clock.advance({ minutes: 61 });
    await putDevice(token).expect(204);
  });
});
