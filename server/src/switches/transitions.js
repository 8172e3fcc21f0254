import { getBusinessDate } from '@banyan/domain/dates';
import {
  changesDirection,
  changesHoldings,
  matchesTargets,
  PENDING_STATUSES,
} from '@banyan/domain/switchRules';

import { createAccountReader } from './accountReader.js';
import { writeSwitchDirections } from './directions.js';
import { lockSwitches, updateSwitches } from './queries.js';
import { acquireImportLock } from '../backoffice/importLock.js';
import { runInTransaction } from '../database/pool.js';

/**
 * @typedef {object} Transition
 * @property {string} command Name in the audit table.
 * @property {string[]} fromStatuses
 * @property {string[]} doneStatuses Statuses in which a repeat of the command has nothing to do.
 * @property {object} change Columns to set.
 * @property {Function} findProblem `(fundSwitch, client)` gives the text that follows the reference, or null.
 * @property {Function} [afterUpdate] `async (client, changedSwitches)` runs in the same transaction.
 */

async function classifySwitches(client, switches, { fromStatuses, doneStatuses, findProblem }) {
  const result = { changedSwitches: [], unchangedRefs: [], problems: [] };
  for (const fundSwitch of switches) {
    const { ref, status } = fundSwitch;
    if (doneStatuses.includes(status)) {
      result.unchangedRefs.push(ref);
      continue;
    }
    const message = fromStatuses.includes(status)
      ? await findProblem(fundSwitch, client)
      : `is ${status}, not ${fromStatuses.join(' or ')}`;
    if (message) result.problems.push({ ref, message });
    else result.changedSwitches.push(fundSwitch);
  }
  return result;
}

/**
 * Applies a Transition to `refs` or, if that is empty, to every due switch in one of its `fromStatuses`.
 * Resolves to `{ changedRefs, unchangedRefs, problems: [{ ref, message }] }`; a problem blocks only its switch.
 */
function runTransition(pool, { refs, now }, transition) {
  const { command, fromStatuses, change, afterUpdate } = transition;
  return runInTransaction(pool, async (client) => {
    await acquireImportLock(client);
    const switches = await (refs.length > 0
      ? lockSwitches(client, 'ref = ANY ($1)', [refs])
      : lockSwitches(client, 'status = ANY ($1) AND dealing_date <= $2', [
          fromStatuses,
          getBusinessDate(now),
        ]));
    const { changedSwitches, unchangedRefs, problems } = await classifySwitches(client, switches, transition);
    const changes = changedSwitches.map(({ id }) => ({ id, ...change }));
    await updateSwitches(client, changes, { command, now });
    await afterUpdate?.(client, changedSwitches);

    const foundRefs = new Set(switches.map(({ ref }) => ref));
    const unknownRefs = refs.filter((ref) => !foundRefs.has(ref));
    return {
      changedRefs: changedSwitches.map(({ ref }) => ref),
      unchangedRefs,
      problems: [...problems, ...unknownRefs.map((ref) => ({ ref, message: 'does not exist' }))],
    };
  });
}

function findDueProblem({ dealingDate }, today) {
  return dealingDate > today ? `is not due until ${dealingDate}` : null;
}

/** An import can move a fund or an account while its switch is pending. */
function findAccountProblem({ accountNo, memberId, accountMemberId, foreignFundIds }) {
  if (memberId !== accountMemberId) {
    return `was submitted by member ${memberId}, but account ${accountNo} now belongs to ${accountMemberId}`;
  }
  if (foreignFundIds.length === 0) return null;
  return `has targets outside the scheme of account ${accountNo}: ${foreignFundIds.join(', ')}`;
}

/** Moves due switches from Submitted to Processing, after which members cannot cancel them. */
export function processSwitches({ pool, clock }, refs = []) {
  const now = clock.now();
  const today = getBusinessDate(now);
  const transition = {
    command: 'switches process',
    fromStatuses: ['Submitted'],
    doneStatuses: ['Processing', 'Completed'],
    change: { status: 'Processing' },
    findProblem: (fundSwitch) => findDueProblem(fundSwitch, today) ?? findAccountProblem(fundSwitch),
  };
  return runTransition(pool, { refs, now }, transition);
}

/** Moves dealt switches from Processing to Completed, and sets the new directions. */
export function completeSwitches({ pool, clock }, refs = []) {
  const now = clock.now();
  const today = getBusinessDate(now);
  const command = 'switches complete';
  const readAccount = createAccountReader(pool);

  async function findDealingProblem({ ref, type, targets, memberId, accountNo, isDealt }, client) {
    if (isDealt || !changesHoldings(type)) return null;
    // Holdings that are already on target give the registry nothing to deal.
    const { holdings } = await readAccount(client, { memberId, accountNo, now });
    if (matchesTargets(holdings, targets)) return null;
    return `has no transactions: import its switchOut and switchIn rows for account ${accountNo} with switch_ref ${ref}`;
  }

  const transition = {
    command,
    fromStatuses: ['Processing'],
    doneStatuses: ['Completed'],
    change: { status: 'Completed' },
    findProblem: (fundSwitch, client) =>
      findDueProblem(fundSwitch, today) ??
      findAccountProblem(fundSwitch) ??
      findDealingProblem(fundSwitch, client),
    afterUpdate(client, switches) {
      const switchIds = switches.filter(({ type }) => changesDirection(type)).map(({ id }) => id);
      return writeSwitchDirections(client, switchIds, { command, now });
    },
  };
  return runTransition(pool, { refs, now }, transition);
}

/** Rejects the pending switches `refs`, which must not be empty. Members see `reason`, or `reasonZh` in Chinese. */
export function rejectSwitches({ pool, clock }, refs, { reason, reasonZh }) {
  if (refs.length === 0) throw new RangeError('refs must name at least one switch');
  const transition = {
    command: 'switches reject',
    fromStatuses: PENDING_STATUSES,
    doneStatuses: ['Rejected'],
    change: { status: 'Rejected', reason_en: reason, reason_zh: reasonZh },
    findProblem: ({ isDealt }) =>
      isDealt ? 'is already dealt: complete it, or first remove its transactions with import --delete' : null,
  };
  return runTransition(pool, { refs, now: clock.now() }, transition);
}
