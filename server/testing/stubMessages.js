// Importing this module replaces the seminar renderer, in a test or, with `--import`, in a child process.
import { enqueueMessage } from './outbox.js';
import { MESSAGE_RENDERERS } from '../src/notifications/renderers.js';

MESSAGE_RENDERERS.seminar = {
  renderMessage: ({ title }, language) => ({ title, body: language }),
  renderEmail: ({ payload, member }) => ({ subject: payload.title, text: member.name_en }),
};

/** Enqueues a member's message whose push title and email subject are `title`. */
export function enqueueStubMessage(database, memberId, title, options) {
  return enqueueMessage(database, {
    kind: 'seminar',
    memberId,
    payload: { title },
    now: new Date(),
    ...options,
  });
}
