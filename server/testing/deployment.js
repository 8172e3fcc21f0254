import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { spawnServer } from './childProcesses.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { startSmsGateway, startSmtpServer } from './localGateways.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createPool } from '../src/database/pool.js';

/**
 * Prepares what the production entries need: a migrated database behind `databaseProxy`, an SMS gateway and an
 * SMTP server with `smtpOptions`. `pool` bypasses the proxy. `startApi(overrides)` replaces the process `api`.
 */
export async function createDeployment(smtpOptions) {
  const database = await createTemporaryDatabase();
  const pool = createPool({ databaseUrl: database.url });
  await migrateDatabase(pool);
  const databaseProxy = await startDatabaseProxy(database.url);
  const [smsGateway, smtpServer] = await Promise.all([startSmsGateway(), startSmtpServer(smtpOptions)]);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'banyan-test-'));
  const environment = {
    DATABASE_URL: databaseProxy.url,
    DOCUMENT_DIRECTORY: temporaryDirectory,
    PUBLIC_URL: 'https://api.banyan.example',
    SMS_GATEWAY_URL: smsGateway.url,
    SMTP_URL: smtpServer.url,
    EMAIL_FROM: 'no-reply@banyan.example',
  };
  const deployment = {
    pool,
    databaseProxy,
    smsGateway,
    smtpServer,
    temporaryDirectory,
    environment,
    async startApi(overrides) {
      await deployment.api?.stop('SIGKILL');
      deployment.api = await spawnServer({ ...environment, ...overrides });
    },
    async close() {
      await deployment.api?.stop('SIGKILL');
      databaseProxy.stop();
      await Promise.all([smsGateway.close(), smtpServer.close(), pool.end()]);
      await database.drop();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
  return deployment;
}
