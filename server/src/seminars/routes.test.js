import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';

import { insertMembers, insertRows } from '../../testing/insertRows.js';
import { importSeminar, REGISTRATION_OPEN_TIME, requestSeats } from '../../testing/seminarFixtures.js';
import { registerDevice } from '../../testing/testDevices.js';
import { startTestServer } from '../../testing/testServer.js';

describe('seminar routes', () => {
  let server;
  before(async () => {
    server = await startTestServer();
    await insertMembers(server.pool, ['A', 'B', 'C', 'D', 'E']);
  });
  beforeEach(() => server.clock.setTime(REGISTRATION_OPEN_TIME));
  after(() => server.close());

  async function sendRequest(memberId, method, path, expectedStatus = 200) {
    const client = await server.signIn(memberId);
    return (await client[method](path).expect(expectedStatus)).body;
  }

  it('lists seminars until they end, and keeps past ones among the registrations', async () => {
    await importSeminar(server, 'later');
    await importSeminar(server, 'earlier', {
      starts_at: '2027-03-02 10:00',
      ends_at: '2027-03-02 11:00',
      title_zh: '',
    });
    await sendRequest('E', 'put', '/seminars/earlier/registration');
    const { body } = await (await server.signIn('E')).get('/seminars').set('Accept-Language', 'zh-HK');
    assert.deepEqual(
      body.items.map(({ title, startsAt, seatsLeft, registered }) => [
        title,
        startsAt,
        seatsLeft,
        registered,
      ]),
      [
        ['Market outlook', '2027-03-02T02:00:00.000Z', 1, true],
        ['市場展望', '2027-03-10T11:00:00.000Z', 2, false],
      ],
    );

    server.clock.setTime('2027-03-02T03:00:00Z');
    const { description_en, description_zh, speaker, ...summary } = await sendRequest(
      'E',
      'get',
      '/seminars/later',
    );
    assert.deepEqual(await sendRequest('E', 'get', '/seminars'), { items: [summary] });
    const { items } = await sendRequest('E', 'get', '/seminar-registrations');
    assert.deepEqual(
      items.map(({ id }) => id),
      ['earlier'],
    );
  });

  it('needs a session and a known seminar', async () => {
    await server.guest.get('/seminars').expect(401);
    await server.guest.put('/seminars/later/registration').expect(401);
    await sendRequest('A', 'get', '/seminars/unknown', 404);
    await sendRequest('A', 'put', '/seminars/unknown/registration', 404);
  });

  it('answers a repeated registration with 200 and the same code after the seminar fills', async () => {
    await importSeminar(server, 'repeat');
    const path = '/seminars/repeat/registration';
    const responses = await Promise.all(['A', 'A', 'A', 'A'].map((id) => sendRequest(id, 'put', path)));
    const other = await sendRequest('B', 'put', path);
    assert.equal((await sendRequest('C', 'put', path, 409)).code, 'seminarFull');
    assert.deepEqual(await sendRequest('A', 'put', path), { ...responses[0], seatsLeft: 0 });
    assert.match(other.confirmationCode, /^S-\d{4}-\d{4}$/);
    assert.notEqual(other.confirmationCode, responses[0].confirmationCode);
    assert.equal((await sendRequest('A', 'delete', path)).seatsLeft, 1);
    assert.equal((await sendRequest('A', 'delete', path)).seatsLeft, 1);
  });

  it('gives the join link only to registered members, also when their requests share a query', async () => {
    const joinUrl = 'https://webinar.banyan.example/secret';
    await importSeminar(server, 'online', { online: 'yes', join_url: joinUrl, capacity: 1 });
    await requestSeats(server, 'online', ['A', 'B']);
    const memberIds = [...'CABCABACB'];
    const clients = await Promise.all(memberIds.map((memberId) => server.signIn(memberId)));
    for (const path of ['/seminars', '/seminars/online', '/seminar-registrations']) {
      const responses = await Promise.all(clients.map((client) => client.get(path).expect(200)));
      assert.deepEqual(
        responses.map(({ text }) => text.includes(joinUrl)),
        memberIds.map((id) => id === 'A'),
      );
    }
    assert.equal((await sendRequest('A', 'delete', '/seminars/online/registration')).joinUrl, null);
  });

  it('gives a released seat to the first waiting member and notifies that member', async () => {
    await importSeminar(server, 'queue', { capacity: 1 });
    const device = await registerDevice(server, { memberId: 'C', language: 'zh-Hant' });
    await requestSeats(server, 'queue', ['A', 'B', 'C', 'D']);
    assert.equal((await sendRequest('C', 'put', '/seminars/queue/waitlist')).waitlistPosition, 2);
    assert.equal((await sendRequest('B', 'delete', '/seminars/queue/waitlist')).waitlistPosition, null);
    assert.equal((await sendRequest('A', 'delete', '/seminars/queue/registration')).seatsLeft, 0);

    assert.equal((await sendRequest('C', 'delete', '/seminars/queue/waitlist')).registered, true);
    assert.equal((await sendRequest('D', 'get', '/seminars/queue')).waitlistPosition, 1);
    assert.deepEqual(
      (await device.listMessages()).map(({ title, payload }) => [
        title,
        payload.seminarId,
        payload.status,
        payload.startsAt,
      ]),
      [['你已獲得名額：市場展望', 'queue', 'scheduled', '2027-03-10T11:00:00.000Z']],
    );
  });

  it("tells a member's phones silently of the member's own changes", async () => {
    await importSeminar(server, 'silent');
    const device = await registerDevice(server, { memberId: 'A' });
    for (const method of ['put', 'put', 'delete'])
      await sendRequest('A', method, '/seminars/silent/registration');
    assert.deepEqual(
      (await device.listMessages()).map(({ silent, payload }) => ({
        silent,
        registered: payload.registered,
      })),
      [
        { silent: true, registered: true },
        { silent: true, registered: false },
      ],
    );
  });

  it('closes at the deadline, promotes nobody after it, and refuses cancellation from the start', async () => {
    await importSeminar(server, 'phases', { registration_closes_at: '2027-03-09 18:00' });
    await requestSeats(server, 'phases', ['A', 'B', 'C']);
    const path = '/seminars/phases/registration';
    server.clock.setTime('2027-03-09T10:00:00Z');
    assert.equal((await sendRequest('A', 'delete', path)).seatsLeft, 1);
    assert.equal((await sendRequest('C', 'put', path, 409)).code, 'registrationClosed');
    assert.equal(
      (await sendRequest('D', 'put', '/seminars/phases/waitlist', 409)).code,
      'registrationClosed',
    );
    assert.equal((await sendRequest('B', 'put', path)).registered, true);
    server.clock.setTime('2027-03-10T11:00:00Z');
    assert.equal((await sendRequest('B', 'delete', path, 409)).code, 'seminarStarted');
    server.clock.setTime('2027-03-10T12:30:00Z');
    assert.equal((await sendRequest('D', 'put', path, 409)).code, 'seminarEnded');
  });

  it('refuses registration for a cancelled seminar', async () => {
    await importSeminar(server, 'cancelled', { status: 'Canceled' });
    assert.equal(
      (await sendRequest('A', 'put', '/seminars/cancelled/registration', 409)).code,
      'seminarCancelled',
    );
  });

  it('stops a member who toggles a registration after 50 cancellations in an hour', async () => {
    await insertMembers(server.pool, ['F']);
    await importSeminar(server, 'toggled');
    const path = '/seminars/toggled/registration';
    for (let index = 0; index <= 50; index += 1) {
      await sendRequest('F', 'put', path);
      await sendRequest('F', 'delete', path, index < 50 ? 200 : 429);
    }
    await sendRequest('A', 'delete', path);
    server.clock.advance({ hours: 1 });
    assert.equal((await sendRequest('F', 'delete', path)).registered, false);
  });

  it('has a database constraint against overbooking', async () => {
    await importSeminar(server, 'constraint');
    const rows = ['A', 'B', 'C'].map((memberId) => ({ member_id: memberId, seminar_id: 'constraint' }));
    await assert.rejects(insertRows(server.pool, 'seminar_registrations', rows), /seats_within_capacity/);
  });
});
