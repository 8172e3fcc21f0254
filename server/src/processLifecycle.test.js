import assert from 'node:assert/strict';
import { Agent } from 'node:http';
import { after, before, test } from 'node:test';

import supertest from 'supertest';

import { generateToken } from './auth/tokens.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { runBackoffice, runScript } from '../testing/childProcesses.js';
import { createDeployment } from '../testing/deployment.js';
import { createPauseTriggers, interruptTransaction } from '../testing/interruptTransaction.js';
import { waitUntil } from '../testing/waitUntil.js';

const deployment = await createDeployment();
const { pool, databaseProxy, environment } = deployment;
before(() => createPauseTriggers(pool, ['devices']));
after(deployment.close);

const putDevice = () =>
  supertest(deployment.api.url)
    .put('/devices')
    .set('X-Device-Token', generateToken())
    .send({ language: 'en', enabledKinds: [] });

/** Asserts that both production entries exit with 1 and print only a line that matches `expectedPattern`. */
async function assertEntriesStop(overrides, expectedPattern) {
  const variables = { ...environment, ...overrides };
  const results = await Promise.all([
    runScript('index.js', variables),
    runBackoffice(variables, ['switches', 'list']),
  ]);
  for (const { exitCode, stdout, stderr } of results) {
    assert.equal(exitCode, 1);
    assert.match(stdout + stderr, /^error: .*\n$/);
    assert.match(stderr, expectedPattern);
  }
}

test('start-up stops with one line on a database that is not migrated', async (testContext) => {
  const database = await createTemporaryDatabase();
  testContext.after(database.drop);
  await assertEntriesStop({ DATABASE_URL: database.url }, /backoffice -- migrate/);
});

test('start-up stops with one line while PostgreSQL is down', async (testContext) => {
  databaseProxy.stop();
  testContext.after(databaseProxy.start);
  await assertEntriesStop({}, /PostgreSQL is unavailable \(connect ECONNREFUSED/);
});

test('SIGTERM completes the request in progress and closes a connection that stays busy', async () => {
  await deployment.startApi();
  const { api } = deployment;
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  let exitPromise;
  const responses = await interruptTransaction(
    pool,
    () => Promise.all([putDevice().agent(agent), putDevice().agent(agent)]),
    async () => {
      exitPromise = api.stop();
      await waitUntil(() => api.logLines.some((line) => line.includes('shutting down')));
    },
  );
  assert.deepEqual(
    responses.map(({ status, headers }) => `${status} ${headers.connection}`),
    ['204 keep-alive', '204 close'],
  );
  assert.equal(await exitPromise, 0);
});

test('a blocked statement or a silent connection is a 503 and does not keep the pool', async () => {
  await deployment.startApi({ DATABASE_POOL_SIZE: '1', DATABASE_TIMEOUT_MS: '2000' });
  const isHealthy = async () => (await supertest(deployment.api.url).head('/health')).ok;

  for (const injectFault of [() => {}, databaseProxy.dropReplies]) {
    let responsePromise;
    await interruptTransaction(
      pool,
      () => (responsePromise = Promise.resolve(putDevice())),
      async () => {
        injectFault();
        assert.equal((await responsePromise).status, 503);
        await waitUntil(isHealthy);
      },
    );
  }
});
