import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { importRows } from '../../../dev/seed/importRows.js';
import { assertResponseSchema } from '../../testing/assertResponseSchema.js';
import { buildNewsRow } from '../../testing/newsFixtures.js';
import { startTestServer } from '../../testing/testServer.js';

let server;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());
beforeEach(async () => {
  server.clock.setTime('2024-07-01T08:59:59+08:00');
  await server.pool.query('DELETE FROM news_items');
});

const requestNews = (url, language = 'en') => server.guest.get(url).set('Accept-Language', language);

async function listTitles(url, language) {
  const { body } = await requestNews(url, language).expect(200);
  return body.items.map((item) => item.title);
}

test('pages hold every item once, newest first, also where publication times are equal', async () => {
  const rows = Array.from({ length: 20 }, (_, index) =>
    buildNewsRow(`N${index + 10}`, { published_at: `2024-06-0${1 + Math.floor(index / 7)}` }),
  );
  await importRows(server, 'news', rows);
  const responses = await Promise.all(
    ['', '?page=2', '?page=3'].map((query) => requestNews(`/news${query}`)),
  );
  assert.deepEqual(
    responses.map(({ body }) => body.nextPage),
    [2, null, null],
  );
  assert.deepEqual(
    responses.flatMap(({ body }) => body.items.map((item) => item.id)),
    rows.map((row) => row.id).reverse(),
  );
  await assertResponseSchema('/news', responses[0].body);
});

test('each item falls back to English, and the category filter applies to the version that is served', async () => {
  await importRows(server, 'news', [
    buildNewsRow('C', { title: 'Both' }),
    buildNewsRow('C', { title: '雙語', lang: 'zh-Hant', category: 'provider' }),
    buildNewsRow('B', { title: 'English only' }),
    buildNewsRow('A', { title: '只有中文', lang: 'zh-Hant' }),
  ]);
  assert.deepEqual(await listTitles('/news'), ['Both', 'English only']);
  assert.deepEqual(await listTitles('/news', 'zh-HK'), ['雙語', 'English only', '只有中文']);
  assert.deepEqual(await listTitles('/news?category=market', 'zh-Hant'), ['English only', '只有中文']);
  assert.deepEqual(await listTitles('/news?category=provider'), []);

  const { body } = await requestNews('/news/B', 'zh-Hant').expect('Vary', /Accept-Language/);
  assert.deepEqual(body, {
    id: 'B',
    lang: 'en',
    category: 'market',
    title: 'English only',
    body: '<p>Body</p>',
    imageUrl: null,
    publishedAt: '2024-06-01T01:00:00.000Z',
  });
  await assertResponseSchema('/news/B', body);
});

test('an item or translation is served from its publication time, without another import', async () => {
  await importRows(server, 'news', [
    buildNewsRow('A', { title: 'Published' }),
    buildNewsRow('A', { title: '譯本', lang: 'zh-Hant', published_at: '2024-07-01 09:00' }),
    buildNewsRow('B', { title: 'Scheduled', published_at: '2024-07-01 09:00' }),
  ]);
  assert.deepEqual(await listTitles('/news', 'zh-Hant'), ['Published']);
  await requestNews('/news/B').expect(404);

  server.clock.advance({ seconds: 1 });
  assert.deepEqual(await listTitles('/news', 'zh-Hant'), ['Scheduled', '譯本']);
  await requestNews('/news/B').expect(200);
});

test('a correction and a deletion apply to the next request', async () => {
  await importRows(server, 'news', [buildNewsRow('A')]);
  const { headers } = await requestNews('/news');
  await requestNews('/news').set('If-None-Match', headers.etag).expect(304);

  await importRows(server, 'news', [buildNewsRow('A', { title: 'Corrected' })]);
  assert.deepEqual(await listTitles('/news'), ['Corrected']);
  await requestNews('/news/A').expect(200);

  await importRows(server, 'news', [{ id: 'A', lang: 'en' }], { isDelete: true });
  assert.deepEqual(await listTitles('/news'), []);
  await requestNews('/news/A').expect(404);
});

test('an invalid page, category or ID is refused', async () => {
  for (const suffix of ['?page=0', '?page=x', '?page=10001', '?category=sport', '/%00']) {
    await requestNews(`/news${suffix}`).expect(400);
  }
});
