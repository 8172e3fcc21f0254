import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import { createVersionedCache } from '../database/versionedCache.js';

const compressBody = promisify(gzip);

async function encodeJson(value) {
  const body = Buffer.from(JSON.stringify(value));
  // The ETag is weak because both encodings share it.
  const etag = `W/"${createHash('sha256').update(body).digest('base64url')}"`;
  return { body, gzipBody: await compressBody(body, { level: constants.Z_BEST_COMPRESSION }), etag };
}

/**
 * Returns `sendCachedJson(response, key, loadValue)`, which responds with the result of the async
 * `loadValue()`. The result is serialised and compressed once per `key` and data version, so it must be
 * public and depend only on `key` and the tables of the topic. `options` are those of `createVersionedCache`.
 */
export function createCachedJsonSender(options) {
  const cache = createVersionedCache(options);

  return async function sendCachedJson(response, key, loadValue) {
    const { body, gzipBody, etag } = await cache.get(key, async () => encodeJson(await loadValue()));
    response.vary('Accept-Encoding').set({
      'Cache-Control': 'public, no-cache',
      'Content-Type': 'application/json; charset=utf-8',
      ETag: etag,
    });
    // `send` responds with 304 where If-None-Match equals the ETag.
    if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipBody);
    else response.send(body);
  };
}
