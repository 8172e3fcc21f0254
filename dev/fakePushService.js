/**
 * A PushService without a server. `script` holds its initial messages and `emitMessage` adds one. Each is
 * `{ kind, payload }` with any other fields of the API's message; repeating an `id` simulates a redelivery.
 */
export function createFakePushService(script = []) {
  let messageCount = 0;
  let subscriber = null;

  function createMessage(fields) {
    const id = String(++messageCount);
    const createdAt = '2026-01-05T02:00:00.000Z';
    return { id, title: `Title ${id}`, body: `Body ${id}`, silent: false, createdAt, ...fields };
  }

  const undeliveredMessages = script.map(createMessage);

  async function readMessages(handleMessage) {
    for (const message of undeliveredMessages.splice(0)) await handleMessage(message);
    return {};
  }

  return {
    register: async () => ({}),
    unregister: async () => ({}),
    readMessages,

    onMessage(handleMessage, { prepareDevice }) {
      subscriber = handleMessage;
      prepareDevice().then(() => readMessages(handleMessage));
      return () => void (subscriber = null);
    },

    /** Resolves once the subscriber has handled the message. Without one, the message awaits the next read. */
    async emitMessage(fields) {
      undeliveredMessages.push(createMessage(fields));
      if (subscriber) await readMessages(subscriber);
    },
  };
}
