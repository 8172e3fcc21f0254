import { existsSync } from 'node:fs';

import { createDatabase, DEV_DATABASE_URL, runMaintenanceQuery } from './databases.js';
import { migrateDatabase } from '../../server/src/database/migrate.js';
import { seedFactsheets } from '../seed/factsheets/index.js';
import { seedDatabase } from '../seed/index.js';
import { seedNews } from '../seed/news/index.js';

async function createMissingDatabase() {
  const databaseName = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) await createDatabase(databaseName);
}

/** Creates, migrates and seeds the dev database as needed. A database that already has data keeps it. */
export async function prepareDatabase(context) {
  const { config, pool } = context;
  await createMissingDatabase();
  await migrateDatabase(pool);

  // The schema `dev_seed_running` marks an interrupted seed, and `dev_seed_complete` a finished one.
  const { rows } = await pool.query(
    `SELECT NOT EXISTS (SELECT FROM schemes) OR to_regnamespace('dev_seed_running') IS NOT NULL AS "needsSeed",
            to_regnamespace('dev_seed_complete') IS NOT NULL AS "isSeeded"`,
  );
  const [{ needsSeed, isSeeded }] = rows;
  if (needsSeed) {
    console.log('Seeding the dev database...');
    await pool.query('DROP SCHEMA IF EXISTS dev_seed_complete; CREATE SCHEMA IF NOT EXISTS dev_seed_running');
    await seedDatabase(context);
    await pool.query('ALTER SCHEMA dev_seed_running RENAME TO dev_seed_complete');
  } else if (isSeeded && !existsSync(config.documentDirectory)) {
    console.log('Generating the documents of the existing dev database...');
    await seedFactsheets(context);
    await seedNews(context);
  }
}
