import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import fc from 'fast-check';

import { insertSignedInMembers } from '../../../benchmarks/fixtures/members.js';
import { spawnServer } from '../../testing/childProcesses.js';
import { DISTANT_TIMES, importSeminar } from '../../testing/seminarFixtures.js';
import { startTestServer } from '../../testing/testServer.js';
import { ImportError } from '../backoffice/importErrors.js';

const CONNECTION_COUNT = 200;

const requestArbitrary = fc.record({
  memberIndex: fc.nat(19),
  processIndex: fc.nat(1),
  route: fc.constantFrom(
    'PUT registration',
    'DELETE registration',
    'PUT waitlist',
    'PUT waitlist',
    'DELETE waitlist',
  ),
});
const roundArbitrary = fc.record({
  requests: fc.array(requestArbitrary, { minLength: 12, maxLength: 20 }),
  capacity: fc.option(fc.integer({ min: 1, max: 7 }), { freq: 2 }),
});

// One statement, so every value is from the same snapshot.
const READ_STATE = `
  SELECT capacity, capacity - registered_count AS "seatsLeft",
    ARRAY(SELECT member_id FROM seminar_registrations WHERE seminar_id = $1 ORDER BY 1) AS registered,
    ARRAY(SELECT member_id FROM seminar_waitlist_entries WHERE seminar_id = $1 ORDER BY id) AS waiting,
    ARRAY(
      SELECT json_build_object('memberId', member_id, 'event', payload -> 'event')
      FROM outbox_messages WHERE payload ->> 'seminarId' = $1 ORDER BY id
    ) AS messages
  FROM seminars WHERE id = $1`;

function assertConsistent({ capacity, seatsLeft, registered, waiting, messages }) {
  assert.equal(registered.length + seatsLeft, capacity);
  assert.ok(seatsLeft === 0 || waiting.length === 0, 'a seat is free while a member waits');
  assert.deepEqual(
    waiting.filter((memberId) => registered.includes(memberId)),
    [],
  );
  const latestEvents = [...new Map(messages.map(({ memberId, event }) => [memberId, event]))];
  const confirmedIds = latestEvents
    .filter(([, event]) => event !== 'unregistered')
    .map(([memberId]) => memberId);
  assert.deepEqual(confirmedIds.sort(), registered);
}

/** Of the waiting members who sent no request, the first ones got seats and the rest still head the list in order. */
function assertWaitingOrder(previousState, state, activeIds) {
  const listIdleMembers = ({ waiting }) => waiting.filter((memberId) => !activeIds.includes(memberId));
  const idleIds = listIdleMembers(previousState);
  const promotedIds = idleIds.filter((memberId) => state.registered.includes(memberId));
  assert.deepEqual([...promotedIds, ...listIdleMembers(state)], idleIds);
  for (const memberId of idleIds)
    assert.ok(state.waiting.indexOf(memberId) <= previousState.waiting.indexOf(memberId));
}

describe('concurrent seminar requests through two API processes', () => {
  let server;
  let processes;
  let members;
  before(async () => {
    // The processes' SMTP address refuses every email.
    server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
    members = await insertSignedInMembers(server.pool, 2000);
    processes = [await spawnServer(server.environment), await spawnServer(server.environment)];
  });
  after(async () => {
    await Promise.all(processes.map((apiProcess) => apiProcess.stop()));
    await server.close();
  });

  const readState = async (seminarId) => (await server.pool.query(READ_STATE, [seminarId])).rows[0];

  async function sendRequest(seminarId, { memberIndex, processIndex, route }) {
    const [method, path] = route.split(' ');
    const { memberId, headers } = members[memberIndex];
    const response = await fetch(`${processes[processIndex].url}/seminars/${seminarId}/${path}`, {
      method,
      headers,
    });
    const { code } = await response.json();
    if (!response.ok)
      assert.deepEqual([route, response.status, code], ['PUT registration', 409, 'seminarFull']);
    return { memberId, isAccepted: response.ok };
  }

  it('gives 2,000 racing members exactly 100 seats', async () => {
    await importSeminar(server, 'race', { ...DISTANT_TIMES, capacity: 100 });
    const memberIndexes = members.keys();
    const acceptedIds = [];
    async function sendRemainingRequests(_value, connectionIndex) {
      for (const memberIndex of memberIndexes) {
        const request = { memberIndex, processIndex: connectionIndex % 2, route: 'PUT registration' };
        const { memberId, isAccepted } = await sendRequest('race', request);
        if (isAccepted) acceptedIds.push(memberId);
      }
    }
    await Promise.all(Array.from({ length: CONNECTION_COUNT }, sendRemainingRequests));

    const state = await readState('race');
    assertConsistent(state);
    assert.equal(acceptedIds.length, 100);
    assert.deepEqual(acceptedIds.sort(), state.registered);
  });

  it('keeps seats and the waiting order consistent under a random mix of changes', async () => {
    const importCapacity = (capacity) => importSeminar(server, 'mix', { ...DISTANT_TIMES, capacity });
    await importCapacity(2);
    let state = await readState('mix');
    for (const { requests, capacity } of fc.sample(roundArbitrary, { seed: 4, numRuns: 80 })) {
      const previousState = state;
      await Promise.all([
        capacity && importCapacity(capacity).catch((error) => assert.ok(error instanceof ImportError, error)),
        ...requests.map(async (request) => {
          await sendRequest('mix', request);
          assertConsistent(await readState('mix'));
        }),
      ]);
      state = await readState('mix');
      assertConsistent(state);
      const activeIds = requests.map(({ memberIndex }) => members[memberIndex].memberId);
      assertWaitingOrder(previousState, state, activeIds);
    }
    assert.ok(state.messages.filter(({ event }) => event === 'promoted').length > 20);
  });
});
