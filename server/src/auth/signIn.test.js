import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { PAGE_TEXT } from './hosted/pageText.js';
import {
  createAuthorizationRequest,
  getLatestCode,
  getWrongCode,
  insertRandomMember,
  loadPage,
  submitPassword,
} from '../../testing/hostedSignIn.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer({
  now: '2027-03-01T02:00:00Z',
  environment: {
    AUTH_REDIRECT_URIS: 'hk.banyan.mpf://auth,https://app.example/callback',
    LOG_LEVEL: 'silent',
  },
});
after(() => server.close());

let member;
beforeEach(async () => {
  member = await insertRandomMember(server.pool);
  server.smsSender.failure = null;
});

const getCode = () => getLatestCode(server.smsSender, member);
const loadSignInPage = (parameters, options) =>
  loadPage(createAuthorizationRequest(server.url, parameters).url, options);

test('a correct password and code redirect with the code and the unchanged state, once', async () => {
  const state = `a b&"<script>'`;
  const codePage = await submitPassword(server, member, { parameters: { state } });
  assert.ok(codePage.html.includes(`•••• ${member.mobile.slice(-4)}`));
  assert.doesNotMatch(codePage.html, /<script/);
  const { status, headers } = await codePage.submit({ otpCode: getCode() });
  assert.equal(status, 303);
  assert.match(headers.get('Location'), /^hk\.banyan\.mpf:\/\/auth\?code=[\w-]{43}&state=/);
  assert.equal(new URL(headers.get('Location')).searchParams.get('state'), state);
  assert.match((await codePage.submit({ otpCode: getCode() })).alert, /expired/);
});

test('an invalid authorization request gets an error page without a form or redirect', async () => {
  const overrides = [
    { redirect_uri: 'hk.banyan.mpf://auth/' },
    { redirect_uri: 'https://app.example/callback?next=1' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { client_id: 'other' },
    { response_type: 'token' },
  ];
  for (const parameters of overrides) {
    const page = await loadSignInPage(parameters);
    assert.equal(page.status, 400);
    assert.match(page.alert, /not valid/);
    assert.doesNotMatch(page.html, /<form/);
  }
});

test('an attempt is bound to the redirect URI and code challenge that started it', async () => {
  const codePage = await submitPassword(server, member);
  for (const override of [
    { redirect_uri: 'https://app.example/callback' },
    { code_challenge: 'x'.repeat(43) },
  ]) {
    assert.match((await codePage.submit({ otpCode: getCode(), ...override })).alert, /expired/);
  }
});

test('the headers allow a popup and the configured redirects, and forbid scripts and frames', async () => {
  const { headers } = await loadSignInPage();
  assert.equal(headers.get('Cross-Origin-Opener-Policy'), 'unsafe-none');
  assert.equal(headers.get('Cache-Control'), 'no-store');
  assert.match(
    headers.get('Content-Security-Policy'),
    /script-src 'none'.*frame-ancestors 'none';form-action 'self' hk\.banyan\.mpf: https:\/\/app\.example$/,
  );
});

test('an unknown member, a member without a password and a wrong password get the same page', async () => {
  const inactiveMember = await insertRandomMember(server.pool, { password_hash: null });
  const signInPage = await loadSignInPage();
  const results = new Set();
  for (const username of [member.id, inactiveMember.id, 'unknown', 'nul\0character']) {
    const { status, html, alert } = await signInPage.submit({ username, password: 'wrong' });
    assert.match(alert, /incorrect/);
    results.add(status + html.replace(`value="${username}"`, ''));
  }
  assert.equal(results.size, 1);
});

test('spaces, letter case and full-width characters are accepted', async () => {
  const toFullWidth = (text) =>
    text.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
  const cases = [
    [` ${member.username.toUpperCase()} `, (code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
    [member.id.replace('M', 'm '), (code) => `${code.slice(0, 3)}-${code.slice(3)}`],
    [toFullWidth(member.id), toFullWidth],
  ];
  for (const [username, formatCode] of cases) {
    const codePage = await submitPassword(server, { ...member, username });
    assert.equal((await codePage.submit({ otpCode: formatCode(getCode()) })).status, 303);
  }
});

test("a member ID takes precedence over another member's equal username", async () => {
  await insertRandomMember(server.pool, { username: member.id });
  assert.equal(
    (await submitPassword(server, { ...member, username: member.id })).heading,
    'Check your phone',
  );
});

test('pages and the SMS follow ui_locales, then Accept-Language', async () => {
  assert.equal((await loadSignInPage({}, { headers: { 'Accept-Language': 'zh-HK' } })).heading, '成員登入');
  const codePage = await submitPassword(server, member, { parameters: { ui_locales: 'zh-Hant en' } });
  assert.equal(codePage.heading, '請查看手機短訊');
  const message = server.smsSender.messages.at(-1);
  assert.match(message.text, /^榕樹強積金\D+\d{6}\D+5分鐘\D+$/);

  const englishPage = await codePage.submit({ intent: 'changeLanguage', ui_locales: 'en' });
  assert.deepEqual([englishPage.heading, englishPage.alert], ['Check your phone', undefined]);
  assert.equal(server.smsSender.messages.at(-1), message);
});

test('both languages define the same page text', () => {
  const listKeys = (text) => [...Object.keys(text), ...Object.keys(text.passwordViolations)];
  assert.deepEqual(listKeys(PAGE_TEXT['zh-Hant']), listKeys(PAGE_TEXT.en));
});

test('a code expires after 5 minutes, a resent one works, and the attempt lasts 15 minutes', async () => {
  const abandonedPage = await submitPassword(server, member);
  const codePage = await submitPassword(server, member);
  server.clock.advance({ minutes: 5 });
  assert.match((await codePage.submit({ otpCode: getCode() })).alert, /code has expired/);
  assert.match((await codePage.submit({ intent: 'resend' })).html, /We sent a new code/);
  assert.equal((await codePage.submit({ otpCode: getCode() })).status, 303);
  server.clock.advance({ minutes: 10 });
  assert.equal((await abandonedPage.submit({ intent: 'resend' })).heading, 'Member sign-in');
});

test('a replaced code and the code of another attempt are refused', async () => {
  const codePage = await submitPassword(server, member);
  const replacedCode = getCode();
  await codePage.submit({ intent: 'resend' });
  const currentCode = getCode();
  await submitPassword(server, member);
  for (const otpCode of [replacedCode, getCode()].filter((code) => code !== currentCode)) {
    assert.match((await codePage.submit({ otpCode })).alert, /incorrect/);
  }
});

test('the fifth wrong code ends the attempt, even after a resend', async () => {
  const codePage = await submitPassword(server, member);
  for (let index = 0; index < 4; index += 1) {
    assert.match((await codePage.submit({ otpCode: getWrongCode(getCode()) })).alert, /code is incorrect/);
  }
  assert.match((await codePage.submit({ otpCode: '12345' })).alert, /6 digits/);
  server.clock.advance({ minutes: 6 });
  await codePage.submit({ intent: 'resend' });
  const finalPage = await codePage.submit({ otpCode: getWrongCode(getCode()) });
  assert.equal(finalPage.heading, 'Member sign-in');
  assert.match(finalPage.alert, /Too many incorrect codes/);
  assert.match((await codePage.submit({ otpCode: getCode() })).alert, /expired/);
  assert.match((await codePage.submit({ intent: 'resend' })).alert, /Too many incorrect codes/);
});

test('a gateway failure is a retryable page and leaves the earlier code valid', async () => {
  server.smsSender.failure = new Error('gateway unavailable');
  const failedPage = await submitPassword(server, member);
  assert.equal(failedPage.status, 503);
  assert.match(failedPage.alert, /could not send the text message/);

  server.smsSender.failure = null;
  const codePage = await failedPage.submit({ username: member.username, password: member.password });
  server.smsSender.failure = new Error('gateway unavailable');
  const failedResendPage = await codePage.submit({ intent: 'resend' });
  assert.equal(failedResendPage.status, 503);
  assert.equal((await failedResendPage.submit({ otpCode: getCode() })).status, 303);
});

test('a changed mobile voids the attempt, and rewriting the same one does not', async () => {
  const updateMobile = (mobile) =>
    server.pool.query('UPDATE members SET mobile = $2 WHERE id = $1', [member.id, mobile]);
  const keptPage = await submitPassword(server, member);
  await updateMobile(member.mobile);
  assert.equal((await keptPage.submit({ otpCode: getCode() })).status, 303);
  const voidedPage = await submitPassword(server, member);
  await updateMobile('+85241230000');
  assert.match((await voidedPage.submit({ otpCode: getCode() })).alert, /expired/);
});

test('an oversized or non-form body gets an HTML error page', async () => {
  const postForm = () => server.guest.post('/auth/authorize').expect('Content-Type', /html/);
  await postForm()
    .type('form')
    .send({ password: 'x'.repeat(20_000) })
    .expect(413);
  await postForm().send({ username: member.id }).expect(400);
});
