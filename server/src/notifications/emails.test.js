import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { MAX_EMAIL_ATTEMPT_COUNT } from './emails.js';
import { formatEmailText } from './emailText.js';
import { insertMembers } from '../../testing/insertRows.js';
import { enqueueStubMessage } from '../../testing/stubMessages.js';
import { startTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';

describe('email delivery', () => {
  let server;
  before(async () => {
    server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
    await insertMembers(server.pool, ['M1', 'M2', 'M3', 'M4', 'M5']);
  });
  after(() => server.close());

  const enqueueEmail = (memberId, title) =>
    enqueueStubMessage(server.pool, memberId, title, { sendEmail: true });
  const listSubjects = (memberId) =>
    server.emailSender.messages
      .filter(({ to }) => to === `${memberId}@example.com`)
      .map(({ subject }) => subject);

  async function assertSubjects(memberId, expectedSubjects) {
    await waitUntil(() => listSubjects(memberId).length >= expectedSubjects.length);
    assert.deepEqual(listSubjects(memberId), expectedSubjects);
  }

  function waitForFailedAttempt(memberId) {
    const text = 'SELECT FROM pending_emails WHERE member_id = $1 AND attempt_count > 0';
    return waitUntil(async () => (await server.pool.query(text, [memberId])).rowCount);
  }

  function rejectEmails(test, isRejected) {
    const { send } = server.emailSender;
    const error = Object.assign(new Error('550 no such user'), { code: 'EENVELOPE' });
    test.mock.method(server.emailSender, 'send', (email) =>
      isRejected(email) ? Promise.reject(error) : send(email),
    );
  }

  it('sends each email once, in order, and none for a push-only message', async () => {
    const subjects = Array.from({ length: 60 }, (_, index) => `email ${index}`);
    await enqueueStubMessage(server.pool, 'M1', 'push only');
    for (const subject of subjects) await enqueueEmail('M1', subject);
    await assertSubjects('M1', subjects);
  });

  it("retries after an outage and keeps the member's order", async () => {
    server.emailSender.failure = new Error('connection refused');
    await enqueueEmail('M2', 'registered');
    await waitForFailedAttempt('M2');
    server.emailSender.failure = null;
    await enqueueEmail('M2', 'cancelled');
    await assertSubjects('M2', ['registered', 'cancelled']);
  });

  it("sends other members' email while one address is rejected", async (test) => {
    rejectEmails(test, ({ to }) => to === 'M3@example.com');
    await enqueueEmail('M3', 'rejected');
    await enqueueEmail('M4', 'accepted');
    await assertSubjects('M4', ['accepted']);
    assert.deepEqual(listSubjects('M3'), []);
  });

  it("discards an email after its last attempt and sends the member's next", async (test) => {
    rejectEmails(test, ({ subject }) => subject === 'undeliverable');
    await enqueueEmail('M5', 'undeliverable');
    await enqueueEmail('M5', 'next');
    await waitForFailedAttempt('M5');
    await server.pool.query("UPDATE pending_emails SET attempt_count = $1 WHERE member_id = 'M5'", [
      MAX_EMAIL_ATTEMPT_COUNT - 1,
    ]);
    await assertSubjects('M5', ['next']);
  });
});

describe('formatEmailText', () => {
  it("greets and signs in the member's language", () => {
    const member = { name_en: 'Chan Tai Man', name_zh: '陳大文' };
    const formatText = (language) => formatEmailText({ ...member, language }, ['A', null, 'B']);
    assert.match(formatText('en'), /^Dear Chan Tai Man,\n\nA\n\nB\n\nBanyan MPF\n/);
    assert.match(formatText('zh-Hant'), /^陳大文 你好：\n\nA\n\nB\n\n榕樹強積金\n/);
  });
});
