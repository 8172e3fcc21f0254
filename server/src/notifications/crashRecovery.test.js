import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { simpleParser } from 'mailparser';
import supertest from 'supertest';

import { upsertDevice } from './queries.js';
import { createDeployment } from '../../testing/deployment.js';
import { insertMembers } from '../../testing/insertRows.js';
import { enqueueStubMessage } from '../../testing/stubMessages.js';
import { waitUntil } from '../../testing/waitUntil.js';
import { generateToken, hashToken } from '../auth/tokens.js';

// While `isStalled`, the SMTP server reads each message and answers only through `stalledCallbacks`.
const smtp = { isStalled: false, stalledCallbacks: [], subjects: [] };
const deployment = await createDeployment({
  async onData(stream, _session, callback) {
    const { subject } = await simpleParser(stream);
    if (smtp.isStalled) {
      smtp.stalledCallbacks.push(callback);
      return;
    }
    smtp.subjects.push(subject);
    callback();
  },
});
const { pool, databaseProxy } = deployment;

describe('delivery by a production server that fails', () => {
  const deviceToken = generateToken();

  const startServer = () =>
    deployment.startApi({
      NODE_OPTIONS: `--import=${new URL('../../testing/stubMessages.js', import.meta.url)}`,
    });
  const enqueueEmail = (title) => enqueueStubMessage(pool, 'M1', title, { sendEmail: true });

  async function assertDeliveredOnce(title) {
    await waitUntil(() => smtp.subjects.length > 0);
    await waitUntil(async () => (await pool.query('SELECT FROM pending_emails')).rowCount === 0);
    assert.deepEqual(smtp.subjects.splice(0), [title]);

    const client = supertest.agent(deployment.api.url).set('X-Device-Token', deviceToken);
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
    await insertMembers(pool, ['M1']);
    const settings = { memberId: 'M1', language: 'en', enabledKinds: [], now: new Date() };
    await upsertDevice(pool, { ...settings, tokenHash: hashToken(deviceToken) });
    await startServer();
  });

  after(deployment.close);

  it('delivers a committed message that no server dispatched before the restart', async () => {
    await deployment.api.stop('SIGKILL');
    await enqueueEmail('committed');
    await startServer();
    await assertDeliveredOnce('committed');
  });

  it('sends an email whose job was left locked by SIGKILL', async () => {
    smtp.isStalled = true;
    await enqueueEmail('interrupted');
    await waitUntil(() => smtp.stalledCallbacks.shift());
    await deployment.api.stop('SIGKILL');
    const lockedJobs = await pool.query('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL');
    assert.ok(lockedJobs.rowCount > 0);

    smtp.isStalled = false;
    await startServer();
    await assertDeliveredOnce('interrupted');
  });

  it('resumes without a restart, and does not repeat an email that was accepted during a database outage', async () => {
    smtp.isStalled = true;
    await enqueueEmail('reconnected');
    const answerEmail = await waitUntil(() => smtp.stalledCallbacks.shift());
    databaseProxy.stop();
    smtp.isStalled = false;
    smtp.subjects.push('reconnected');
    answerEmail();
    await waitUntil(() => deployment.api.logLines.some((line) => line.includes('runJobs failed')));

    await databaseProxy.start();
    await assertDeliveredOnce('reconnected');
    assert.equal(await deployment.api.stop(), 0);
  });
});
