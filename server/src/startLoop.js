import { setTimeout } from 'node:timers/promises';

/**
 * Runs `iterate(signal)` repeatedly, `delayMs` apart. Logs the first of consecutive identical failures.
 * `stop()` aborts `signal` and waits for the iteration in progress.
 */
export function startLoop({ name, delayMs, logger }, iterate) {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop() {
    let previousError;
    while (!signal.aborted) {
      try {
        await iterate(signal);
        previousError = undefined;
      } catch (error) {
        if (!signal.aborted && error.message !== previousError?.message) {
          logger.warn({ err: error }, `${name} failed; retrying every ${delayMs} ms`);
        }
        previousError = error;
      }
      await setTimeout(delayMs, undefined, { signal }).catch(() => {});
    }
  }

  const loopPromise = runLoop();
  return {
    stop() {
      controller.abort();
      return loopPromise;
    },
  };
}
