import { once } from 'node:events';

import { MESSAGE_KINDS } from '@banyan/domain/messageKinds';
import supertest from 'supertest';
import { WebSocket } from 'ws';

import { generateToken } from '../src/auth/tokens.js';

/** Registers a new device with the test `server`. `settings` are `{ memberId, language, enabledKinds }`. */
export async function registerDevice(server, settings) {
  const token = generateToken();
  const client = supertest.agent(server.url).set('X-Device-Token', token);
  const device = {
    token,
    /** A supertest client with the device token and no session. */
    client,
    async update({ memberId, language = 'en', enabledKinds = MESSAGE_KINDS } = {}) {
      const sender = memberId ? await server.signIn(memberId) : server.guest;
      await sender.put('/devices').set('X-Device-Token', token).send({ language, enabledKinds }).expect(204);
    },
    async listMessages() {
      const response = await client.get('/devices/messages').expect(200);
      return response.body.items;
    },
    async acknowledgeMessages(messages) {
      const messageIds = messages.map((message) => message.id);
      await client.post('/devices/messages/acknowledgements').send({ messageIds }).expect(204);
    },
  };
  await device.update(settings);
  return device;
}

/** Opens the WebSocket of the API at `url`. `frames` collects what arrives; `closePromise` gives the close code. */
export async function openSignalSocket(url, { deviceToken, ...socketOptions } = {}) {
  const socket = new WebSocket(`${url}/devices/signals`, socketOptions);
  const frames = [];
  socket.on('message', (frame) => frames.push(JSON.parse(frame)));
  const closePromise = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  if (deviceToken) socket.send(JSON.stringify({ deviceToken }));
  return { socket, frames, closePromise };
}
