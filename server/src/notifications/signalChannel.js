import { once } from 'node:events';
import { setInterval } from 'node:timers/promises';

import pg from 'pg';

import { startLoop } from '../startLoop.js';

/** The PostgreSQL channel whose payload is the comma-separated IDs of devices with new messages. */
export const SIGNAL_CHANNEL = 'device_messages';

const RECONNECT_DELAY_MS = 1000;
const HEALTH_CHECK_INTERVAL_MS = 30_000;
const TIMEOUT_MS = 10_000;

/** Rejects once `client` stops answering, which is the only sign of a connection lost without a TCP reset. */
async function monitorConnection(client, signal) {
  for await (const query of setInterval(HEALTH_CHECK_INTERVAL_MS, 'SELECT 1', { signal })) {
    await client.query(query);
  }
}

/**
 * Calls `onSignal(deviceIds)` for each notification, and reconnects after a failure. Notifications sent while
 * disconnected are lost, so `onConnect()` is called each time listening starts. Returns `{ stop }`.
 */
export function listenForSignals({ config, logger }, { onSignal, onConnect }) {
  return startLoop({ name: 'listenForSignals', delayMs: RECONNECT_DELAY_MS, logger }, async (signal) => {
    const client = new pg.Client({
      connectionString: config.databaseUrl,
      application_name: SIGNAL_CHANNEL,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    // One lost connection can emit several errors. The loop logs the first.
    client.on('error', () => {});
    client.on('notification', ({ payload }) => onSignal(payload.split(',')));
    try {
      await client.connect();
      await client.query(`LISTEN ${SIGNAL_CHANNEL}`);
      onConnect();
      await Promise.race([once(client, 'end'), monitorConnection(client, signal)]);
    } finally {
      await client.end();
    }
  });
}
