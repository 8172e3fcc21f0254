import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { requireMember } from './requireMember.js';
import { createSession } from './sessions.js';
import { insertMembers } from '../../testing/insertRows.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer({ now: '2027-03-01T02:00:00Z' });
after(() => server.close());

test('requests that share a query each get the result of their own token', async (context) => {
  const { pool, clock } = server;
  await insertMembers(pool, ['M1', 'M2']);
  const createToken = async (memberId, now = clock.now()) =>
    (await createSession(pool, { memberId, now })).accessToken;
  const [firstToken, secondToken] = [await createToken('M1'), await createToken('M2')];
  const expiredToken = await createToken('M1', new Date('2027-03-01T01:00:00Z'));
  const query = context.mock.fn((statement) => pool.query(statement));
  const authenticateRequest = requireMember({ pool: { query }, clock });

  function identifyMember(accessToken) {
    const request = { get: () => `Bearer ${accessToken}` };
    return authenticateRequest(request, null, () => {}).then(
      () => request.memberId,
      (error) => error.code,
    );
  }

  const tokens = [secondToken, expiredToken, firstToken, 'unknown', secondToken];
  assert.deepEqual(await Promise.all(tokens.map(identifyMember)), [
    'M2',
    'unauthorised',
    'M1',
    'unauthorised',
    'M2',
  ]);
  assert.equal(query.mock.callCount(), 1);
});
