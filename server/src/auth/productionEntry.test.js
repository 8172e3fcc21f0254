import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import { after, test } from 'node:test';

import supertest from 'supertest';

import { createTemporaryDatabase } from '../../../dev/server/databases.js';
import { findFreePort, spawnServer } from '../../testing/childProcesses.js';
import {
  getLatestCode,
  insertRandomMember,
  obtainGrant,
  openPasswordForm,
} from '../../testing/hostedSignIn.js';
import { startSmsGateway, startSmtpServer } from '../../testing/localGateways.js';
import { migrateDatabase } from '../database/migrate.js';
import { createPool } from '../database/pool.js';

// No test server runs on this database, because its worker would take the email jobs.
const database = await createTemporaryDatabase();
const pool = createPool({ databaseUrl: database.url });
await migrateDatabase(pool);
const smsGateway = await startSmsGateway();
const smtpServer = await startSmtpServer();
const port = await findFreePort();
const child = await spawnServer({
  PORT: port,
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  DATABASE_URL: database.url,
  DOCUMENT_DIRECTORY: tmpdir(),
  SMS_GATEWAY_URL: smsGateway.url,
  SMS_GATEWAY_TOKEN: 'gateway-token',
  SMTP_URL: smtpServer.url,
  EMAIL_FROM: 'no-reply@banyan.example',
  LOG_LEVEL: 'debug',
});

after(async () => {
  await child.stop();
  await Promise.all([smsGateway.close(), smtpServer.close(), pool.end()]);
  await database.drop();
});

test('a member activates and signs in through the production senders, and no secret is logged', async () => {
  const server = { url: child.url, smsSender: smsGateway, emailSender: smtpServer };
  const member = await insertRandomMember(pool, { password_hash: null });
  const passwordPage = await openPasswordForm(server, member);
  await passwordPage.submit({
    otpCode: getLatestCode(smsGateway, member),
    newPassword: member.password,
    confirmPassword: member.password,
  });

  const grant = await obtainGrant(server, member);
  const { body: session } = await supertest(child.url).post('/auth/session').send(grant).expect(200);
  assert.equal(session.memberId, member.id);
  assert.equal(smsGateway.messages[0].authorization, 'Bearer gateway-token');

  assert.equal(await child.stop(), 0);
  const logText = child.logLines.join('\n');
  assert.match(logText, /"route":"\/auth\/authorize"/);
  const secrets = [...Object.values(member), grant.code, session.accessToken, 'gateway-token', 'token='];
  assert.deepEqual(
    secrets.filter((secret) => logText.includes(secret)),
    [],
  );
});
