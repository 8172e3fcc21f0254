import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { queryArrays } from '../testing/importFixtures.js';
import { insertMembers } from '../testing/insertRows.js';
import { startTestServer } from '../testing/testServer.js';
import { waitUntil } from '../testing/waitUntil.js';

// Jobs must not need the pool that serves requests.
const server = await startTestServer({ environment: { LOG_LEVEL: 'silent', DATABASE_POOL_SIZE: '1' } });
const { pool } = server;
after(server.close);

const listFailedJobs = () =>
  queryArrays(pool, 'SELECT max_attempts FROM graphile_worker.jobs WHERE last_error IS NOT NULL');

test('deleteFailedJobs deletes only the jobs that have no attempts left', async () => {
  await insertMembers(pool, ['M1']);
  server.emailSender.failure = new Error('SMTP server unavailable');
  await pool.query(
    `SELECT graphile_worker.add_job('sendPasswordChangedEmail', $1, max_attempts => attempt_count)
     FROM unnest(ARRAY[1, 25]) attempt_count`,
    [{ memberId: 'M1', language: 'en' }],
  );
  await waitUntil(async () => (await listFailedJobs()).length === 2);

  await pool.query(`SELECT graphile_worker.add_job('deleteFailedJobs')`);
  await waitUntil(async () => (await listFailedJobs()).length < 2);
  assert.deepEqual(await listFailedJobs(), [[25]]);
});
