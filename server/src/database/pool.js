import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const TYPE_IDS = { date: 1082, dateArray: 1182, numericArray: 1231, textArray: 1009 };

// By default pg parses `date` as local midnight and `numeric[]` as floats. Both must remain strings.
const types = new pg.TypeOverrides();
types.setTypeParser(TYPE_IDS.date, (text) => text);
types.setTypeParser(TYPE_IDS.dateArray, pg.types.getTypeParser(TYPE_IDS.textArray));
types.setTypeParser(TYPE_IDS.numericArray, pg.types.getTypeParser(TYPE_IDS.textArray));

/** Statements have no time limit unless `timeouts`, which are options of pg.Pool, set one. */
export function createPool({ databaseUrl, databasePoolSize }, logger, timeouts) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
    ...timeouts,
  });
  // An `error` event without a listener ends the process. The pool discards the broken client itself.
  const logConnectionError = (error) => logger?.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Creates the pool for HTTP requests, in which no wait for a connection, a lock or a reply is unbounded. */
export function createRequestPool(config, logger) {
  const { databaseTimeoutMs } = config;
  return createPool(config, logger, {
    connectionTimeoutMillis: databaseTimeoutMs,
    statement_timeout: databaseTimeoutMs,
    // After a network partition, the first releases the pool's connection and the second its locks.
    query_timeout: 2 * databaseTimeoutMs,
    idle_in_transaction_session_timeout: 2 * databaseTimeoutMs,
  });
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
