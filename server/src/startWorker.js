import { once } from 'node:events';

import { Logger, makeWorkerUtils, parseCronItems, run } from 'graphile-worker';

import { AUTH_JOBS } from './auth/jobs.js';
import { createPool } from './database/pool.js';
import { NOTIFICATION_JOBS } from './notifications/jobs.js';
import { startLoop } from './startLoop.js';

const WORKER_CONCURRENCY = 2;
// The runner needs one connection to listen for jobs, and one to fetch and complete them.
const WORKER_POOL_SIZE = WORKER_CONCURRENCY + 2;
const RESTART_DELAY_MS = 1000;

/** The queue keeps a job that has used all of its attempts. Each failure is already in the log. */
async function deleteFailedJobs({ pool }) {
  const workerUtils = await makeWorkerUtils({ pgPool: pool });
  await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] }).finally(() => workerUtils.release());
}

/** Each job is `{ name, run(context, payload, helpers), schedule? }`; `schedule` is a cron pattern in UTC. */
const JOBS = [
  ...AUTH_JOBS,
  ...NOTIFICATION_JOBS,
  { name: 'deleteFailedJobs', schedule: '0 20 * * *', run: deleteFailedJobs },
];

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

function startRunner(context) {
  return run({
    pgPool: context.pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a job that ends during a database outage is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => context.logger[PINO_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload, helpers) => job.run(context, payload, helpers)]),
    ),
    parsedCronItems: parseCronItems(
      JOBS.filter((job) => job.schedule).map((job) => ({ task: job.name, match: job.schedule })),
    ),
  });
}

/** Resolves when `runner` has failed, or when it has stopped after the abort of `signal`. */
async function superviseRunner(runner, signal) {
  // After two failures to record a result, `runner.promise` can stay pending although no job runs any more.
  const failurePromise = once(runner.events, 'pool:fatalError', { signal });
  await Promise.race([runner.promise, failurePromise]).catch(() => {});
  // `stop` rejects if the runner has already stopped itself.
  const stopPromise = runner.stop().catch(() => {});
  if (signal.aborted) await stopPromise;
}

/**
 * Runs the background jobs until `stop()`. They have their own pool, so that a slow SMTP server or a long deletion
 * takes no connection from requests. The runner exits when it cannot record a job's result, and is restarted.
 */
export async function startWorker(apiContext) {
  const { config, logger } = apiContext;
  const pool = createPool({ ...config, databasePoolSize: WORKER_POOL_SIZE }, logger);
  const context = { ...apiContext, pool };
  let initialRunner = await startRunner(context);
  const loop = startLoop({ name: 'runJobs', delayMs: RESTART_DELAY_MS, logger }, async (signal) => {
    const runner = initialRunner ?? (await startRunner(context));
    initialRunner = null;
    await superviseRunner(runner, signal);
  });
  return {
    async stop() {
      await loop.stop();
      await pool.end();
    },
  };
}
