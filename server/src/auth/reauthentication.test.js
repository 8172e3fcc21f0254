import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { runVerification } from './oneTimeCodes.js';
import { verifyReauthentication } from './reauthentication.js';
import { getLatestCode, getWrongCode, insertRandomMember, signInDevice } from '../../testing/hostedSignIn.js';
import { startTestServer } from '../../testing/testServer.js';
import { createPool } from '../database/pool.js';

const server = await startTestServer({ now: '2027-03-01T02:00:00Z', environment: { LOG_LEVEL: 'silent' } });
const singleConnectionPool = createPool({ ...server.config, databasePoolSize: 1 });
after(async () => {
  await singleConnectionPool.end();
  await server.close();
});

let member;
let device;
beforeEach(async () => {
  server.smsSender.failure = null;
  member = await insertRandomMember(server.pool);
  device = await signInDevice(server, member);
});

/** Returns what Express would pass to a member route for the headers that `response` was requested with. */
const createRequest = (response) => ({
  memberId: member.id,
  ip: '127.0.0.1',
  get: (name) => response.request.get(name),
});

async function requestCode(client = device) {
  const request = createRequest(await client.post('/auth/otp').expect(200));
  return { request, reauthentication: { method: 'otp', otpCode: getLatestCode(server.smsSender, member) } };
}

function runGuardedAction({ request, reauthentication }, action = () => 'committed') {
  return runVerification(singleConnectionPool, async (client) => {
    const refusal = await verifyReauthentication(client, request, {
      reauthentication,
      now: server.clock.now(),
    });
    return refusal ?? action();
  });
}

test('POST /auth/otp sends a switch code, or reports a gateway failure', async () => {
  await device
    .post('/auth/otp')
    .expect(200, { maskedMobile: `•••• ${member.mobile.slice(-4)}`, expiresAt: '2027-03-01T02:05:00.000Z' });
  assert.match(
    server.smsSender.messages.at(-1).text,
    /^Banyan MPF: \d{6} is your code to confirm a fund switch/,
  );
  server.smsSender.failure = new Error('gateway unavailable');
  assert.equal((await device.post('/auth/otp').expect(503)).body.code, 'smsUnavailable');
});

test('POST /auth/otp accepts an empty body with the JSON content type', async () => {
  await device.post('/auth/otp').type('json').expect(200);
});

test('a code survives a rollback and is consumed by a commit', async () => {
  const submission = await requestCode();
  await assert.rejects(
    runGuardedAction(submission, () => Promise.reject(new Error('conflict'))),
    /conflict/,
  );
  assert.equal(await runGuardedAction(submission), 'committed');
  await assert.rejects(runGuardedAction(submission), { status: 403, code: 'otpExpired' });
});

test('wrong entries are counted, and the session stays live', async () => {
  const submission = await requestCode();
  const reauthentication = { method: 'otp', otpCode: getWrongCode(submission.reauthentication.otpCode) };
  for (const code of [...Array(4).fill('otpIncorrect'), 'otpAttemptsExceeded']) {
    await assert.rejects(runGuardedAction({ ...submission, reauthentication }), { status: 403, code });
  }
  await assert.rejects(runGuardedAction(submission), { status: 403 });
  await device.post('/auth/otp').expect(403);
  await device.post('/auth/refresh').expect(200);
});

test("a code is refused in the member's other session", async () => {
  const otherDevice = await signInDevice(server, member);
  const request = createRequest(await otherDevice.post('/auth/refresh'));
  await assert.rejects(runGuardedAction({ ...(await requestCode()), request }), { status: 403 });
});

test('a biometric credential is accepted only for its own member', async () => {
  const response = await device.put('/auth/biometric-credential').expect(200);
  const request = createRequest(response);
  const reauthentication = { method: 'biometric', ...response.body };
  assert.equal(await runGuardedAction({ request, reauthentication }), 'committed');
  const invalidSubmissions = [
    { request: { ...request, memberId: 'other' }, reauthentication },
    { request, reauthentication: { ...reauthentication, credential: 'wrong' } },
  ];
  for (const submission of invalidSubmissions) {
    await assert.rejects(runGuardedAction(submission), { status: 403, code: 'biometricRejected' });
  }
});
