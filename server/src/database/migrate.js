import path from 'node:path';

import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

const discardLog = () => {};

/** Applies the job queue's migrations, then the pending files of migrations/. Returns those files' names. */
export async function migrateDatabase(pool) {
  await runMigrations({ pgPool: pool, logger: new Logger(() => discardLog) });
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: discardLog,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}
