import express from 'express';

import { loadNewsItem, loadNewsPage } from './responses.js';
import { createCachedJsonSender } from '../http/cachedJson.js';
import { getRequestLanguage } from '../http/language.js';

const MAX_CACHED_RESPONSES = 200;
const MINUTE_MS = 60_000;

export function createNewsRouter(context) {
  const router = express.Router();
  const sendCachedJson = createCachedJsonSender({
    pool: context.pool,
    topic: 'news',
    maxEntries: MAX_CACHED_RESPONSES,
  });

  function sendNews(response, loadValue, filters) {
    const now = context.clock.now();
    const language = getRequestLanguage(response.req);
    // A scheduled item becomes due without a change of the data version, so the key includes the minute.
    const key = JSON.stringify([Math.floor(now / MINUTE_MS), language, filters]);
    response.vary('Accept-Language');
    return sendCachedJson(response, key, () => loadValue(context, { ...filters, language, now }));
  }

  router.get('/news', ({ query: { page, category } }, response) =>
    sendNews(response, loadNewsPage, { page, category }),
  );

  router.get('/news/:id', ({ params: { id } }, response) => sendNews(response, loadNewsItem, { id }));

  return router;
}
