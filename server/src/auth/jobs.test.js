import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { deleteExpiredCredentials } from './jobs.js';
import {
  insertRandomMember,
  obtainGrant,
  obtainPasswordLink,
  signInDevice,
  submitPassword,
} from '../../testing/hostedSignIn.js';
import { startTestServer } from '../../testing/testServer.js';

const START_TIME = '2027-03-01T02:00:00Z';

const LIFETIME_MINUTES = {
  authorization_codes: 1,
  one_time_codes: 5,
  sign_in_attempts: 15,
  sessions: 16,
  password_links: 30,
  rate_limits: 60,
  biometric_credentials: 400 * 24 * 60,
};

const server = await startTestServer({ now: START_TIME });
after(() => server.close());

async function hasRowsAfterCleanup(tableName, elapsedMs) {
  server.clock.setTime(Date.parse(START_TIME) + elapsedMs);
  await deleteExpiredCredentials(server);
  const { rowCount } = await server.pool.query(`SELECT FROM ${tableName}`);
  return rowCount > 0;
}

test('the rows of each table are deleted when they expire and no earlier', async () => {
  const member = await insertRandomMember(server.pool);
  const device = await signInDevice(server, member);
  await device.put('/auth/biometric-credential').expect(200);
  await obtainGrant(server, member);
  await submitPassword(server, member);
  await obtainPasswordLink(server, member);

  for (const [tableName, minutes] of Object.entries(LIFETIME_MINUTES)) {
    assert.equal(await hasRowsAfterCleanup(tableName, minutes * 60_000 - 1), true, tableName);
    assert.equal(await hasRowsAfterCleanup(tableName, minutes * 60_000), false, tableName);
  }
});
