import { waitUntil } from './waitUntil.js';
import { runInTransaction } from '../src/database/pool.js';

const ACQUIRE_LOCK_SQL = `pg_advisory_xact_lock(hashtext('paused transactions'))`;

async function hasPausedTransaction(pool) {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
  );
  return rowCount > 0;
}

/** Makes each transaction that has inserted into one of `tableNames` pause while `interruptTransaction` runs. */
export async function createPauseTriggers(pool, tableNames) {
  await pool.query(`
    CREATE FUNCTION pause_transaction() RETURNS trigger LANGUAGE plpgsql
    AS $$ BEGIN PERFORM ${ACQUIRE_LOCK_SQL}; RETURN NULL; END $$`);
  for (const tableName of tableNames) {
    await pool.query(
      `CREATE TRIGGER pause AFTER INSERT ON ${tableName} EXECUTE FUNCTION pause_transaction()`,
    );
  }
}

/**
 * Calls `startOperation()`, and awaits `interrupt()` while its transaction has written but not committed.
 * Resolves to the result of the operation.
 */
export async function interruptTransaction(pool, startOperation, interrupt) {
  let operationPromise;
  await runInTransaction(pool, async (client) => {
    await client.query(`SELECT ${ACQUIRE_LOCK_SQL}`);
    operationPromise = startOperation();
    await waitUntil(() => hasPausedTransaction(pool));
    await interrupt();
  });
  return operationPromise;
}
