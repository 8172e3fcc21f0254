import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { seedDatabase } from '../../dev/seed/index.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { systemClock } from '../../server/src/clock.js';
import { migrateDatabase } from '../../server/src/database/migrate.js';
import { createPool } from '../../server/src/database/pool.js';

/** Seeds a database for test servers to copy. Documents are content-addressed, so the copies share them. */
export async function createSeedTemplate() {
  const database = await createTemporaryDatabase();
  const documentDirectory = await mkdtemp(path.join(tmpdir(), 'banyan-documents-'));
  const config = { databaseUrl: database.url, documentDirectory };
  const pool = createPool(config);
  await migrateDatabase(pool);
  await seedDatabase({ config, pool, clock: systemClock });
  await pool.end();
  return {
    name: database.name,
    documentDirectory,
    remove: () => Promise.all([database.drop(), rm(documentDirectory, { recursive: true })]),
  };
}
