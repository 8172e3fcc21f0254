import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';

import { storeDocument } from './documentStore.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();
after(() => server.close());

const BYTES = Buffer.from('%PDF-1.7 content');
const documentName = await storeDocument(server.config, BYTES, 'pdf');
const getDocument = () => server.guest.get(`/documents/${documentName}`);

test('a document is served without a token, with its content hash as ETag and immutable caching', async () => {
  const { body, headers } = await getDocument().expect(200);
  assert.deepEqual(body, BYTES);
  assert.equal(headers['content-type'], 'application/pdf');
  assert.equal(headers['cache-control'], 'public, max-age=31536000, immutable');
  assert.equal(headers['content-security-policy'], undefined);
  assert.equal(`${JSON.parse(headers.etag)}.pdf`, documentName);
  await getDocument().set('If-None-Match', headers.etag).expect(304);
});

test('a range is served, also after the same content is stored again', async () => {
  const { etag } = (await getDocument()).headers;
  assert.equal(await storeDocument(server.config, BYTES, 'pdf'), documentName);
  const { body } = await getDocument()
    .set({ Range: 'bytes=0-4', 'If-Range': etag })
    .expect('Content-Range', `bytes 0-4/${BYTES.length}`)
    .expect(206);
  assert.equal(String(body), '%PDF-');
});

test('a range past the end is a 416 that is not cached', async () => {
  await getDocument()
    .set('Range', 'bytes=900-')
    .expect('Content-Range', `bytes */${BYTES.length}`)
    .expect('Cache-Control', 'no-store')
    .expect(416);
});

test('an unknown name, a temporary file and a path outside the directory are uncached 404s', async () => {
  await writeFile(path.join(server.config.documentDirectory, '.temporary'), BYTES);
  await writeFile(path.join(server.temporaryDirectory, 'outside.pdf'), BYTES);
  for (const name of ['', 'unknown.pdf', '.temporary', '..%2Foutside.pdf']) {
    await server.guest.get(`/documents/${name}`).expect('Cache-Control', 'no-store').expect(404);
  }
});
