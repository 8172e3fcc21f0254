import { once } from 'node:events';

import closeWithGrace from 'close-with-grace';

import { attachApi } from './src/attachApi.js';
import { systemClock } from './src/clock.js';
import { loadServerConfig } from './src/config.js';
import { formatFatalError } from './src/database/failures.js';
import { assertMigrated } from './src/database/migrate.js';
import { createRequestPool } from './src/database/pool.js';
import { createHttpServer } from './src/http/httpServer.js';
import { createLogger } from './src/logger.js';
import { createEmailSender } from './src/senders/emailSender.js';
import { createSmsSender } from './src/senders/smsSender.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;
// Time to receive a request's headers and body, after which the response is 408.
const REQUEST_TIMEOUT_MS = 30_000;

async function startServer(config) {
  const logger = createLogger(config);
  const pool = createRequestPool(config, logger);
  await assertMigrated(pool);

  const httpServer = createHttpServer({
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionsCheckingInterval: 1000,
  });
  const api = await attachApi(httpServer, {
    config,
    pool,
    logger,
    clock: systemClock,
    smsSender: createSmsSender(config),
    emailSender: createEmailSender(config),
  });
  await once(httpServer.listen(config.port, config.host), 'listening');

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ err, signal }, 'shutting down');
    await api.close();
    await pool.end();
  });
  logger.info({ port: httpServer.address().port }, 'listening');
}

await startServer(loadServerConfig(process.env)).catch((error) => {
  console.error(formatFatalError(error));
  process.exit(1);
});
