import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { getAddressCounter, getCounter, incrementCounters } from './rateLimits.js';
import {
  getLatestCode,
  getWrongCode,
  insertRandomMember,
  loadPage,
  obtainGrant,
  openPasswordForm,
  submitPassword,
} from '../../testing/hostedSignIn.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer({
  now: '2027-03-01T02:00:00Z',
  environment: { TRUST_PROXY: '1', LOG_LEVEL: 'silent' },
});
after(() => server.close());

let member;
beforeEach(async () => {
  member = await insertRandomMember(server.pool);
  server.clock.advance({ days: 1 });
});

const runConcurrently = (length, sendRequest) =>
  Promise.all(Array.from({ length }, (_, index) => sendRequest(index)));
const countStatus = (pages, status) => pages.filter((page) => page.status === status).length;

function addAddressFailures(ipAddress, increment) {
  const counter = getAddressCounter('failuresPerAddress', ipAddress);
  return incrementCounters(server.pool, [counter], { now: server.clock.now(), increment });
}

test('member ID and username share 10 password failures, under concurrency, for 15 minutes', async () => {
  const pages = await runConcurrently(24, (index) =>
    submitPassword(server, { username: index % 2 ? member.id : member.username, password: 'wrong' }),
  );
  assert.deepEqual([countStatus(pages, 200), countStatus(pages, 429)], [10, 14]);

  server.clock.advance({ minutes: 13 });
  const refusedPage = await submitPassword(server, member);
  assert.equal(refusedPage.headers.get('Retry-After'), '120');
  assert.match(refusedPage.alert, /try again in 2 minutes/);
  server.clock.advance({ minutes: 2 });
  assert.equal((await submitPassword(server, member)).heading, 'Check your phone');
});

test('an unknown member has the same limit', async () => {
  const pages = await runConcurrently(12, (index) =>
    submitPassword(server, { username: index % 2 ? 'unknown' : ' UN KNOWN', password: 'wrong' }),
  );
  assert.equal(countStatus(pages, 429), 2);
});

test('an address is limited to 100 failures across members, and other addresses are not affected', async () => {
  const submitFrom = (ipAddress, credentials) =>
    submitPassword(server, credentials, { headers: { 'X-Forwarded-For': ipAddress } });
  await addAddressFailures('2001:db8::1', 97);
  const pages = await runConcurrently(8, (index) =>
    submitFrom(`2001:db8:0:0:1:2:3:${index}`, { username: `unknown${index}`, password: 'wrong' }),
  );
  assert.equal(countStatus(pages, 429), 5);
  assert.equal((await submitFrom('2001:db8:0:1::1', member)).heading, 'Check your phone');
});

test('successful sign-ins count against neither the address nor the unused codes', async () => {
  await addAddressFailures('127.0.0.1', 99);
  for (let index = 0; index < 12; index += 1) assert.ok((await obtainGrant(server, member)).code);
});

test('a member is sent at most 100 codes an hour, used or not', async () => {
  const counter = getCounter('codesPerMember', `session:${member.id}`);
  await incrementCounters(server.pool, [counter], { now: server.clock.now(), increment: 99 });
  await obtainGrant(server, member);
  assert.equal((await submitPassword(server, member)).status, 429);
});

test('concurrent guesses get 5 entries per attempt and 15 per member', async () => {
  for (let index = 0; index < 3; index += 1) {
    const codePage = await submitPassword(server, member);
    const otpCode = getWrongCode(getLatestCode(server.smsSender, member));
    const pages = await runConcurrently(20, () => codePage.submit({ otpCode }));
    assert.equal(pages.filter(({ alert }) => /incorrect/.test(alert)).length, 5);
  }
  assert.equal((await submitPassword(server, member)).status, 429);
});

test('a member is sent at most 10 unused codes, and can still reset the password', async () => {
  const codePage = await submitPassword(server, member);
  server.smsSender.failure = new Error('gateway unavailable');
  await runConcurrently(5, () => codePage.submit({ intent: 'resend' }));
  server.smsSender.failure = null;
  const pages = await runConcurrently(20, () => codePage.submit({ intent: 'resend' }));
  assert.equal(countStatus(pages, 429), 11);
  assert.equal(server.smsSender.messages.filter(({ to }) => to === member.mobile).length, 10);
  assert.match((await openPasswordForm(server, member)).html, /New password/);
});

test('password links are limited to 5 for known and unknown members alike', async () => {
  const requestPage = await loadPage(`${server.url}/auth/reset`);
  for (const username of [member.id, 'unknown']) {
    const pages = await runConcurrently(8, () => requestPage.submit({ username }));
    assert.deepEqual([countStatus(pages, 303), countStatus(pages, 429)], [5, 3]);
  }
});
