import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { pipeline } from 'node:stream';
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

/** While `isStalled`, the server reads each message and answers only through `stalledCallbacks`. */
async function startSmtpServer() {
  const state = { isStalled: false, stalledCallbacks: [], subjects: [] };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      const { subject } = await simpleParser(stream);
      if (state.isStalled) {
        state.stalledCallbacks.push(callback);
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

/** Forwards to `databaseUrl`. Between `stop()` and `start()`, clients see a database server that is down. */
async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = [];
  const proxy = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(target.port || 5432, target.hostname), socket, () => {});
  });
  const listen = (port) => once(proxy.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = proxy.address();
  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    start: () => listen(port),
    stop() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

describe('delivery by a production server that fails', () => {
  const deviceToken = generateToken();
  let database, databaseProxy, pool, smtp, server;

  const startServer = () =>
    spawnServer({
      NODE_OPTIONS: `--import=${new URL('../../testing/stubMessages.js', import.meta.url)}`,
      DATABASE_URL: databaseProxy.url,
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
    databaseProxy = await startDatabaseProxy(database.url);
    smtp = await startSmtpServer();
    server = await startServer();
  });

  after(async () => {
    await server.stop('SIGKILL');
    smtp.close();
    databaseProxy.stop();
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
    await waitUntil(() => smtp.stalledCallbacks.shift());
    await server.stop('SIGKILL');
    const lockedJobs = await pool.query('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL');
    assert.ok(lockedJobs.rowCount > 0);

    smtp.isStalled = false;
    server = await startServer();
    await assertDeliveredOnce('interrupted');
  });

  it('resumes without a restart after a job ends during a database outage', async () => {
    smtp.isStalled = true;
    await enqueueEmail('reconnected');
    const answerEmail = await waitUntil(() => smtp.stalledCallbacks.shift());
    databaseProxy.stop();
    smtp.isStalled = false;
    answerEmail(new Error('try again later'));
    await waitUntil(() => server.logLines.some((line) => line.includes('runJobs failed')));

    await databaseProxy.start();
    await assertDeliveredOnce('reconnected');
    assert.equal(await server.stop(), 0);
  });
});
