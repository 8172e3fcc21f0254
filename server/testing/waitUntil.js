import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Resolves to the first truthy result of `predicate`, or rejects after `timeoutMs`. */
export async function waitUntil(predicate, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await predicate();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`predicate was still false after timeoutMs=${timeoutMs}: ${predicate}`);
}
