import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, beforeEach, test } from 'node:test';

import { seedNews } from '../../../dev/seed/news/index.js';
import { assertProblems } from '../../testing/importFixtures.js';
import { buildNewsRow } from '../../testing/newsFixtures.js';
import { startTestServer } from '../../testing/testServer.js';
import { MEGABYTE } from '../backoffice/limits.js';
import { runImport } from '../backoffice/runImport.js';

const GIF_BASE64 = 'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';
const GIF_BYTES = Buffer.from(GIF_BASE64, 'base64');

let server;
let importDirectory;

before(async () => {
  server = await startTestServer();
  importDirectory = path.join(server.temporaryDirectory, 'import');
  await mkdir(path.join(importDirectory, 'images'), { recursive: true });
  await writeFile(path.join(importDirectory, 'images/圖表 (5%).png'), GIF_BYTES);
});
after(() => server.close());
beforeEach(async () => {
  await server.pool.query('DELETE FROM news_items');
  await rm(server.config.documentDirectory, { recursive: true, force: true });
});

/** Imports one item for each of `bodies`, with its index as the ID. */
async function importBodies(bodies, options) {
  const { id, body, ...constants } = buildNewsRow('');
  const filePath = path.join(importDirectory, 'news.csv');
  const lines = bodies.map((html, index) => `${index},"${html.replaceAll('"', '""')}"`);
  await writeFile(filePath, ['id,body', ...lines].join('\n'));
  return runImport(server, { type: 'news', filePath, constants, ...options });
}

const fetchItem = async (id) => (await server.guest.get(`/news/${id}`).expect(200)).body;
const formatImage = (source) => `<img alt="Chart" src="${source}">`;

test('a body keeps its text, structure and absolute links, and nothing active or remote', async () => {
  const cases = [
    ['<p onclick="run()" style="background:url(//cdn.example/a)">A</p><script>run()</script>', '<p>A</p>'],
    ['<html><head><title>T</title><style>p{}</style></head><body><h1>A</h1></body></html>', '<h2>A</h2>'],
    [
      '<iframe src="https://cdn.example">B</iframe><video poster="https://cdn.example/a"></video>A',
      '<p>A</p>',
    ],
    [
      '<a href=" https://a.example/?b=1&c=2" target="x">A</a>',
      '<a href="https://a.example/?b=1&amp;c=2">A</a>',
    ],
    ['<a href="tel:+85255550100">A</a>', '<a href="tel:+85255550100">A</a>'],
    ['<a href="javascript:run()">A</a><a href="/b">B</a>', '<span>A</span><span>B</span>'],
    ['Fees < 1% & falling\r\n\r\n第二段', '<p>Fees &lt; 1% &amp; falling</p><p>第二段</p>'],
  ];
  await importBodies(cases.map(([html]) => html));
  for (const [index, [, expectedBody]] of cases.entries()) {
    assert.equal((await fetchItem(index)).body, expectedBody);
  }
});

test('every spelling of an image source gives one stored document, typed by its content', async () => {
  const sources = [
    'images/圖表 (5%).png',
    encodeURI('./images/圖表 (5%).png'),
    'images\\圖表 (5%).png',
    `data:image/gif;base64,${GIF_BASE64}`,
  ];
  const bodies = [sources.map(formatImage).join('')];
  await importBodies(bodies, { isDryRun: true });
  assert.equal(existsSync(server.config.documentDirectory), false);

  await importBodies(bodies);
  const { body, imageUrl } = await fetchItem(0);
  assert.equal(body, `<img src="${imageUrl}" alt="Chart" />`.repeat(sources.length));
  const response = await server.guest
    .get(imageUrl.replace(server.url, ''))
    .expect('Content-Type', 'image/gif');
  assert.deepEqual(response.body, GIF_BYTES);
  assert.equal((await importBodies(bodies)).unchangedCount, 1);
});

test('each unusable image or body is reported with its cause', async () => {
  const outsidePath = path.join(server.temporaryDirectory, 'import-private.gif');
  await writeFile(outsidePath, GIF_BYTES);
  await symlink(outsidePath, path.join(importDirectory, 'link.gif'));
  await writeFile(path.join(importDirectory, 'vector.png'), '<svg xmlns="http://www.w3.org/2000/svg"/>');
  await writeFile(path.join(importDirectory, 'large.gif'), Buffer.alloc(5 * MEGABYTE + 1));
  const cases = [
    [formatImage('https://cdn.example/a.png'), /is a URL/],
    [formatImage('//cdn.example/a.png'), /is a URL/],
    [formatImage('missing.png'), /"missing.png", which cannot be read/],
    [formatImage('../import-private.gif'), /outside the directory/],
    [formatImage('link.gif'), /outside the directory/],
    [formatImage('vector.png'), /not a PNG, JPEG, GIF or WebP/],
    [formatImage('large.gif'), /larger than 5 MB/],
    ['<img>', /not a file/],
    ['<p>&nbsp;</p><script>run()</script>', /no text or image/],
    ['強'.repeat(27_000), /larger than 80000 bytes/],
  ];
  await assertProblems(
    importBodies(cases.map(([html]) => html)),
    cases.map(([, pattern], index) => [index + 2, 'body', pattern]),
  );
});

test('seeding again restores the images of a deleted document directory', async () => {
  await seedNews(server);
  await rm(server.config.documentDirectory, { recursive: true });
  await seedNews(server);
  const { body } = await server.guest.get('/news');
  await server.guest.get(body.items[0].imageUrl.replace(server.url, '')).expect('Content-Type', 'image/png');
});
