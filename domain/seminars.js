export const SPOKEN_LANGUAGES = ['cantonese', 'english', 'putonghua'];

/**
 * Returns `open`, `closed`, `started`, `ended` or `cancelled` at `now`, a Date or epoch milliseconds.
 * Each phase begins at exactly its time, so a request at the deadline is late.
 */
export function getSeminarPhase({ status, registrationClosesAt, startsAt, endsAt }, now) {
  if (status === 'cancelled') return 'cancelled';
  if (now >= Date.parse(endsAt)) return 'ended';
  if (now >= Date.parse(startsAt)) return 'started';
  return now >= Date.parse(registrationClosesAt) ? 'closed' : 'open';
}

/** True if the member has a seat and the seminar is not cancelled. Only such a member gets the join link. */
export function isAttending({ registered, status }) {
  return registered && status === 'scheduled';
}
