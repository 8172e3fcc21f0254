import { createResponseCache } from './responseCache';
import { createTestPlatform } from '../testing/testPlatform';

const PUBLIC = { scope: 'public' };

test('the cache evicts the oldest unpinned entries and stays within its size limits', async () => {
  const platform = createTestPlatform();
  const cache = createResponseCache(platform);
  await cache.write('funds', 'list', { ...PUBLIC, isPinned: true });
  for (let index = 0; index < 40; index += 1)
    await cache.write(`prices${index}`, 'x'.repeat(250_000), PUBLIC);
  await cache.write('oversized', '基'.repeat(400_000), PUBLIC);

  const byteCounts = [...platform.storage.items.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThan(3_100_000);
  expect(await cache.read('funds')).toBe('list');
  expect(await cache.read('prices0')).toBeNull();
  expect(await cache.read('prices39')).toHaveLength(250_000);
});

test('clearing a scope also removes a write that was still in progress, and keeps other scopes', async () => {
  const platform = createTestPlatform();
  const cache = createResponseCache(platform);
  await cache.write('seminars', 'registered', { scope: 'member' });
  await Promise.all([cache.write('account', 'balance', { scope: 'account' }), cache.clear('account')]);

  expect([...platform.storage.items.keys()].sort()).toEqual(['cache:entry:seminars', 'cache:index']);
  expect([...platform.secureStore.items.keys()]).toEqual(['memberCacheKey']);
  expect(await cache.read('seminars')).toBe('registered');
});

test('an entry restored from a backup without its encryption key is a miss', async () => {
  const platform = createTestPlatform();
  await createResponseCache(platform).write('account', 'balance', { scope: 'account' });
  platform.secureStore.items.clear();
  expect(await createResponseCache(platform).read('account')).toBeNull();
});
