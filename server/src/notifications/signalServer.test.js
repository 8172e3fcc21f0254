import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, it } from 'node:test';

import { createSignalServer, SIGNAL_LIMITS } from './signalServer.js';
import { openSignalSocket, registerDevice } from '../../testing/testDevices.js';
import { startTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';

const ABNORMAL_CLOSURE = 1006;

describe('WebSocket limits', () => {
  let server;
  let deviceToken;
  before(async () => {
    server = await startTestServer({ environment: { TRUST_PROXY: '1' } });
    deviceToken = (await registerDevice(server)).token;
  });
  after(() => server.close());

  async function startSignalServer(test, limits) {
    const signalServer = createSignalServer(server, { ...SIGNAL_LIMITS, ...limits });
    const httpServer = createServer().on('upgrade', signalServer.handleUpgrade).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    test.after(() => {
      signalServer.close();
      httpServer.close();
    });
    return `http://127.0.0.1:${httpServer.address().port}`;
  }

  for (const [description, frame, expectedCode] of [
    ['an unregistered token', '{"deviceToken":"unknown"}', 4403],
    ['invalid JSON', 'hello', 1008],
    ['a token that is not a string', '{"deviceToken":1}', 1008],
    ['an oversized frame', 'x'.repeat(SIGNAL_LIMITS.maxFrameBytes + 1), 1009],
  ]) {
    it(`closes with ${expectedCode} on ${description}`, async () => {
      const { socket, frames, closePromise } = await openSignalSocket(server.url);
      socket.send(frame);
      assert.equal(await closePromise, expectedCode);
      assert.deepEqual(frames, []);
    });
  }

  it('terminates a connection that sends no token', async (test) => {
    const { closePromise } = await openSignalSocket(
      await startSignalServer(test, { authenticationTimeoutMs: 20 }),
    );
    assert.equal(await closePromise, ABNORMAL_CLOSURE);
  });

  it('terminates a connection that does not answer pings', async (test) => {
    const url = await startSignalServer(test, { heartbeatIntervalMs: 20 });
    const { closePromise } = await openSignalSocket(url, { deviceToken, autoPong: false });
    assert.equal(await closePromise, ABNORMAL_CLOSURE);
  });

  it("replaces a device's oldest connection", async (test) => {
    const url = await startSignalServer(test, { maxConnectionsPerDevice: 1 });
    const oldest = await openSignalSocket(url, { deviceToken });
    await waitUntil(() => oldest.frames.length > 0);
    const newest = await openSignalSocket(url, { deviceToken });
    await waitUntil(() => newest.frames.length > 0);
    assert.equal(await oldest.closePromise, ABNORMAL_CLOSURE);
  });

  it('refuses connections past the address and instance limits until one closes', async (test) => {
    const url = await startSignalServer(test, { maxConnections: 2, maxConnectionsPerAddress: 1 });
    const connectFrom = (address) => openSignalSocket(url, { headers: { 'X-Forwarded-For': address } });
    const { socket } = await connectFrom('192.0.2.1');
    await assert.rejects(connectFrom('192.0.2.9, 192.0.2.1'), /429/);
    await connectFrom('192.0.2.2');
    await assert.rejects(connectFrom('192.0.2.3'), /503/);

    socket.close();
    await waitUntil(() => connectFrom('192.0.2.1').catch(() => null));
  });
});
