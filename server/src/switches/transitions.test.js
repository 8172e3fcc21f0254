import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { completeSwitches, processSwitches, rejectSwitches } from './transitions.js';
import { importRows } from '../../../dev/seed/importRows.js';
import { buildTransaction, MEMBER_ID, OTHER_MEMBER_ID } from '../../testing/accountFixtures.js';
import { queryArrays } from '../../testing/importFixtures.js';
import {
  buildInstruction,
  buildSwitchTransactions,
  buildTargets,
  DEALING_DATE,
  startSwitchServer,
} from '../../testing/switchFixtures.js';
import { registerDevice } from '../../testing/testDevices.js';
import { waitUntil } from '../../testing/waitUntil.js';

const NO_CHANGE = { changedRefs: [], unchangedRefs: [], problems: [] };
const NEW_DIRECTION = buildTargets({ bond: '60', equity: '40' });

const server = await startSwitchServer();
after(() => server.close());
beforeEach(() => server.reset());

const readStatus = async (ref) => (await server.readSwitch(ref)).status;

const readAuditTrail = () =>
  queryArrays(
    server.pool,
    `SELECT command, old_values ->> 'status', new_values ->> 'status' FROM audit_entries
     WHERE table_name = 'switches' ORDER BY id`,
  );

const waitForEmail = (ref) =>
  waitUntil(() => server.emailSender.messages.find(({ subject }) => subject.includes(ref)));

const buildDirection = (date, strategy) => ({
  account_no: 'A1',
  effective_date: date,
  fund_id: 'equity',
  percent: 100,
  strategy,
});

async function advanceClock(duration) {
  server.clock.advance(duration);
  server.member = await server.signIn(MEMBER_ID);
}

async function assertProblem(resultPromise, ref, pattern) {
  const { changedRefs, problems } = await resultPromise;
  assert.ok(!changedRefs.includes(ref));
  assert.match(problems.find((problem) => problem.ref === ref).message, pattern);
}

test('a switch is processed, dealt and completed, with one audit entry and message for each step', async () => {
  const device = await registerDevice(server, { memberId: MEMBER_ID, language: 'zh-Hant' });
  const ref = await server.submit();
  await assertProblem(completeSwitches(server, [ref]), ref, /is Submitted, not Processing/);
  assert.deepEqual(await processSwitches(server), { ...NO_CHANGE, changedRefs: [ref] });
  await importRows(server, 'transactions', buildSwitchTransactions(ref));
  assert.deepEqual(await completeSwitches(server), { ...NO_CHANGE, changedRefs: [ref] });

  for (const runTransition of [processSwitches, completeSwitches]) {
    assert.deepEqual(await runTransition(server), NO_CHANGE);
    assert.deepEqual(await runTransition(server, [ref]), { ...NO_CHANGE, unchangedRefs: [ref] });
  }
  const { direction, directionEffectiveDate } = await server.readAccount();
  assert.deepEqual([direction, directionEffectiveDate], [NEW_DIRECTION, DEALING_DATE]);
  assert.deepEqual(await readAuditTrail(), [
    ['switches process', 'Submitted', 'Processing'],
    ['switches complete', 'Processing', 'Completed'],
  ]);
  assert.deepEqual(
    (await device.listMessages()).map(({ title, payload }) => [title, payload.switchRef, payload.status]),
    [
      ['基金轉換處理中', ref, 'Processing'],
      ['基金轉換已完成', ref, 'Completed'],
    ],
  );
  assert.equal((await waitForEmail(ref)).subject, `Your fund switch is completed (${ref})`);
});

test('`process` waits for the dealing date in Hong Kong', async () => {
  await server.reset('2027-03-01T23:59:59+08:00');
  const ref = await server.submit();
  assert.deepEqual(await processSwitches(server), NO_CHANGE);
  await assertProblem(processSwitches(server, [ref]), ref, /is not due until 2027-03-02/);
  await advanceClock({ seconds: 1 });
  assert.deepEqual((await processSwitches(server)).changedRefs, [ref]);
});

test('a rebalance without its transactions is named and left unchanged, while the others complete', async () => {
  const ref = await server.submit();
  const directionRef = await server.submit({ accountNo: 'A2', type: 'direction' });
  await processSwitches(server);
  await importRows(
    server,
    'transactions',
    buildSwitchTransactions('PAPER-1').map((row) => ({ ...row, amount: 10, units: 1 })),
  );
  await assertProblem(completeSwitches(server), ref, /has no transactions/);
  assert.deepEqual([await readStatus(ref), await readStatus(directionRef)], ['Processing', 'Completed']);
  assert.deepEqual((await server.readAccount()).direction, buildTargets({ equity: '100' }));
});

test('a rebalance keeps the direction, and holdings that are already on target need no transactions', async () => {
  const rebalanceRef = await server.submit({ type: 'rebalance' });
  await processSwitches(server);
  await importRows(server, 'transactions', buildSwitchTransactions(rebalanceRef));
  await completeSwitches(server);
  assert.deepEqual((await server.readAccount()).direction, buildTargets({ equity: '100' }));

  const ref = await server.submit({ type: 'both' });
  await processSwitches(server);
  assert.deepEqual((await completeSwitches(server)).changedRefs, [ref]);
  assert.deepEqual((await server.readAccount()).direction, NEW_DIRECTION);
});

test('neither older files nor a scheduled de-risking step undo a completed switch', async () => {
  const olderFiles = {
    members: [{ id: MEMBER_ID, name_en: 'Member', mobile: '55550000', email: 'member@example.com' }],
    directions: ['2020-01-02', DEALING_DATE, '2027-06-01'].map((date) => buildDirection(date, 'dis')),
    transactions: [buildTransaction('2020-01-02', 1000, 100, { id: 'opening' })],
  };
  async function importOlderFiles() {
    for (const [type, rows] of Object.entries(olderFiles)) await importRows(server, type, rows);
  }
  await importOlderFiles();
  const ref = await server.submit();
  await processSwitches(server);
  await importRows(server, 'transactions', buildSwitchTransactions(ref));
  await completeSwitches(server);
  await importOlderFiles();

  for (const months of [0, 6]) {
    await advanceClock({ months });
    const { direction, directionStrategy, holdings } = await server.readAccount();
    assert.deepEqual([direction, directionStrategy], [NEW_DIRECTION, 'custom']);
    assert.deepEqual(
      holdings.map(({ value }) => value),
      ['600.00', '400.00'],
    );
  }
  assert.deepEqual(
    await queryArrays(
      server.pool,
      `SELECT row_key ->> 'effective_date' FROM audit_entries
       WHERE command = 'switches complete' AND table_name = 'directions' ORDER BY 1`,
    ),
    [[DEALING_DATE], ['2027-06-01']],
  );
});

test('the later of two switches on one day sets the direction', async () => {
  await importRows(server, 'directions', [buildDirection('2027-06-01', 'dis')]);
  for (const fundId of ['bond', 'growth']) {
    await server.submit({ type: 'direction', targets: buildTargets({ [fundId]: 100 }) });
    await processSwitches(server);
    await completeSwitches(server);
  }
  for (const months of [0, 6]) {
    await advanceClock({ months });
    assert.deepEqual((await server.readAccount()).direction, buildTargets({ growth: '100' }));
  }
});

test('`complete` refuses a switch whose account has moved to another scheme or member', async () => {
  const ref = await server.submit({ accountNo: 'A2', type: 'direction' });
  await processSwitches(server);
  await importRows(server, 'schemes', [{ id: 'S2', name_en: 'Other' }]);
  const account = { account_no: 'A2', member_id: MEMBER_ID, scheme_id: 'S1', type: 'personal' };
  await importRows(server, 'accounts', [{ ...account, scheme_id: 'S2' }]);
  await assertProblem(completeSwitches(server), ref, /outside the scheme of account A2: .*bond/);
  await importRows(server, 'accounts', [{ ...account, member_id: OTHER_MEMBER_ID }]);
  await assertProblem(completeSwitches(server), ref, /now belongs to M2/);
  assert.deepEqual((await rejectSwitches(server, [ref], { reason: 'Account moved' })).changedRefs, [ref]);
});

test('a rejection keeps its first reason, in each language, and frees the account', async () => {
  const ref = await server.submit();
  await rejectSwitches(server, [ref], { reason: 'The fund is suspended.', reasonZh: '基金暫停交易。' });
  assert.deepEqual(await rejectSwitches(server, [ref], { reason: 'Other' }), {
    ...NO_CHANGE,
    unchangedRefs: [ref],
  });
  assert.equal((await server.readSwitch(ref)).reason, 'The fund is suspended.');
  const { body } = await server.member.get(`/switches/${ref}`).set('Accept-Language', 'zh-Hant');
  assert.deepEqual([body.status, body.reason], ['Rejected', '基金暫停交易。']);
  assert.deepEqual(await readAuditTrail(), [['switches reject', 'Submitted', 'Rejected']]);
  assert.match((await waitForEmail(ref)).text, /could not carry out/);
  assert.notEqual(await server.submit(), ref);
});

test('a dealt, cancelled or unknown switch cannot be rejected', async () => {
  const cancelledRef = await server.submit();
  await server.member.post(`/switches/${cancelledRef}/cancel`).expect(200);
  const dealtRef = await server.submit();
  await processSwitches(server);
  await importRows(server, 'transactions', buildSwitchTransactions(dealtRef));
  const patterns = { [cancelledRef]: /is Cancelled/, [dealtRef]: /is already dealt/, SW0: /does not exist/ };
  for (const [ref, pattern] of Object.entries(patterns)) {
    await assertProblem(rejectSwitches(server, [ref], { reason: 'Reason' }), ref, pattern);
  }
});

test('a non-dealing day applies to new switches, and postpones the pending ones that are not dealt', async () => {
  const dealtRef = await server.submit();
  const ref = await server.submit({ accountNo: 'A2', type: 'direction' });
  await processSwitches(server);
  await importRows(server, 'transactions', buildSwitchTransactions(dealtRef));
  await importRows(server, 'non-dealing-days', [
    { date: DEALING_DATE, reason: 'Typhoon' },
    { date: '2 Mar 2027' },
  ]);

  assert.equal((await server.readSwitch(ref)).dealingDate, '2027-03-03');
  assert.match((await waitForEmail(ref)).text, /will be dealt on 3 Mar 2027/);
  assert.deepEqual(await completeSwitches(server), { ...NO_CHANGE, changedRefs: [dealtRef] });
  const instruction = buildInstruction({ targets: buildTargets({ bond: 100 }) });
  const { body } = await server.member.post('/switches/preview').send(instruction).expect(200);
  assert.equal(body.dealingDate, '2027-03-03');
});
