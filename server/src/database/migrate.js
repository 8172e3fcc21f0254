import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');
const UNDEFINED_TABLE_CODE = '42P01';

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

async function listAppliedMigrations(pool) {
  try {
    const { rows } = await pool.query('SELECT name FROM schema_migrations');
    return rows.map((row) => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_CODE) return [];
    throw error;
  }
}

/** Throws if a migration is pending. A newer schema passes, so that an upgrade can replace one instance at a time. */
export async function assertMigrated(pool) {
  const appliedNames = await listAppliedMigrations(pool);
  const files = (await readdir(MIGRATION_DIRECTORY)).map((fileName) => path.parse(fileName));
  if (files.some(({ name, ext }) => ext === '.sql' && !appliedNames.includes(name))) {
    throw new Error('the database schema is missing or out of date; run "npm run backoffice -- migrate"');
  }
}
