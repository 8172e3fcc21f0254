import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createBatchQueue } from './batchQueue.js';

it('batches the items that arrive during a batch, keeps keys apart and continues after a failure', async () => {
  const batches = [];
  const enqueue = createBatchQueue(
    (key, items) =>
      new Promise((resolve, reject) => batches.push({ name: `${key}:${items}`, resolve, reject })),
  );
  const listBatchNames = () => batches.map(({ name }) => name);

  const firstPromise = enqueue('a', 1);
  await setImmediate();
  const laterPromises = [enqueue('a', 2), enqueue('b', 3), enqueue('a', 4)];
  await setImmediate();
  assert.deepEqual(listBatchNames(), ['a:1', 'b:3']);

  batches[0].reject(new Error('connection lost'));
  await assert.rejects(firstPromise, /connection lost/);
  await setImmediate();
  batches.slice(1).forEach(({ name, resolve }) => resolve(name));
  assert.deepEqual(await Promise.all(laterPromises), ['a:2,4', 'b:3', 'a:2,4']);
});
