import { getSeminarPhase } from '@banyan/domain/seminars';

import { notifyMembers } from './notifyMembers.js';
import {
  deleteRegistrations,
  deleteWaitlistEntries,
  dequeueWaitingMembers,
  findSeminar,
  insertRegistrations,
  insertWaitlistEntries,
  lockSeminar,
} from './queries.js';
import { getParticipation } from './responses.js';
import { ApiError } from '../http/ApiError.js';

const REFUSAL_CODES_BY_PHASE = {
  open: 'seminarFull',
  closed: 'registrationClosed',
  started: 'seminarStarted',
  ended: 'seminarEnded',
  cancelled: 'seminarCancelled',
};

const addSeats = (seminar, seatCount) => ({ ...seminar, seatsLeft: seminar.seatsLeft + seatCount });

async function assignSeats(client, change, event) {
  const { seminar } = change;
  if (seminar.seatsLeft === 0) return;
  const participants = await insertRegistrations(client, { ...change, seatCount: seminar.seatsLeft });
  await notifyMembers(client, {
    ...change,
    seminar: addSeats(seminar, -participants.length),
    event,
    participants,
  });
}

/** While registration is open, gives the free seats of the locked `seminar` to the first waiting members. */
export async function promoteWaitingMembers(client, { seminar, now }) {
  if (getSeminarPhase(seminar, now) !== 'open') return;
  const seminarId = seminar.id;
  const memberIds = await dequeueWaitingMembers(client, { seminarId, memberCount: seminar.seatsLeft });
  if (memberIds.length > 0) await assignSeats(client, { seminar, seminarId, memberIds, now }, 'promoted');
}

async function releaseSeats(client, change) {
  const participants = await deleteRegistrations(client, change);
  const seminar = addSeats(change.seminar, participants.length);
  await notifyMembers(client, { ...change, seminar, event: 'unregistered', participants });
  await promoteWaitingMembers(client, { seminar, now: change.now });
}

/**
 * `apply` runs only in `phases`. A request succeeds if `isSatisfied` holds afterwards, whether or not anything
 * was written, which makes every action idempotent.
 */
const ACTIONS = {
  register: {
    phases: ['open'],
    apply: (client, change) => assignSeats(client, change, 'registered'),
    isSatisfied: ({ registered }, phase) => registered && phase !== 'cancelled',
  },
  unregister: {
    phases: ['open', 'closed', 'cancelled'],
    apply: releaseSeats,
    // A waiting member has no seat to release, and can receive one that the same batch releases.
    isSatisfied: ({ registered }, phase) => !registered || phase === 'open',
  },
  joinWaitlist: {
    phases: ['open'],
    async apply(client, change) {
      // A seat may have become free since the member saw the seminar as full.
      await assignSeats(client, change, 'registered');
      await insertWaitlistEntries(client, change);
    },
    isSatisfied: ({ registered, waitlistPosition }, phase) =>
      (registered || waitlistPosition !== null) && phase !== 'cancelled',
  },
  leaveWaitlist: {
    phases: Object.keys(REFUSAL_CODES_BY_PHASE),
    apply: deleteWaitlistEntries,
    isSatisfied: ({ waitlistPosition }) => waitlistPosition === null,
  },
};

/**
 * Applies `action`, a key of ACTIONS, for `memberIds` in their order, in the transaction of `client`.
 * With `isSilent`, their phones apply the resulting push message without showing it.
 * Resolves to `getResult(memberId)`, which returns the updated seminar row or throws that member's refusal.
 */
export async function changeRegistrations(client, { action, seminarId, memberIds, isSilent, clock }) {
  const seminar = await lockSeminar(client, seminarId);
  if (!seminar) throw new ApiError('notFound');
  const now = clock.now();
  const phase = getSeminarPhase(seminar, now);
  const change = { seminar, seminarId, memberIds: [...new Set(memberIds)], isSilent, now };
  const { phases, apply, isSatisfied } = ACTIONS[action];
  if (phases.includes(phase)) await apply(client, change);

  const updatedRow = await findSeminar(client, change);
  return function getResult(memberId) {
    if (isSatisfied(getParticipation(updatedRow, memberId), phase)) return updatedRow;
    throw new ApiError(REFUSAL_CODES_BY_PHASE[phase]);
  };
}
