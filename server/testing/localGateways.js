import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an HTTP SMS gateway that records each request in `messages` and answers with `respond(response)`. */
export async function startSmsGateway(respond = (response) => response.writeHead(202).end()) {
  const messages = [];
  const server = createServer(async (request, response) => {
    // A client that times out can abort before its body has arrived.
    const message = await json(request).catch(() => null);
    messages.push({ ...message, authorization: request.headers.authorization });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/messages`,
    messages,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Starts an SMTP server that records each parsed email in `messages`. `options` are those of smtp-server. */
export async function startSmtpServer(options) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  // A killed client resets its connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
