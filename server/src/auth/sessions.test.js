import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { insertRandomMember, obtainGrant } from '../../testing/hostedSignIn.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer({ now: '2027-03-01T02:00:00Z' });
after(() => server.close());
const member = await insertRandomMember(server.pool);

const redeemGrant = (grant) => server.guest.post('/auth/session').send(grant);
const postWithToken = (path, { accessToken }) =>
  server.guest.post(path).auth(accessToken, { type: 'bearer' });
const getTimeAfter = (minutes) => new Date(server.clock.now().getTime() + minutes * 60_000).toISOString();

async function startSession() {
  const { body } = await redeemGrant(await obtainGrant(server, member)).expect(200);
  return body;
}

test('an authorization code yields one session, even when redeemed concurrently', async () => {
  const grant = await obtainGrant(server, member);
  const responses = await Promise.all(Array.from({ length: 5 }, () => redeemGrant(grant)));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400, 400, 400, 400]);
  const { accessToken, ...session } = responses.find(({ ok }) => ok).body;
  assert.match(accessToken, /^[\w-]{43}$/);
  assert.deepEqual(session, { memberId: member.id, expiresAt: getTimeAfter(16) });
});

test('a wrong verifier or redirect URI is refused and consumes the code', async () => {
  for (const override of [{ codeVerifier: 'x'.repeat(43) }, { redirectUri: 'hk.banyan.mpf://other' }]) {
    const grant = await obtainGrant(server, member);
    const { body } = await redeemGrant({ ...grant, ...override }).expect(400);
    assert.equal(body.code, 'invalidGrant');
    await redeemGrant(grant).expect(400);
  }
});

test('an authorization code expires after one minute', async () => {
  const grant = await obtainGrant(server, member);
  server.clock.advance({ minutes: 1 });
  await redeemGrant(grant).expect(400);
});

test('only a refresh extends a session, and it keeps the token', async () => {
  const session = await startSession();
  server.clock.advance({ minutes: 15 });
  await postWithToken('/auth/refresh', session).expect(200, { ...session, expiresAt: getTimeAfter(16) });
  server.clock.advance({ minutes: 15 });
  await postWithToken('/auth/otp', session).expect(200);
  server.clock.advance({ minutes: 1 });
  await postWithToken('/auth/otp', session).expect(401);
  await postWithToken('/auth/refresh', session).expect(401);
});

test('a session ends 12 hours after sign-in despite refreshes', async () => {
  const session = await startSession();
  const expiresAt = getTimeAfter(12 * 60);
  for (let minutes = 15; minutes < 12 * 60; minutes += 15) {
    server.clock.advance({ minutes: 15 });
    await postWithToken('/auth/refresh', session).expect(200);
  }
  await postWithToken('/auth/refresh', session).expect(200, { ...session, expiresAt });
  server.clock.setTime(expiresAt);
  await postWithToken('/auth/refresh', session).expect(401);
});

test('sign-out ends only its own session and is idempotent', async () => {
  const session = await startSession();
  const otherSession = await startSession();
  await postWithToken('/auth/logout', session).expect(204);
  await postWithToken('/auth/logout', session).expect(204);
  await server.guest.post('/auth/logout').expect(204);
  await postWithToken('/auth/refresh', session).expect(401);
  await postWithToken('/auth/refresh', otherSession).expect(200);
});
