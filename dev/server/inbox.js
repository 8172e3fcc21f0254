import { Eta } from 'eta';
import express from 'express';

import { createFakeSender } from './fakeSender.js';

const eta = new Eta({ views: import.meta.dirname });

/** Returns fake SMS and email senders that print each message, and an Express app that lists them. */
export function createInbox() {
  const messages = [];

  function createChannelSender(channel) {
    return createFakeSender((message) => {
      const recipient = message.to.address ?? message.to;
      messages.unshift({ ...message, channel, recipient, sentAt: new Date().toLocaleString('en-GB') });
      console.log(
        `\n[${channel} to ${recipient}] ${[message.subject, message.text].filter(Boolean).join('\n')}`,
      );
    });
  }

  return {
    smsSender: createChannelSender('SMS'),
    emailSender: createChannelSender('Email'),
    app: express().get('/', (_request, response) => response.send(eta.render('inbox', { messages }))),
  };
}
