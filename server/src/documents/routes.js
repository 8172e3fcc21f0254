import express from 'express';

/** Streams DOCUMENT_DIRECTORY. Names are content hashes, so a response never changes. */
export function createDocumentRouter({ config }) {
  return express.Router().use(
    '/documents',
    express.static(config.documentDirectory, {
      index: false,
      redirect: false,
      setHeaders(response) {
        response.set('Cache-Control', 'public, max-age=31536000, immutable');
        response.set('Cross-Origin-Resource-Policy', 'cross-origin');
      },
    }),
  );
}
