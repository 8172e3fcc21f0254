import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import supertest from 'supertest';

import { createSession } from './auth/sessions.js';
import { systemClock } from './clock.js';
import { insertAccountReferenceData } from '../testing/accountFixtures.js';
import { createDeployment } from '../testing/deployment.js';
import { queryArrays } from '../testing/importFixtures.js';
import { insertMembers, insertRows } from '../testing/insertRows.js';
import { createPauseTriggers, interruptTransaction } from '../testing/interruptTransaction.js';
import { DISTANT_TIMES, importSeminar } from '../testing/seminarFixtures.js';
import { buildInstruction, postSwitch, requestReauthentication } from '../testing/switchFixtures.js';
import { waitUntil } from '../testing/waitUntil.js';

const deployment = await createDeployment();
const { pool, databaseProxy } = deployment;
const accessTokens = new Map();

before(async () => {
  await insertAccountReferenceData(pool);
  await createPauseTriggers(pool, ['seminar_registrations', 'switches']);
  await deployment.startApi();
});
after(deployment.close);

/** Resolves to the ID of a new signed-in member, which is also the number of the member's account. */
async function createMember() {
  const memberId = `member-${100 + accessTokens.size}`;
  await insertMembers(pool, [memberId]);
  await insertRows(pool, 'accounts', [
    { account_no: memberId, member_id: memberId, scheme_id: 'S1', type: 'personal' },
  ]);
  accessTokens.set(memberId, (await createSession(pool, { memberId, now: new Date() })).accessToken);
  return memberId;
}

const createClient = (memberId) =>
  supertest.agent(deployment.api.url).auth(accessTokens.get(memberId), { type: 'bearer' });

const getStatus = (request) => request.then((response) => response.status).catch((error) => error.code);

/** Each fault makes `sendRequest()` fail after its transaction has run the prepared statement `statementName`. */
const FAULTS = {
  async 'a database outage'(sendRequest) {
    const status = await interruptTransaction(pool, () => getStatus(sendRequest()), databaseProxy.stop);
    const outageStatuses = await Promise.all([sendRequest(), createClient().get('/health')].map(getStatus));
    await databaseProxy.start();
    assert.deepEqual([status, ...outageStatuses], [503, 503, 503]);
  },
  async 'a commit whose reply is lost'(sendRequest, statementName) {
    databaseProxy.dropCommitReply(statementName);
    await sendRequest().expect(503);
  },
  async SIGKILL(sendRequest) {
    const killApi = () => deployment.api.stop('SIGKILL');
    const status = await interruptTransaction(pool, () => getStatus(sendRequest()), killApi);
    await deployment.startApi();
    assert.equal(status, 'ECONNRESET');
  },
};

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  describe(`after ${faultName}`, () => {
    it('an acknowledged registration remains, and a retry takes one seat and queues one message', async () => {
      const memberIds = [await createMember(), await createMember()];
      const seminarId = `seminar-${accessTokens.size}`;
      await importSeminar({ pool, clock: systemClock }, seminarId, { ...DISTANT_TIMES, capacity: 5 });
      const register = (memberId) => createClient(memberId).put(`/seminars/${seminarId}/registration`);
      const { body: acknowledged } = await register(memberIds[0]).expect(200);

      await injectFault(() => register(memberIds[1]), 'insertRegistrations');

      const { body: retried } = await register(memberIds[1]).expect(200);
      assert.equal(retried.seatsLeft, 3);
      const expectedRows = [[acknowledged.confirmationCode], [retried.confirmationCode]];
      for (const query of [
        `SELECT confirmation_code FROM seminar_registrations WHERE seminar_id = '${seminarId}'`,
        `SELECT payload ->> 'confirmationCode' FROM outbox_messages WHERE payload ->> 'seminarId' = '${seminarId}'`,
      ]) {
        assert.deepEqual(await queryArrays(pool, `${query} ORDER BY member_id`), expectedRows);
      }
      await waitUntil(() =>
        deployment.smtpServer.messages.some(({ text }) => text.includes(retried.confirmationCode)),
      );
    });

    it('an acknowledged switch remains, and a retry with the same key and code stores one switch', async () => {
      const memberIds = [await createMember(), await createMember()];
      const submitters = [];
      for (const memberId of memberIds) {
        const senders = { smsSender: deployment.smsGateway };
        const reauthentication = await requestReauthentication(senders, createClient(memberId));
        const body = buildInstruction({ accountNo: memberId, type: 'direction', reauthentication });
        submitters.push(() => postSwitch(createClient(memberId), body, `idempotency-key-${memberId}`));
      }
      const { body: acknowledged } = await submitters[0]().expect(201);

      await injectFault(submitters[1], 'insertSwitch');

      const { body: retried } = await submitters[1]().expect(201);
      const storedRows = await queryArrays(
        pool,
        `SELECT ref, sum(percent)::integer FROM switches JOIN switch_targets ON switch_id = id
         WHERE member_id = ANY ('{${memberIds}}') GROUP BY ref ORDER BY ref`,
      );
      assert.deepEqual(storedRows, [
        [acknowledged.ref, 100],
        [retried.ref, 100],
      ]);
    });
  });
}
