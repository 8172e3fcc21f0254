import { findSwitchError, matchesTargets } from '@banyan/domain/switchRules';

import { calculateDealingDate } from './dealingDates.js';
import {
  findSwitchByIdempotencyKey,
  insertSwitch,
  lockSwitches,
  readSwitchConstraints,
  updateSwitches,
} from './queries.js';
import { lockMember } from '../auth/members.js';
import { runVerification } from '../auth/oneTimeCodes.js';
import { getCounter, incrementCounters } from '../auth/rateLimits.js';
import { verifyReauthentication } from '../auth/reauthentication.js';
import { runInTransaction } from '../database/pool.js';
import { ApiError } from '../http/ApiError.js';

/** Resolves to the dealing date of `instruction` at `now`, or throws the ApiError of the rule that it breaks. */
export async function checkInstruction({ config, readAccount }, database, { memberId, instruction, now }) {
  const { accountNo } = instruction;
  const account = await readAccount(database, { memberId, accountNo, now });
  const { schemeFundIds, hasPendingSwitch, nonDealingDates } = await readSwitchConstraints(database, {
    accountNo,
    now,
  });
  const errorCode = hasPendingSwitch
    ? 'switchPending'
    : findSwitchError(instruction, { account, schemeFundIds });
  if (errorCode) throw new ApiError(errorCode);
  return calculateDealingDate(now, { cutoffTime: config.dealingCutoff, nonDealingDates });
}

function replaySubmission({ ref, status, dealingDate, accountNo, type, targets }, instruction) {
  const isSameInstruction =
    accountNo === instruction.accountNo &&
    type === instruction.type &&
    matchesTargets(targets, instruction.targets);
  if (!isSameInstruction) throw new ApiError('idempotencyKeyReused');
  return { ref, status, dealingDate };
}

/** Stores the instruction of a `POST /switches` request, and resolves to `{ ref, status, dealingDate }`. */
export function submitSwitch(context, request) {
  const { memberId, body: instruction } = request;
  const { reauthentication } = instruction;
  const idempotencyKey = request.get('Idempotency-Key');
  const now = context.clock.now();
  return runVerification(context.pool, async (client) => {
    // Concurrent submissions wait here, and then see the first one's key and pending switch.
    await lockMember(client, memberId);
    const storedSwitch = await findSwitchByIdempotencyKey(client, { memberId, idempotencyKey });
    if (storedSwitch) return replaySubmission(storedSwitch, instruction);
    const dealingDate = await checkInstruction(context, client, { memberId, instruction, now });
    const refusal = await verifyReauthentication(client, request, { reauthentication, now });
    if (refusal) return refusal;
    await incrementCounters(client, [getCounter('switchesPerMember', memberId)], { now });
    return insertSwitch(client, instruction, { memberId, idempotencyKey, dealingDate, now });
  });
}

/** Resolves to the cancelled switch. The row lock gives a race with `switches process` one winner. */
export function cancelSwitch({ pool, clock }, { memberId, ref }) {
  return runInTransaction(pool, async (client) => {
    const [fundSwitch] = await lockSwitches(client, 'switches.member_id = $1 AND ref = $2', [memberId, ref]);
    if (!fundSwitch) throw new ApiError('notFound');
    if (fundSwitch.status === 'Cancelled') return fundSwitch;
    if (fundSwitch.status !== 'Submitted' || fundSwitch.isDealt) throw new ApiError('switchNotCancellable');
    const change = { id: fundSwitch.id, status: 'Cancelled' };
    await updateSwitches(client, [change], { command: 'member cancel', now: clock.now() });
    return { ...fundSwitch, ...change };
  });
}
