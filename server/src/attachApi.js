import { promisify } from 'node:util';

import { createApp } from './createApp.js';
import { attachMessageSignals } from './notifications/messageSignals.js';
import { startWorker } from './startWorker.js';

/**
 * Serves the API and its WebSocket endpoint on a `createHttpServer` server and starts the background jobs.
 * `context` is the argument of `createApp`. `close()` waits for requests and jobs in progress.
 */
export async function attachApi(httpServer, context) {
  httpServer.mountApp(createApp(context));
  const messageSignals = attachMessageSignals(httpServer, context);
  const worker = await startWorker(context);
  return {
    async close() {
      // A reverse proxy that keeps its connections busy would otherwise prevent the server from closing.
      httpServer.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      const closeHttpServer = promisify(httpServer.close.bind(httpServer));
      await Promise.all([closeHttpServer(), messageSignals.close(), worker.stop()]);
    },
  };
}
