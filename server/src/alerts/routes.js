import { priceAlertSchema } from '@banyan/domain/priceAlerts';
import express from 'express';

import { deleteAlert, listAlerts, saveAlert } from './queries.js';
import { ApiError } from '../http/ApiError.js';
import { requireDevice } from '../notifications/requireDevice.js';

export function createAlertRouter(context) {
  const { pool } = context;
  const router = express.Router();

  router.get('/alerts', requireDevice(context), async ({ device }, response) => {
    response.json({ items: await listAlerts(pool, device.id) });
  });

  router.put('/alerts/:id', requireDevice(context), async ({ device, params, body }, response) => {
    if (!priceAlertSchema.isValidSync(body, { strict: true })) throw new ApiError('invalidRequest');
    response.json(await saveAlert(pool, { ...body, deviceId: device.id, id: params.id }));
  });

  router.delete('/alerts/:id', requireDevice(context), async ({ device, params }, response) => {
    await deleteAlert(pool, { deviceId: device.id, id: params.id });
    response.sendStatus(204);
  });

  return router;
}
