import { randomUUID } from 'node:crypto';

import { buildTransaction, MEMBER_ID, startAccountServer } from './accountFixtures.js';

/** Monday, 10:00 in Hong Kong. */
const SUBMISSION_TIME = '2027-03-01T10:00:00+08:00';
export const DEALING_DATE = '2027-03-01';

const NAVS = { '2020-01-02': 10, [DEALING_DATE]: 10 };

/** Converts `{ [fundId]: percent }` to `targets`. */
export function buildTargets(percents) {
  return Object.entries(percents).map(([fundId, percent]) => ({ fundId, percent }));
}

export function buildInstruction(overrides) {
  return { accountNo: 'A1', type: 'both', targets: buildTargets({ bond: 60, equity: 40 }), ...overrides };
}

/** Returns the rows of a transactions file that deal the default instruction. */
export function buildSwitchTransactions(ref) {
  return [
    buildTransaction(DEALING_DATE, 600, 60, { kind: 'switchOut', switch_ref: ref }),
    buildTransaction(DEALING_DATE, 600, 60, { kind: 'switchIn', fund_id: 'bond', switch_ref: ref }),
  ];
}

/** Requests a code as the supertest client `member`, and resolves to the `reauthentication` that presents it. */
export async function requestReauthentication({ smsSender }, member) {
  await member.post('/auth/otp').expect(200);
  return { method: 'otp', otpCode: /\d{6}/.exec(smsSender.messages.at(-1).text)[0] };
}

export function postSwitch(member, body, idempotencyKey = randomUUID()) {
  return member.post('/switches').set('Idempotency-Key', idempotencyKey).send(body);
}

/** Submits `instruction` with a new code, and resolves to the reference. */
export async function submitInstruction(server, member, instruction) {
  const reauthentication = await requestReauthentication(server, member);
  return (await postSwitch(member, { ...instruction, reauthentication }).expect(201)).body.ref;
}

/**
 * As `startAccountServer`. `reset(time)` sets the clock, renews `member`, removes every switch, and gives the
 * member the account A1, with HK$1,000 and its whole direction in `equity`, and the empty account A2.
 */
export async function startSwitchServer(options) {
  const server = await startAccountServer(options);
  return Object.assign(server, {
    async reset(time = SUBMISSION_TIME) {
      server.clock.setTime(time);
      server.member = await server.signIn(MEMBER_ID);
      await server.pool.query(
        'DELETE FROM switches; DELETE FROM non_dealing_days; DELETE FROM audit_entries; DELETE FROM rate_limits',
      );
      await server.replaceData({
        accounts: { A1: {}, A2: {} },
        prices: { bond: NAVS, equity: NAVS },
        transactions: [buildTransaction('2020-01-02', 1000, 100, { id: 'opening' })],
        directions: [{ account_no: 'A1', effective_date: '2020-01-02', fund_id: 'equity', percent: 100 }],
      });
    },
    submit: (overrides) => submitInstruction(server, server.member, buildInstruction(overrides)),
    readSwitch: async (ref) => (await server.member.get(`/switches/${ref}`).expect(200)).body,
    readAccount: async () => (await server.member.get('/account').expect(200)).body.accounts[0],
  });
}
