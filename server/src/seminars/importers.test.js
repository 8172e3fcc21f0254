import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';

import { assertProblems, queryArrays } from '../../testing/importFixtures.js';
import { insertMembers } from '../../testing/insertRows.js';
import { importSeminar, REGISTRATION_OPEN_TIME, requestSeats } from '../../testing/seminarFixtures.js';
import { startTestServer } from '../../testing/testServer.js';

describe('import seminars', () => {
  let server;
  before(async () => {
    server = await startTestServer();
    await insertMembers(server.pool, ['A', 'B', 'C', 'D']);
  });
  beforeEach(() => server.clock.setTime(REGISTRATION_OPEN_TIME));
  after(() => server.close());

  /** Resolves to the messages that the import causes, each as "<member ID> <event>". */
  async function listCausedMessages(...importArguments) {
    const [[lastId]] = await queryArrays(server.pool, 'SELECT max(id) FROM outbox_messages');
    await importSeminar(server, ...importArguments);
    const { rows } = await server.pool.query(
      `SELECT member_id || ' ' || (payload ->> 'event') AS name FROM outbox_messages
       WHERE id > $1 ORDER BY member_id, id`,
      [lastId],
    );
    return rows.map(({ name }) => name);
  }

  const getSeminar = async (memberId, id) =>
    (await (await server.signIn(memberId)).get(`/seminars/${id}`)).body;

  it('reads times as Hong Kong time and accepts the usual names of a spoken language', async () => {
    await importSeminar(server, 'names', { spoken_language: '粵語', starts_at: '10 Mar 2027 7:00 PM' });
    const { spokenLanguage, startsAt, registrationClosesAt } = await getSeminar('A', 'names');
    assert.deepEqual(
      [spokenLanguage, startsAt, registrationClosesAt],
      ['cantonese', '2027-03-10T11:00:00.000Z', startsAt],
    );
  });

  it('refuses impossible times, a capacity below the number registered, and deleting a seminar in use', async () => {
    await importSeminar(server, 'checks');
    await requestSeats(server, 'checks', ['A', 'B']);
    const columns = { ends_at: '2027-03-10 19:00', registration_closes_at: '2027-03-10 19:01', capacity: 1 };
    await assertProblems(importSeminar(server, 'checks', columns), [
      [2, 'ends_at', /is not after starts_at, 2027-03-10 19:00/],
      [2, 'registration_closes_at', /is after starts_at/],
      [2, 'capacity', /is below the number registered, 2/],
    ]);
    await assertProblems(importSeminar(server, 'checks', {}, { isDelete: true }), [
      [2, 'id', /seminar_registrations/],
    ]);
  });

  it('gives added seats to the first waiting members', async () => {
    await importSeminar(server, 'grown', { capacity: 1 });
    await requestSeats(server, 'grown', ['A', 'D', 'B', 'C']);
    assert.deepEqual(await listCausedMessages('grown', { capacity: 3 }), ['B promoted', 'D promoted']);
    assert.equal((await getSeminar('C', 'grown')).waitlistPosition, 1);
  });

  it('promotes nobody after the deadline, until a later deadline reopens registration', async () => {
    const columns = { capacity: 1, registration_closes_at: '2027-03-05 18:00' };
    await importSeminar(server, 'reopened', columns);
    await requestSeats(server, 'reopened', ['A', 'B']);
    server.clock.setTime('2027-03-06T00:00:00Z');
    assert.deepEqual(await listCausedMessages('reopened', { ...columns, capacity: 2 }), []);
    assert.deepEqual(await listCausedMessages('reopened', { registration_closes_at: '' }), ['B promoted']);
  });

  it('announces each change that affects attendance once, and no other', async () => {
    let columns = { capacity: 1 };
    await importSeminar(server, 'changed', columns);
    await requestSeats(server, 'changed', ['A', 'B']);
    assert.deepEqual(await listCausedMessages('changed', { status: 'cancelled' }, { isDryRun: true }), []);
    const steps = [
      [{ title_en: 'Outlook', description_en: 'Corrected' }, []],
      [{ starts_at: '2027-03-10 18:00' }, ['A rescheduled', 'B rescheduled']],
      [{}, []],
      [{ online: 'yes' }, ['A relocated', 'B relocated']],
      [{ join_url: 'https://webinar.banyan.example/1' }, ['A linkChanged']],
      [{ status: 'cancelled', capacity: 2 }, ['A cancelled', 'B cancelled']],
      [{ venue_en: 'Elsewhere' }, []],
      [{ status: 'scheduled' }, ['A reinstated', 'B reinstated', 'B promoted']],
    ];
    for (const [changedColumns, expectedMessages] of steps) {
      columns = { ...columns, ...changedColumns };
      assert.deepEqual(await listCausedMessages('changed', columns), expectedMessages);
    }
    assert.equal((await getSeminar('A', 'changed')).previousStartsAt, '2027-03-10T11:00:00.000Z');

    server.clock.setTime('2027-04-01T00:00:00Z');
    assert.deepEqual(await listCausedMessages('changed', { ...columns, online: 'no' }), []);
  });
});
