import assert from 'node:assert/strict';
import { readdir, rm } from 'node:fs/promises';
import { after, test } from 'node:test';

import { seedFactsheets } from '../../../dev/seed/factsheets/index.js';
import { seedDatabase } from '../../../dev/seed/index.js';
import { queryArrays } from '../../testing/importFixtures.js';
import { createTestClock } from '../../testing/testClock.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer({ now: '2026-03-31T04:00:00Z' });
after(() => server.close());

test('seeding again months later restores the file of every stored edition, and adds none', async () => {
  const listStoredNames = async () =>
    (await queryArrays(server.pool, 'SELECT DISTINCT document_name FROM factsheets')).flat().sort();
  await seedDatabase(server);
  const documentNames = await listStoredNames();
  await rm(server.config.documentDirectory, { recursive: true });

  await seedFactsheets({ ...server, clock: createTestClock('2026-11-15T04:00:00Z') });
  assert.deepEqual((await readdir(server.config.documentDirectory)).sort(), documentNames);
  assert.deepEqual(await listStoredNames(), documentNames);
});
