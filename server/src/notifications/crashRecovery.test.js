import assert from 'node:assert/strict';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { after, before, describe, it } from 'node:test';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';

import { upsertDevice } from './queries.js';
import { createTemporaryDatabase } from '../../../dev/server/databases.js';
import { spawnServer } from '../../testing/childProcesses.js';
import { insertMembers } from '../../testing/insertRows.js';
import { enqueueStubMessage } from '../../testing/stubMessages.js';
import { waitUntil } from '../../testing/waitUntil.js';
import { generateToken, hashToken } from '../auth/tokens.js';
import { migrateDatabase } from '../database/migrate.js';
import { createPool } from '../database/pool.js';

/** While `isStalled`, the server reads each message and never answers. */
async function startSmtpServer() {
  const state = { isStalled: false, stalledCount: 0, subjects: [] };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      const { subject } = await simpleParser(stream);
      if (state.isStalled) {
        state.stalledCount += 1;
        return;
      }
      state.subjects.push(subject);
      callback();
    },
  });
  // A killed client resets its connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(state, {
    address: `127.0.0.1:${listener.address().port}`,
    close: () => listener.close(),
  });
}

describe('delivery by a production server that fails', () => {
  const deviceToken = generateToken();
  let database, pool, smtp, server;

  const startServer = () =>
    spawnServer({
      NODE_OPTIONS: `--import=${new URL('../../testing/stubMessages.js', import.meta.url)}`,
      PGAPPNAME: 'api',
      DATABASE_URL: database.url,
      DOCUMENT_DIRECTORY: tmpdir(),
      PUBLIC_URL: 'https://api.banyan.example',
      SMS_GATEWAY_URL: `http://${smtp.address}`,
      SMTP_URL: `smtp://${smtp.address}`,
      EMAIL_FROM: 'no-reply@banyan.example',
    });
  const enqueueEmail = (title) => enqueueStubMessage(pool, 'M1', title, { sendEmail: true });

  async function assertDeliveredOnce(title) {
    await waitUntil(() => smtp.subjects.length > 0);
    await waitUntil(async () => (await pool.query('SELECT FROM pending_emails')).rowCount === 0);
    assert.deepEqual(smtp.subjects.splice(0), [title]);

    const client = supertest.agent(server.url).set('X-Device-Token', deviceToken);
    const { items } = (await client.get('/devices/messages').expect(200)).body;
    assert.deepEqual(
      items.map((message) => message.title),
      [title],
    );
    await client
      .post('/devices/messages/acknowledgements')
      .send({ messageIds: [items[0].id] })
      .expect(204);
  }

  before(async () => {
    database = await createTemporaryDatabase();
    pool = createPool({ databaseUrl: database.url });
    await migrateDatabase(pool);
    await insertMembers(pool, ['M1']);
    const settings = { memberId: 'M1', language: 'en', enabledKinds: [], now: new Date() };
    await upsertDevice(pool, { ...settings, tokenHash: hashToken(deviceToken) });
    smtp = await startSmtpServer();
    server = await startServer();
  });

  after(async () => {
    await server.stop('SIGKILL');
    smtp.close();
    await pool.end();
    await database.drop();
  });

  it('delivers a committed message that no server dispatched before the restart', async () => {
    await server.stop('SIGKILL');
    await enqueueEmail('committed');
    server = await startServer();
    await assertDeliveredOnce('committed');
  });

  it('sends an email whose job was left locked by SIGKILL', async () => {
    smtp.isStalled = true;
    await enqueueEmail('interrupted');
    await waitUntil(() => smtp.stalledCount > 0);
    await server.stop('SIGKILL');
    const lockedJobs = await pool.query('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL');
    assert.ok(lockedJobs.rowCount > 0);

    smtp.isStalled = false;
    server = await startServer();
    await assertDeliveredOnce('interrupted');
  });

  it('resumes without a restart after losing its pooled database connections', async () => {
    const { rowCount } = await pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'api'`,
    );
    assert.ok(rowCount > 0);
    await enqueueEmail('reconnected');
    await assertDeliveredOnce('reconnected');
  });
});
