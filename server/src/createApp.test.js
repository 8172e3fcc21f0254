import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { runScript, spawnServer } from '../testing/childProcesses.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.close());

test('GET /health reports ok', async () => {
  await server.guest.get('/health').expect(200, { status: 'ok' });
});

test('an error reason follows Accept-Language', async () => {
  await server.guest
    .get('/missing')
    .expect(404, { code: 'notFound', reason: 'We could not find that item.' });
  await server.guest
    .get('/missing')
    .set('Accept-Language', 'zh-HK,en;q=0.8')
    .expect(404, { code: 'notFound', reason: '找不到該項目。' });
});

test('malformed JSON is a 400 and a body above the limit is a 413', async () => {
  await server.guest.post('/auth/session').type('json').send('{').expect(400);
  await server.guest
    .post('/auth/session')
    .send({ code: 'x'.repeat(40_000) })
    .expect(413);
});

test('start-up stops with the name of each missing or invalid variable', async () => {
  const { SMTP_URL, ...environment } = server.environment;
  const { exitCode, stderr } = await runScript('index.js', { ...environment, DEALING_CUTOFF: '4pm' });
  assert.equal(exitCode, 1);
  assert.match(stderr, /SMTP_URL/);
  assert.match(stderr, /DEALING_CUTOFF.*HH:mm/);
});

test('the production entry logs no URL or token, and exits with 0 on SIGTERM', async () => {
  const child = await spawnServer({ ...server.environment, LOG_LEVEL: 'info' });
  await fetch(`${child.url}/health`, { headers: { Authorization: 'Bearer secret-token' } });
  await fetch(`${child.url}/account/history?accountNo=secret-account`);
  assert.equal(await child.stop(), 0);
  assert.ok(child.logLines.some((line) => JSON.parse(line).route === '/health'));
  assert.doesNotMatch(child.logLines.join('\n'), /secret/);
});
