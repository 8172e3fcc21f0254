import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { SIGNAL_CHANNEL } from './signalChannel.js';
import { spawnServer } from '../../testing/childProcesses.js';
import { insertMembers } from '../../testing/insertRows.js';
import { enqueueStubMessage } from '../../testing/stubMessages.js';
import { openSignalSocket, registerDevice } from '../../testing/testDevices.js';
import { startTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';

const SIGNAL = { type: 'messages' };

describe('message signals', () => {
  let server;
  before(async () => {
    server = await startTestServer();
    await insertMembers(server.pool, ['M1', 'M2']);
  });
  after(() => server.close());

  async function subscribeDevice(memberId, url = server.url) {
    const device = await registerDevice(server, { memberId });
    const connection = await openSignalSocket(url, { deviceToken: device.token });
    await waitUntil(() => connection.frames.length > 0);
    connection.frames.length = 0;
    return connection;
  }

  async function assertSignalled({ frames }) {
    assert.deepEqual(await waitUntil(() => frames.shift()), SIGNAL);
  }

  it("signals the member's devices on every instance, and no other device", async (test) => {
    const otherInstance = await spawnServer(server.environment);
    test.after(() => otherInstance.stop());
    const connections = [await subscribeDevice('M1'), await subscribeDevice('M1', otherInstance.url)];
    const otherConnection = await subscribeDevice('M2');

    await enqueueStubMessage(server.pool, 'M1', 'promoted');
    await Promise.all(connections.map(assertSignalled));
    assert.equal(await otherInstance.stop(), 0);
    assert.deepEqual(otherConnection.frames, []);
  });

  it('signals more devices than one notification can name', async () => {
    const connection = await subscribeDevice('M2');
    await server.pool.query(
      "INSERT INTO devices (token_hash, member_id) SELECT int4send(index), 'M2' FROM generate_series(1, 5000) index",
    );
    await enqueueStubMessage(server.pool, 'M2', 'cancelled');
    await assertSignalled(connection);
  });

  it('signals every device after the database connection drops, and keeps listening', async () => {
    const connection = await subscribeDevice('M1');
    await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [SIGNAL_CHANNEL],
    );
    await assertSignalled(connection);

    await enqueueStubMessage(server.pool, 'M1', 'rescheduled');
    await assertSignalled(connection);
  });
});
