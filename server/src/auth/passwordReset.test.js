import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import {
  getLatestCode,
  getWrongCode,
  insertRandomMember,
  loadPage,
  obtainGrant,
  obtainPasswordLink,
  openPasswordForm,
  signInDevice,
  submitPassword,
} from '../../testing/hostedSignIn.js';
import { startTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';
import { runInTransaction } from '../database/pool.js';

const NEW_PASSWORD = 'ferry lantern mango';

const server = await startTestServer({ now: '2027-03-01T02:00:00Z' });
after(() => server.close());

let member;
beforeEach(async () => {
  member = await insertRandomMember(server.pool);
});

const getCode = () => getLatestCode(server.smsSender, member);

function submitNewPassword(passwordPage, overrides) {
  return passwordPage.submit({
    otpCode: getCode(),
    newPassword: NEW_PASSWORD,
    confirmPassword: NEW_PASSWORD,
    ...overrides,
  });
}

test('a link and a code replace the password, lift a lockout and notify the member', async () => {
  for (let index = 0; index < 10; index += 1) await submitPassword(server, { ...member, password: 'wrong' });
  const linkUrl = await obtainPasswordLink(server, member);
  const linkPage = await loadPage(linkUrl);
  assert.ok(!server.smsSender.messages.some(({ to }) => to === member.mobile));
  assert.equal((await submitNewPassword(await linkPage.submit())).status, 303);

  assert.match((await submitPassword(server, member)).alert, /incorrect/);
  assert.ok((await obtainGrant(server, { ...member, password: NEW_PASSWORD })).code);
  assert.match((await loadPage(linkUrl)).alert, /already been used/);
  const { rows } = await server.pool.query('SELECT password_hash FROM members WHERE id = $1', [member.id]);
  assert.match(rows[0].password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  await waitUntil(() =>
    server.emailSender.messages.some(
      ({ to, subject }) => to === member.email && /has been set/.test(subject),
    ),
  );
});

test("a reset revokes the member's sessions, credentials, codes, attempts and links only", async () => {
  const otherDevice = await signInDevice(server, await insertRandomMember(server.pool));
  const device = await signInDevice(server, member);
  const { body } = await device.put('/auth/biometric-credential').expect(200);
  const grant = await obtainGrant(server, member);
  const codePage = await submitPassword(server, member);
  const signInCode = getCode();
  const earlierLinkUrl = await obtainPasswordLink(server, member);

  await submitNewPassword(await openPasswordForm(server, member));

  await device.post('/auth/refresh').expect(401);
  await device
    .post('/auth/session')
    .send({ grantType: 'biometric', ...body })
    .expect(403);
  await server.guest.post('/auth/session').send(grant).expect(400);
  assert.match((await codePage.submit({ otpCode: signInCode })).alert, /expired/);
  assert.match((await loadPage(earlierLinkUrl)).alert, /expired/);
  await otherDevice.post('/auth/refresh').expect(200);
});

test("a reset unlinks the member's devices from push messages", async () => {
  await server.pool.query(`INSERT INTO devices (token_hash, member_id) VALUES ('hash', $1)`, [member.id]);
  await submitNewPassword(await openPasswordForm(server, member));
  const { rows } = await server.pool.query(`SELECT member_id FROM devices WHERE token_hash = 'hash'`);
  assert.deepEqual(rows, [{ member_id: null }]);
});

test('known and unknown members get the same response', async () => {
  const requestPage = await loadPage(`${server.url}/auth/reset`);
  for (const username of [member.username, 'unknown']) {
    const { status, headers } = await requestPage.submit({ username });
    assert.deepEqual([status, headers.get('Location')], [303, 'link-sent?ui_locales=en']);
  }
});

test('a refused password names the rule and keeps the code', async () => {
  const passwordPage = await openPasswordForm(server, member);
  assert.match((await submitNewPassword(passwordPage, { newPassword: 'short' })).alert, /at least 12/);
  const mismatchPage = await submitNewPassword(passwordPage, { confirmPassword: 'different' });
  assert.match(mismatchPage.alert, /do not match/);
  assert.ok(mismatchPage.html.includes(`value="${getCode()}"`));
  assert.equal((await submitNewPassword(mismatchPage)).status, 303);
});

test('five wrong codes disable the link and keep the password', async () => {
  const passwordPage = await openPasswordForm(server, member);
  for (let index = 0; index < 5; index += 1) {
    assert.match(
      (await submitNewPassword(passwordPage, { otpCode: getWrongCode(getCode()) })).alert,
      /incorrect/,
    );
  }
  assert.match((await submitNewPassword(passwordPage)).alert, /expired/);
  server.clock.advance({ minutes: 29 });
  assert.match((await passwordPage.submit({ intent: 'resend' })).alert, /request a new link/);
  assert.ok((await obtainGrant(server, member)).code);
});

test('a link expires after 30 minutes and its page offers a new one', async () => {
  const linkUrl = await obtainPasswordLink(server, member);
  server.clock.advance({ minutes: 30 });
  const page = await loadPage(linkUrl);
  assert.match(page.alert, /expired/);
  assert.match(page.html, /Email me a link/);
});

test('a changed email voids a link that was sent before the change committed', async () => {
  const linkUrl = await runInTransaction(server.pool, async (client) => {
    await client.query(`UPDATE members SET email = 'new@example.com' WHERE id = $1`, [member.id]);
    return obtainPasswordLink(server, member);
  });
  assert.match((await loadPage(linkUrl)).alert, /expired/);
});
