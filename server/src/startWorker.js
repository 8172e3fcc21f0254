import { Logger, parseCronItems, run } from 'graphile-worker';

import { AUTH_JOBS } from './auth/jobs.js';
import { NOTIFICATION_JOBS } from './notifications/jobs.js';

const WORKER_CONCURRENCY = 2;

/** Each job is `{ name, run(context, payload, helpers), schedule? }`; `schedule` is a cron pattern in UTC. */
const JOBS = [...AUTH_JOBS, ...NOTIFICATION_JOBS];

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

export function startWorker(context) {
  return run({
    pgPool: context.pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[PINO_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload, helpers) => job.run(context, payload, helpers)]),
    ),
    parsedCronItems: parseCronItems(
      JOBS.filter((job) => job.schedule).map((job) => ({ task: job.name, match: job.schedule })),
    ),
  });
}
