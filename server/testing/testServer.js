import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';

import { createTestClock } from './testClock.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { createFakeSender } from '../../dev/server/fakeSender.js';
import { attachApi } from '../src/attachApi.js';
import { createSession } from '../src/auth/sessions.js';
import { loadServerConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createPool } from '../src/database/pool.js';
import { createHttpServer } from '../src/http/httpServer.js';
import { createLogger } from '../src/logger.js';

/**
 * Starts the production API in this process, on a temporary database, with fake senders and a test clock.
 * The result is also a valid `context` for importers and back-office functions.
 *
 * @param {object} [options]
 * @param {string} [options.now] ISO time at which the clock is fixed.
 * @param {object} [options.environment] Overrides of the configuration variables.
 * @param {string} [options.templateName] Migrated database to copy.
 */
export async function startTestServer({ now, environment: overrides, templateName } = {}) {
  const database = await createTemporaryDatabase(templateName);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'banyan-test-'));
  const httpServer = createHttpServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  const environment = {
    DATABASE_URL: database.url,
    DOCUMENT_DIRECTORY: path.join(temporaryDirectory, 'documents'),
    PUBLIC_URL: url,
    // A child process that inherits these reaches only this test's own listener.
    SMS_GATEWAY_URL: `${url}/sms`,
    SMTP_URL: url.replace('http', 'smtps'),
    EMAIL_FROM: 'Banyan MPF <no-reply@banyan.example>',
    LOG_LEVEL: 'error',
    ...overrides,
  };
  const config = loadServerConfig(environment);
  const logger = createLogger(config);
  const pool = createPool(config, logger);
  const clock = createTestClock(now);
  const context = {
    config,
    pool,
    clock,
    logger,
    smsSender: createFakeSender(),
    emailSender: createFakeSender(),
  };
  await migrateDatabase(pool);
  const api = await attachApi(httpServer, { ...context, validateResponses: true });

  return {
    ...context,
    url,
    environment,
    temporaryDirectory,
    /** A supertest client without a session. */
    guest: supertest(url),
    /** Resolves to a supertest client with a new session of `memberId`. */
    async signIn(memberId) {
      const { accessToken } = await createSession(pool, { memberId, now: clock.now() });
      return supertest.agent(url).set('Authorization', `Bearer ${accessToken}`);
    },
    async close() {
      const closePromise = api.close();
      httpServer.closeAllConnections();
      await closePromise;
      await pool.end();
      await database.drop();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}
