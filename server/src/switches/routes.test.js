import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { processSwitches } from './transitions.js';
import { buildTransaction, OTHER_MEMBER_ID } from '../../testing/accountFixtures.js';
import { getWrongCode, insertRandomMember, signInDevice } from '../../testing/hostedSignIn.js';
import { insertRows } from '../../testing/insertRows.js';
import {
  buildInstruction,
  buildSwitchTransactions,
  buildTargets,
  DEALING_DATE,
  postSwitch,
  requestReauthentication,
  startSwitchServer,
} from '../../testing/switchFixtures.js';

const server = await startSwitchServer();
after(() => server.close());
beforeEach(() => server.reset());

const listSwitches = async (query) => (await server.member.get('/switches').query(query).expect(200)).body;
const postPreview = (overrides) => server.member.post('/switches/preview').send(buildInstruction(overrides));
const postCancel = (ref) => server.member.post(`/switches/${ref}/cancel`);

async function buildSubmission(member = server.member) {
  return buildInstruction({ reauthentication: await requestReauthentication(server, member) });
}

async function assertRefusal(request, expectedStatus, expectedCode) {
  const { status, body } = await request;
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
}

test('a submitted switch is listed without its zero targets', async () => {
  const targets = buildTargets({ equity: 40, growth: 0, bond: 60 });
  const { body } = await postSwitch(server.member, { ...(await buildSubmission()), targets }).expect(201);
  assert.match(body.ref, /^SW\d{8}$/);
  assert.deepEqual(body, { ref: body.ref, status: 'Submitted', dealingDate: DEALING_DATE });
  const expectedSwitch = {
    ...body,
    ...buildInstruction(),
    accountType: 'contribution',
    submittedAt: '2027-03-01T02:00:00.000Z',
    reason: null,
  };
  assert.deepEqual(await listSwitches(), { items: [expectedSwitch], nextCursor: null });
  assert.deepEqual(await server.readSwitch(body.ref), expectedSwitch);
});

test('the preview stores nothing, and the submission takes the dealing date of its own time', async () => {
  await server.reset('2027-02-05T15:59:59+08:00');
  await postPreview().expect(200, { dealingDate: '2027-02-05', cutoffTime: '16:00' });
  assert.deepEqual((await listSwitches()).items, []);
  server.clock.advance({ seconds: 1 });
  assert.equal((await server.readSwitch(await server.submit())).dealingDate, '2027-02-10');
});

test('preview and submission enforce the target rules, and a refusal leaves the code usable', async () => {
  await insertRows(server.pool, 'schemes', [{ id: 'S2', name_en: 'Other' }]);
  await insertRows(server.pool, 'funds', [{ id: 'foreign', scheme_id: 'S2', name_en: 'Other' }]);
  const submission = await buildSubmission();
  const refusals = [
    [{ targets: buildTargets({ bond: 50, equity: 40 }) }, 400, 'switchTotalInvalid'],
    [{ targets: [] }, 400, 'switchTotalInvalid'],
    [{ targets: buildTargets({ bond: 50.5, equity: 49.5 }) }, 400, 'switchPercentInvalid'],
    [{ targets: buildTargets({ bond: 110, equity: -10 }) }, 400, 'switchPercentInvalid'],
    [{ targets: buildTargets({ bond: '100' }) }, 400, 'invalidRequest'],
    [{ targets: Array(2).fill({ fundId: 'bond', percent: 50 }) }, 400, 'switchFundRepeated'],
    [{ targets: buildTargets({ foreign: 100 }) }, 400, 'switchFundOutsideScheme'],
    [{ targets: buildTargets({ equity: 100, bond: 0 }) }, 409, 'switchUnchanged'],
    [{ accountNo: 'A2' }, 409, 'switchNothingToRebalance'],
    [{ accountNo: 'unknown' }, 404, 'notFound'],
  ];
  for (const [overrides, status, code] of refusals) {
    await assertRefusal(postPreview(overrides), status, code);
    await assertRefusal(postSwitch(server.member, { ...submission, ...overrides }), status, code);
  }
  await postSwitch(server.member, submission).expect(201);
});

test('a closed account takes no switch', async () => {
  const transferOut = buildTransaction(DEALING_DATE, 1000, 100, { kind: 'transferOut' });
  await insertRows(server.pool, 'transactions', [transferOut]);
  await assertRefusal(postPreview({ type: 'direction' }), 409, 'switchAccountClosed');
});

test('every submission needs re-authentication, and a code works once', async () => {
  const submission = await buildSubmission();
  const reauthentication = { method: 'otp', otpCode: getWrongCode(submission.reauthentication.otpCode) };
  await assertRefusal(postSwitch(server.member, buildInstruction()), 400, 'invalidRequest');
  await assertRefusal(server.member.post('/switches').send(submission), 400, 'invalidRequest');
  await assertRefusal(postSwitch(server.member, { ...submission, reauthentication }), 403, 'otpIncorrect');
  assert.deepEqual((await listSwitches()).items, []);
  const { body } = await postSwitch(server.member, submission).expect(201);
  await postCancel(body.ref).expect(200);
  await assertRefusal(postSwitch(server.member, submission), 403, 'otpExpired');
});

test("a submission accepts only the device's own biometric credential", async () => {
  const member = await insertRandomMember(server.pool);
  await server.pool.query('UPDATE accounts SET member_id = $1', [member.id]);
  const device = await signInDevice(server, member);
  const { body } = await device.put('/auth/biometric-credential').expect(200);
  const submitWith = (credential) =>
    postSwitch(device, buildInstruction({ reauthentication: { method: 'biometric', credential } }));
  await assertRefusal(submitWith('wrong'), 403, 'biometricRejected');
  await submitWith(body.credential).expect(201);
});

test('a retry after a lost response returns the same reference, although its code is used', async () => {
  const submission = await buildSubmission();
  const { body } = await postSwitch(server.member, submission, 'key').expect(201);
  const targets = buildTargets({ growth: 0, equity: 40, bond: 60 });
  await postSwitch(server.member, { ...submission, targets }, 'key').expect(201, body);
  for (const overrides of [
    { type: 'direction' },
    { accountNo: 'A2' },
    { targets: buildTargets({ bond: 100 }) },
  ]) {
    const request = postSwitch(server.member, { ...submission, ...overrides }, 'key');
    await assertRefusal(request, 409, 'idempotencyKeyReused');
  }
  assert.equal((await listSwitches()).items.length, 1);
});

test("another member's account, switch and idempotency key are out of reach", async () => {
  const { body } = await postSwitch(server.member, await buildSubmission(), 'key').expect(201);
  const otherMember = await server.signIn(OTHER_MEMBER_ID);
  await postSwitch(otherMember, await buildSubmission(otherMember), 'key').expect(404);
  await otherMember.post('/switches/preview').send(buildInstruction()).expect(404);
  await otherMember.get(`/switches/${body.ref}`).expect(404);
  await otherMember.post(`/switches/${body.ref}/cancel`).expect(404);
  await otherMember.get('/switches').expect(200, { items: [], nextCursor: null });
  await server.guest.get('/switches').expect(401);
});

test('50 concurrent submissions for one account create one instruction', async () => {
  const submission = await buildSubmission();
  const responses = await Promise.all(
    Array.from({ length: 50 }, () => postSwitch(server.member, submission)),
  );
  const outcomes = responses.map(({ body }) => body.code ?? body.status).sort();
  assert.deepEqual(outcomes, ['Submitted', ...Array(49).fill('switchPending')]);
  assert.equal((await listSwitches()).items.length, 1);
});

test('50 concurrent repeats of one submission return one reference', async () => {
  const submission = await buildSubmission();
  const responses = await Promise.all(
    Array.from({ length: 50 }, () => postSwitch(server.member, submission, 'key').expect(201)),
  );
  assert.equal(new Set(responses.map(({ body }) => body.ref)).size, 1);
});

test('a pending switch blocks only its own account, and can be cancelled only while Submitted', async () => {
  const cancelledRef = await server.submit();
  await assertRefusal(postPreview(), 409, 'switchPending');
  const otherAccountRef = await server.submit({ accountNo: 'A2', type: 'direction' });
  const { body } = await postCancel(cancelledRef).expect(200);
  assert.equal(body.status, 'Cancelled');
  await postCancel(cancelledRef).expect(200, body);

  const ref = await server.submit();
  await processSwitches(server);
  await assertRefusal(postCancel(ref), 409, 'switchNotCancellable');
  await assertRefusal(postPreview(), 409, 'switchPending');
  const { items } = await listSwitches({ pendingOnly: true });
  assert.deepEqual(
    items.map((item) => item.ref),
    [ref, otherAccountRef],
  );
});

test('a cancel that races `process` has one winner', async () => {
  for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
    await server.reset();
    const ref = await server.submit();
    // A request of its own delays `process` on alternate rounds, so that either side can arrive first.
    const delay = roundIndex % 2 === 0 ? Promise.resolve() : server.guest.get('/health');
    const [{ changedRefs }, response] = await Promise.all([
      delay.then(() => processSwitches(server)),
      postCancel(ref),
    ]);
    const { status } = await server.readSwitch(ref);
    const expected = response.ok ? [200, [], 'Cancelled'] : [409, [ref], 'Processing'];
    assert.deepEqual([response.status, changedRefs, status], expected);
    assert.equal((await server.pool.query('SELECT FROM audit_entries')).rowCount, 1);
  }
});

test('a switch that the registry has dealt cannot be cancelled, even before `process`', async () => {
  const ref = await server.submit();
  await insertRows(server.pool, 'transactions', buildSwitchTransactions(ref));
  await assertRefusal(postCancel(ref), 409, 'switchNotCancellable');
});

test('after 50 switches in an hour, a member can cancel the last but cannot submit another', async () => {
  const ref = await server.submit();
  await server.pool.query(`UPDATE rate_limits SET event_count = 50 WHERE name = 'switchesPerMember'`);
  await postCancel(ref).expect(200);
  await assertRefusal(postSwitch(server.member, await buildSubmission()), 429, 'tooManyRequests');
});

test('the history is paged, newest first', async () => {
  const refs = [];
  for (let index = 0; index < 51; index += 1) {
    refs.unshift(await server.submit());
    await postCancel(refs[0]).expect(200);
    await server.pool.query('DELETE FROM rate_limits');
  }
  const firstPage = await listSwitches();
  const lastPage = await listSwitches({ cursor: firstPage.nextCursor });
  assert.deepEqual([firstPage.items.length, lastPage.nextCursor], [50, null]);
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(({ ref }) => ref),
    refs,
  );
});
