import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';

import { createEmailSender } from './emailSender.js';
import { startSmtpServer } from '../../testing/localGateways.js';

const MESSAGE = { to: 'chan@example.com', subject: '設定密碼', text: '陳大文：你好' };

const sendMessage = (smtpUrl) =>
  createEmailSender({ smtpUrl, emailFrom: 'Banyan MPF <no-reply@banyan.example>' }).send(MESSAGE);

test('delivers Chinese text from EMAIL_FROM with the credentials of SMTP_URL', async (testContext) => {
  const { url, messages, close } = await startSmtpServer({
    authOptional: false,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: password === 'p@ss' && username }),
  });
  testContext.after(close);
  await sendMessage(url.replace('//', '//banyan:p%40ss@'));
  const [{ from, to, subject, text }] = messages;
  assert.deepEqual(from.value, [{ name: 'Banyan MPF', address: 'no-reply@banyan.example' }]);
  assert.deepEqual({ to: to.text, subject, text: text.trim() }, MESSAGE);
});

test('a rejection keeps the response code and omits the recipient', async (testContext) => {
  const { url, close } = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox for ${address}`)),
  });
  testContext.after(close);
  await assert.rejects(sendMessage(url), (error) => {
    assert.doesNotMatch(inspect(error), /chan@/);
    return error.responseCode === 550;
  });
});

test('rejects when the server sends no greeting', async (testContext) => {
  const { url, close } = await startSmtpServer({ onConnect() {} });
  testContext.after(close);
  await assert.rejects(sendMessage(`${url}?greetingTimeout=200`), { code: 'ETIMEDOUT' });
});
