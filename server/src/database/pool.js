import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 30_000;
const TYPE_IDS = { date: 1082, dateArray: 1182, numericArray: 1231, textArray: 1009 };

// By default pg parses `date` as local midnight and `numeric[]` as floats. Both must remain strings.
const types = new pg.TypeOverrides();
types.setTypeParser(TYPE_IDS.date, (text) => text);
types.setTypeParser(TYPE_IDS.dateArray, pg.types.getTypeParser(TYPE_IDS.textArray));
types.setTypeParser(TYPE_IDS.numericArray, pg.types.getTypeParser(TYPE_IDS.textArray));

export function createPool({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // An `error` event without a listener ends the process. The pool discards the broken client itself.
  const logConnectionError = (error) => logger?.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Runs `callback(client)` in a transaction, which commits when it resolves and rolls back when it rejects. */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    client.release(rollbackError);
  }
}
