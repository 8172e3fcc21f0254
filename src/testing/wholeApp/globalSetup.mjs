import { seedDatabase } from '../../../dev/seed/index.js';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.js';
import { createSession } from '../../../server/src/auth/sessions.js';
import { buildInstruction, buildTargets, submitInstruction } from '../../../server/testing/switchFixtures.js';
import { startTestServer } from '../../../server/testing/testServer.js';

async function seedServer(server) {
  await seedDatabase(server);
  const { memberId } = TEST_LOGINS.longHistory;
  const { accessToken } = await createSession(server.pool, { memberId, now: server.clock.now() });
  const switchRef = await submitInstruction(
    server,
    await server.signIn(memberId),
    buildInstruction({ accountNo: '70158426', targets: buildTargets({ 'BMT-HKE': 70, 'BMT-GBF': 30 }) }),
  );
  return { url: server.url, memberId, accessToken, switchRef };
}

/** Starts the production API on a seeded database. Tests read its address and session from `SEEDED_API`. */
export default async function startSeededApi() {
  // With a fixed clock, the session lasts for a run of any length.
  const server = await startTestServer({ now: new Date().toISOString() });
  globalThis.seededServer = server;
  try {
    process.env.SEEDED_API = JSON.stringify(await seedServer(server));
  } catch (error) {
    await server.close();
    throw error;
  }
}
