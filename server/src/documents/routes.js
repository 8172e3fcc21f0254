import path from 'node:path';

import express from 'express';

// With the default of 64 kB, the chunks of concurrent downloads await garbage collection in greater volume.
const CHUNK_BYTES = 16 * 1024;

function setDocumentHeaders(response, filePath) {
  const { name: contentHash, ext: extension } = path.parse(filePath);
  response.set({
    'Cache-Control': 'public, max-age=31536000, immutable',
    'Cross-Origin-Resource-Policy': 'cross-origin',
    // If-Range needs a strong ETag, and one that every instance agrees on.
    ETag: `"${contentHash}"`,
  });
  // Some browsers apply the policy's `object-src 'none'` to their own PDF viewer.
  if (extension === '.pdf') response.removeHeader('Content-Security-Policy');
}

/** Keeps the statuses that a download manager acts on, which the API's error handler would turn into 400. */
function handleRangeError(error, _request, response, next) {
  if (![412, 416].includes(error.status)) return next(error);
  response.set('Cache-Control', 'no-store').sendStatus(error.status);
}

/** Streams DOCUMENT_DIRECTORY. Names are content hashes, so a response never changes. */
export function createDocumentRouter({ config }) {
  const options = {
    index: false,
    redirect: false,
    highWaterMark: CHUNK_BYTES,
    setHeaders: setDocumentHeaders,
  };
  return express
    .Router()
    .use('/documents', express.static(config.documentDirectory, options), handleRangeError);
}
