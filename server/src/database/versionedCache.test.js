import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';

import { createVersionedCache } from './versionedCache.js';
import { insertRows } from '../../testing/insertRows.js';
import { startTestServer } from '../../testing/testServer.js';

const { pool, close } = await startTestServer();
after(close);

test('concurrent lookups load once, and the first lookup after a write loads again', async () => {
  const cache = createVersionedCache({ pool, topic: 'funds', maxEntries: 10 });
  const countSchemes = mock.fn(async () => (await pool.query('SELECT FROM schemes')).rowCount);
  await Promise.all(Array.from({ length: 20 }, () => cache.get('count', countSchemes)));
  assert.equal(countSchemes.mock.callCount(), 1);

  await insertRows(pool, 'schemes', [{ id: 'S1', name_en: 'Scheme' }]);
  assert.equal(await cache.get('count', countSchemes), 1);
});

test('a rejected load is not cached', async () => {
  const cache = createVersionedCache({ pool, topic: 'funds', maxEntries: 10 });
  await assert.rejects(cache.get('key', () => Promise.reject(new Error('load failed'))));
  assert.equal(await cache.get('key', async () => 'value'), 'value');
});
