/**
 * Stands in for the SMS sender or the email sender. `messages` holds what was sent, oldest first.
 * While `failure` is an Error, `send` rejects with it.
 */
export function createFakeSender(onMessage) {
  const sender = {
    messages: [],
    failure: null,
    async send(message) {
      if (sender.failure) throw sender.failure;
      sender.messages.push(message);
      onMessage?.(message);
    },
  };
  return sender;
}
