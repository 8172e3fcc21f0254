import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { getLatestCode, insertRandomMember, signInDevice } from '../../testing/hostedSignIn.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer({ now: '2027-03-01T02:00:00Z' });
after(() => server.close());

let member;
let device;
beforeEach(async () => {
  member = await insertRandomMember(server.pool);
  device = await signInDevice(server, member);
});

const putCredential = (body) => device.put('/auth/biometric-credential').send(body);
const enrolDevice = async (body) => (await putCredential(body).expect(200)).body.credential;
const unlockSession = (credential) =>
  device.post('/auth/session').unset('Authorization').send({ grantType: 'biometric', credential });

test('a credential unlocks only on its device, and enrolling again replaces it', async () => {
  const replacedCredential = await enrolDevice();
  const credential = await enrolDevice({});
  server.clock.advance({ days: 30 });
  assert.equal((await unlockSession(credential).expect(200)).body.memberId, member.id);
  assert.equal((await unlockSession(replacedCredential).expect(403)).body.code, 'biometricRejected');
  await unlockSession(credential).set('X-Device-Token', 'f'.repeat(64)).expect(403);
  await unlockSession(credential).unset('X-Device-Token').expect(403);
});

test('enrolment needs a session and a device token', async () => {
  await putCredential().unset('Authorization').expect(401);
  await putCredential().unset('X-Device-Token').expect(400);
});

test('2 minutes after sign-in, enrolment needs a fresh code of its own purpose', async () => {
  server.clock.advance({ minutes: 2 });
  assert.equal((await putCredential().expect(403)).body.code, 'otpRequired');
  await device.post('/auth/otp').expect(200);
  await putCredential({ otpCode: getLatestCode(server.smsSender, member) }).expect(403);

  await device.post('/auth/otp').send({ purpose: 'biometricEnrolment' }).expect(200);
  const otpCode = getLatestCode(server.smsSender, member);
  await unlockSession(await enrolDevice({ otpCode })).expect(200);
  await putCredential({ otpCode }).expect(403);
});

test('a session from a biometric unlock cannot enrol without a code', async () => {
  const { body } = await unlockSession(await enrolDevice()).expect(200);
  await putCredential().set('Authorization', `Bearer ${body.accessToken}`).expect(403);
});

test('each use extends a credential, which expires after 400 unused days', async () => {
  const credential = await enrolDevice();
  for (const [days, expectedStatus] of [
    [399, 200],
    [399, 200],
    [400, 403],
  ]) {
    server.clock.advance({ days });
    await unlockSession(credential).expect(expectedStatus);
  }
});

const REVOCATIONS = {
  'sign-out': () => device.post('/auth/logout'),
  'sign-out with an unknown access token': () =>
    device.post('/auth/logout').set('Authorization', 'Bearer expired'),
  'sign-out with only the device token': () => device.post('/auth/logout').unset('Authorization'),
  'DELETE with only the device token': () =>
    device.delete('/auth/biometric-credential').unset('Authorization'),
};

for (const [description, sendRequest] of Object.entries(REVOCATIONS)) {
  test(`${description} revokes the credential and is idempotent`, async () => {
    const credential = await enrolDevice();
    await sendRequest().expect(204);
    await sendRequest().expect(204);
    await unlockSession(credential).expect(403);
  });
}
