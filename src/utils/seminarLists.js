import { getBusinessDate, getMonth } from '@banyan/domain/dates';
import { getSeminarPhase, isAttending } from '@banyan/domain/seminars';
import { groups, sort } from 'd3-array';

export const NO_FILTERS = { format: 'all', spokenLanguages: [], hasSeats: false };

const hasEnded = (seminar, now) => Date.parse(seminar.endsAt) <= now;

export function hasFilters({ format, spokenLanguages, hasSeats }) {
  return format !== 'all' || spokenLanguages.length > 0 || hasSeats;
}

export function filterUpcomingSeminars(seminars, { format, spokenLanguages, hasSeats }, now) {
  return seminars.filter(
    (seminar) =>
      !hasEnded(seminar, now) &&
      (format === 'all' || seminar.online === (format === 'online')) &&
      (spokenLanguages.length === 0 || spokenLanguages.includes(seminar.spokenLanguage)) &&
      (!hasSeats || (seminar.seatsLeft > 0 && getSeminarPhase(seminar, now) === 'open')),
  );
}

/** Returns `[month, seminars]` pairs, where `month` is the `YYYY-MM` of the start in Hong Kong. */
export function groupByMonth(seminars) {
  return groups(seminars, ({ startsAt }) => getMonth(getBusinessDate(new Date(startsAt))));
}

/** Splits `registrations`, earliest first, into `upcoming` in that order and `past`, latest first. */
export function splitRegistrations(registrations, now) {
  return {
    upcoming: registrations.filter((seminar) => !hasEnded(seminar, now)),
    past: registrations.filter((seminar) => hasEnded(seminar, now)).reverse(),
  };
}

export function findNextRegistration(registrations, now) {
  return registrations.find((seminar) => isAttending(seminar) && !hasEnded(seminar, now));
}

/** Returns another seminar that the member attends during `seminar`. Back-to-back seminars do not overlap. */
export function findOverlap(seminar, registrations) {
  return registrations.find(
    (other) =>
      other.id !== seminar.id &&
      isAttending(other) &&
      other.startsAt < seminar.endsAt &&
      seminar.startsAt < other.endsAt,
  );
}

/**
 * Applies the fields of `change` to the registration with its `id`, which it adds or removes as the member's
 * participation requires. A push message has no `waitlistPosition`, so a waiting member keeps the known one.
 */
export function mergeRegistration(registrations, change) {
  const seminar = { ...registrations.find(({ id }) => id === change.id), ...change };
  if (seminar.registered) seminar.waitlistPosition = null;
  const others = registrations.filter(({ id }) => id !== change.id);
  if (!seminar.registered && !seminar.waitlistPosition) return others;
  return sort(
    [...others, seminar],
    ({ startsAt }) => startsAt,
    ({ id }) => id,
  );
}
