import { startDispatcher } from './dispatcher.js';
import { listenForSignals } from './signalChannel.js';
import { createSignalServer } from './signalServer.js';

/** Relays committed outbox messages, through PostgreSQL, to the WebSockets of every API instance. */
export function attachMessageSignals(httpServer, context) {
  const signalServer = createSignalServer(context);
  httpServer.on('upgrade', signalServer.handleUpgrade);
  const listener = listenForSignals(context, {
    onSignal: signalServer.signalDevices,
    onConnect: signalServer.signalAllDevices,
  });
  const dispatcher = startDispatcher(context);
  return {
    async close() {
      signalServer.close();
      await Promise.all([listener.stop(), dispatcher.stop()]);
    },
  };
}
