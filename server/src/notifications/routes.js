import express from 'express';

import { acknowledgeMessages, listUndeliveredMessages, unlinkDevice, upsertDevice } from './queries.js';
import { MESSAGE_RENDERERS } from './renderers.js';
import { getDeviceTokenHash, requireDevice } from './requireDevice.js';
import { getAddressCounter, incrementCounters } from '../auth/rateLimits.js';
import { requireMember } from '../auth/requireMember.js';
import { runInTransaction } from '../database/pool.js';

const MESSAGE_PAGE_SIZE = 100;

function formatMessage({ id, kind, payload, createdAt }, { language, enabledKinds }) {
  const { title, body, isSilent } = MESSAGE_RENDERERS[kind].renderMessage(payload, language);
  return {
    id,
    kind,
    title,
    body,
    payload,
    silent: isSilent || !enabledKinds.includes(kind),
    createdAt: createdAt.toISOString(),
  };
}

export function createNotificationRouter(context) {
  const { pool, clock } = context;
  const router = express.Router();
  const authenticateMember = requireMember(context);
  const authenticateOptionalMember = (request, response, next) =>
    request.get('Authorization') ? authenticateMember(request, response, next) : next();

  router.put('/devices', authenticateOptionalMember, async (request, response) => {
    const now = clock.now();
    const device = {
      ...request.body,
      tokenHash: getDeviceTokenHash(request),
      memberId: request.memberId,
      now,
    };
    const counter = getAddressCounter('newDevicesPerAddress', request.ip);
    await runInTransaction(pool, async (client) => {
      const isNew = await upsertDevice(client, device);
      if (isNew) await incrementCounters(client, [counter], { now });
    });
    response.sendStatus(204);
  });

  router.delete('/devices/member', async (request, response) => {
    await unlinkDevice(pool, getDeviceTokenHash(request));
    response.sendStatus(204);
  });

  router.get('/devices/messages', requireDevice(context), async ({ device }, response) => {
    const messages = await listUndeliveredMessages(pool, {
      deviceId: device.id,
      limit: MESSAGE_PAGE_SIZE + 1,
    });
    response.json({
      items: messages.slice(0, MESSAGE_PAGE_SIZE).map((message) => formatMessage(message, device)),
      hasMore: messages.length > MESSAGE_PAGE_SIZE,
    });
  });

  router.post(
    '/devices/messages/acknowledgements',
    requireDevice(context),
    async ({ device, body }, response) => {
      await acknowledgeMessages(pool, { deviceId: device.id, messageIds: body.messageIds });
      response.sendStatus(204);
    },
  );

  return router;
}
