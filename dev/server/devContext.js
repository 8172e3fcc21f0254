import path from 'node:path';

import { DEV_DATABASE_URL } from './databases.js';
import { systemClock } from '../../server/src/clock.js';
import { loadServerConfig } from '../../server/src/config.js';
import { createPool } from '../../server/src/database/pool.js';
import { createLogger } from '../../server/src/logger.js';

const { PORT = '3000', PREVIEW_PORT = '8081', INBOX_PORT = '8025' } = process.env;

export const DEV_PORTS = { api: PORT, preview: PREVIEW_PORT, inbox: INBOX_PORT };

export const DEV_URLS = {
  api: process.env.PUBLIC_URL ?? `http://localhost:${PORT}`,
  preview: `http://localhost:${PREVIEW_PORT}`,
  inbox: `http://localhost:${INBOX_PORT}`,
};

/** Returns the server context of the dev database, without senders. */
export function createDevContext() {
  const config = loadServerConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    DOCUMENT_DIRECTORY: path.join(import.meta.dirname, '../.data/documents'),
    PUBLIC_URL: DEV_URLS.api,
    AUTH_REDIRECT_URIS: `hk.banyan.mpf://auth,${DEV_URLS.preview}/auth`,
    CORS_ORIGINS: DEV_URLS.preview,
    LOG_LEVEL: 'warn',
    // Required by the configuration, and unused because the senders are fakes.
    SMS_GATEWAY_URL: DEV_URLS.inbox,
    SMTP_URL: `smtp://localhost:${INBOX_PORT}`,
    EMAIL_FROM: 'Banyan MPF <no-reply@banyan.example>',
    ...process.env,
  });
  const logger = createLogger(config);
  return { config, logger, pool: createPool(config, logger), clock: systemClock };
}
