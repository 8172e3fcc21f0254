import { systemClock } from '../clock.js';
import { loadBackofficeConfig } from '../config.js';
import { createPool } from '../database/pool.js';

/**
 * Wraps `handler(context, ...commandArguments)` as a commander action, where `context` is
 * `{ config, pool, clock }`. A thrown error is printed to stderr and sets exit code 1.
 */
export function createAction(handler) {
  return async (...commandArguments) => {
    const config = loadBackofficeConfig(process.env);
    const pool = createPool(config);
    try {
      await handler({ config, pool, clock: systemClock }, ...commandArguments);
    } catch (error) {
      // A refused connection to a dual-stack host is an AggregateError with an empty message.
      console.error(`error: ${error.message || error.errors?.[0].message}`);
      process.exitCode = 1;
    } finally {
      await pool.end();
    }
  };
}
