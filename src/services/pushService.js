import { connectToSignals } from './pushSignals';
import { createSerialQueue } from '../utils/serialQueue';

/** Creates the PushService, which reads the device's messages from the API's outbox. Requests resolve to `{ error }`. */
export function createPushService(services) {
  const { sendRequest } = services.apiClient;
  // One request at a time: a link cannot overtake an unlink, and no message is handled twice concurrently.
  const enqueue = createSerialQueue();

  async function readPage(handleMessage) {
    const { data: page, error } = await sendRequest({ url: '/devices/messages' });
    if (error || page.items.length === 0) return { error };
    for (const message of page.items) await handleMessage(message);
    const acknowledgement = await sendRequest({
      method: 'POST',
      url: '/devices/messages/acknowledgements',
      data: { messageIds: page.items.map((message) => message.id) },
    });
    return { error: acknowledgement.error, hasMore: page.hasMore };
  }

  async function readMessages(handleMessage) {
    const result = await enqueue(() => readPage(handleMessage)).catch((error) => ({ error }));
    return result.hasMore && !result.error ? readMessages(handleMessage) : { error: result.error };
  }

  return {
    /** Stores `settings`, `{ language, enabledKinds }`. During a session it also links the device to the member. */
    register: (settings) =>
      enqueue(() =>
        sendRequest({ method: 'PUT', url: '/devices', data: settings, language: settings.language }),
      ),

    /** Stops the member's messages. The device keeps its price alerts. */
    unregister: () => enqueue(() => sendRequest({ method: 'DELETE', url: '/devices/member' })),

    /**
     * Passes each undelivered message, oldest first, to the async `handleMessage`. Delivery is at least once: a
     * message is repeated if the handler rejects or the acknowledgement is lost.
     */
    readMessages,

    /**
     * As `readMessages`, now and whenever messages arrive. `prepareDevice` runs before each connection attempt, and
     * nothing is read until it resolves without an `error`. Returns a function that unsubscribes.
     */
    onMessage(handleMessage, { prepareDevice }) {
      const onSignal = () => readMessages(handleMessage);
      // Reading on each attempt amounts to polling on a network that blocks WebSockets.
      async function beforeConnect() {
        const { error } = await prepareDevice();
        return error ? { error } : onSignal();
      }
      return connectToSignals(services, { beforeConnect, onSignal });
    },
  };
}
