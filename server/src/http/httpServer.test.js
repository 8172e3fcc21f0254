import assert from 'node:assert/strict';
import { test } from 'node:test';

import express from 'express';
import supertest from 'supertest';

import { createHttpServer } from './httpServer.js';

function createAddressServer(trustProxy) {
  const app = express()
    .set('trust proxy', trustProxy)
    .get('/', (request, response) => response.json(request.ips));
  const httpServer = createHttpServer();
  httpServer.mountApp(app);
  return { app, httpServer };
}

const requestAddresses = ({ httpServer }) =>
  supertest(httpServer).get('/').set('X-Forwarded-For', '192.0.2.1');

test('a request and its response have the prototypes of the app before Express receives them', async () => {
  const server = createAddressServer(0);
  let prototypes;
  server.httpServer.prependListener(
    'request',
    (...messages) => (prototypes = messages.map(Object.getPrototypeOf)),
  );
  await requestAddresses(server).expect(200);
  assert.equal(prototypes[0], server.app.request);
  assert.equal(prototypes[1], server.app.response);
});

test('two servers in one process keep the settings of their own apps', async () => {
  const [directServer, proxiedServer] = [0, 1].map(createAddressServer);
  await requestAddresses(directServer).expect([]);
  await requestAddresses(proxiedServer).expect(['192.0.2.1']);
});
