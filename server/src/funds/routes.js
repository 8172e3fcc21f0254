import express from 'express';

import { loadFundDetail, loadFundList, loadPriceRange } from './responses.js';
import { createCachedJsonSender } from '../http/cachedJson.js';

// A fund has six responses. The largest, 25 years of prices, takes about 300 kB in both encodings.
const MAX_CACHED_RESPONSES = 500;

export function createFundRouter(context) {
  const router = express.Router();
  const sendCachedJson = createCachedJsonSender({
    pool: context.pool,
    topic: 'funds',
    maxEntries: MAX_CACHED_RESPONSES,
  });

  router.get('/funds', (_request, response) => sendCachedJson(response, 'list', () => loadFundList(context)));

  router.get('/funds/:id', ({ params: { id } }, response) =>
    sendCachedJson(response, `detail:${id}`, () => loadFundDetail(context, id)),
  );

  router.get('/funds/:id/prices', ({ params: { id }, query: { range } }, response) =>
    sendCachedJson(response, `prices:${range}:${id}`, () => loadPriceRange(context, id, range)),
  );

  return router;
}
