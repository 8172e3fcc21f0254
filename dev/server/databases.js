import { randomBytes } from 'node:crypto';

import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/banyan_dev';

/** Returns the URL of `databaseName` on the PostgreSQL server of DEV_DATABASE_URL. */
function getDatabaseUrl(databaseName) {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${databaseName}` }).href;
}

/** Runs one statement on the server's maintenance database. */
export async function runMaintenanceQuery(text, values) {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect().catch((cause) => {
    const address = Object.assign(new URL(DEV_DATABASE_URL), { password: '' }).href;
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${cause.message || cause.code}). ` +
        'Start the server, or set DATABASE_URL to its address.',
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName`, empty or as a copy of the database `templateName`. */
export async function createDatabase(databaseName, templateName = 'template0') {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
}

async function dropDatabase(databaseName) {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}

/** Creates a database with a random name and returns `{ name, url, drop }`. */
export async function createTemporaryDatabase(templateName) {
  const name = `banyan_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
