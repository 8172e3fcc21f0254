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

test('jobs resume after two results could not be recorded while a third job was running', async (testContext) => {
  const addJob = (name) =>
    pool.query('SELECT graphile_worker.add_job($1, $2)', [name, { memberId: 'M2', language: 'en' }]);
  await insertMembers(pool, ['M2']);
  await pool.query(`
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs));
    CREATE SEQUENCE failure_count;
    CREATE FUNCTION fail_write() RETURNS trigger LANGUAGE plpgsql
    AS $$ BEGIN RAISE 'write failure %', nextval('failure_count'); END $$;
    CREATE TRIGGER fail_write BEFORE DELETE ON graphile_worker._private_jobs EXECUTE FUNCTION fail_write()`);
  let failEmail;
  const sendEmail = testContext.mock.method(server.emailSender, 'send', async () => {});
  sendEmail.mock.mockImplementationOnce(() => new Promise((_resolve, reject) => (failEmail = reject)));
  await addJob('sendPasswordChangedEmail');
  await waitUntil(() => failEmail);

  await pool.query(`SELECT graphile_worker.add_job('deleteExpiredCredentials') FROM generate_series(1, 2)`);
  await waitUntil(async () => (await pool.query('SELECT FROM failure_count WHERE last_value >= 2')).rowCount);
  await pool.query('DROP FUNCTION fail_write CASCADE');
  failEmail(new Error('SMTP server unavailable'));

  await addJob('sendPasswordChangedEmail');
  await waitUntil(() => sendEmail.mock.callCount() >= 2);
});
