import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';

import supertest from 'supertest';

import { assertMigrated, migrateDatabase } from './migrate.js';
import { createPool } from './pool.js';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins.js';
import { createTemporaryDatabase } from '../../../dev/server/databases.js';
import { obtainGrant } from '../../testing/hostedSignIn.js';
import { queryArrays } from '../../testing/importFixtures.js';
import { startTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';

const readFixture = (fileName) =>
  readFile(new URL(`../../testing/fixtures/release-1.0.0/${fileName}`, import.meta.url), 'utf8');

/** Resolves to `[tableName, rows as JSON]` for each table. */
async function readTables(pool) {
  const tableNames = await queryArrays(pool, `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const queries = tableNames.map(([name]) => `SELECT '${name}', jsonb_agg(stored)::text FROM ${name} stored`);
  return (await queryArrays(pool, queries.join(' UNION ALL '))).filter(([, rowsJson]) => rowsJson);
}

/** Restores the fixture and starts the API on a migrated copy of it. */
async function upgradeFixture({ now, publicUrl }) {
  const database = await createTemporaryDatabase();
  const pool = createPool({ databaseUrl: database.url });
  await pool.query(await readFixture('database.sql'));
  const releasedTables = await readTables(pool);
  await pool.end();
  const options = { now, templateName: database.name, environment: { PUBLIC_URL: publicUrl } };
  return { releasedTables, server: await startTestServer(options).finally(database.drop) };
}

const expected = JSON.parse(await readFixture('expected.json'));
const { releasedTables, server } = await upgradeFixture(expected);
after(server.close);

test('a database of release 1.0.0 keeps every row and value', async () => {
  // The worker empties `pending_emails`.
  for (const [tableName, rowsJson] of releasedTables.filter(([name]) => name !== 'pending_emails')) {
    const query = `SELECT jsonb_agg(stored) @> $1::jsonb AS "isKept" FROM ${tableName} stored`;
    assert.deepEqual((await server.pool.query(query, [rowsJson])).rows, [{ isKept: true }], tableName);
  }
});

test('its member unlocks with the stored biometric credential and reads the same data', async () => {
  const device = supertest.agent(server.url).set('X-Device-Token', expected.deviceToken);
  const grant = { grantType: 'biometric', credential: expected.credential };
  const { body: session } = await device.post('/auth/session').send(grant).expect(200);
  for (const [path, expectedBody] of Object.entries(expected.responses)) {
    await device.get(path).auth(session.accessToken, { type: 'bearer' }).expect(200, expectedBody);
  }
});

test('its password still signs in, and its pending email is sent', async () => {
  const member = { id: 'M1', username: 'M1', password: TEST_PASSWORD, mobile: '+85255550001' };
  assert.ok((await obtainGrant(server, member)).code);
  assert.equal((await waitUntil(() => server.emailSender.messages[0])).subject, '登記已確認：市場展望');
});

test('a repeated migration applies nothing, and a pending one is detected', async () => {
  assert.deepEqual(await migrateDatabase(server.pool), []);
  await assertMigrated(server.pool);
  await server.pool.query('DELETE FROM schema_migrations WHERE id = (SELECT max(id) FROM schema_migrations)');
  await assert.rejects(assertMigrated(server.pool), /out of date/);
});
