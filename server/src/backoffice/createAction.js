import { systemClock } from '../clock.js';
import { loadBackofficeConfig } from '../config.js';
import { formatFatalError } from '../database/failures.js';
import { assertMigrated } from '../database/migrate.js';
import { createPool } from '../database/pool.js';

/**
 * Wraps `handler(context, ...commandArguments)` as a commander action, where `context` is
 * `{ config, pool, clock }`. A thrown error is printed to stderr and sets exit code 1.
 */
export function createAction(handler, { requiresSchema = true } = {}) {
  return async (...commandArguments) => {
    const config = loadBackofficeConfig(process.env);
    const pool = createPool(config);
    try {
      if (requiresSchema) await assertMigrated(pool);
      await handler({ config, pool, clock: systemClock }, ...commandArguments);
    } catch (error) {
      console.error(formatFatalError(error));
      process.exitCode = 1;
    } finally {
      await pool.end();
    }
  };
}
