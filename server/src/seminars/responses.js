import { getLocalisedField } from '@banyan/domain/languages';

/** Returns `{ registered, confirmationCode, waitlistPosition }` of `memberId` in a row of queries.js. */
export function getParticipation({ participants }, memberId) {
  const { confirmationCode = null, waitlistPosition = null } =
    participants?.find((participant) => participant.memberId === memberId) ?? {};
  return { registered: confirmationCode !== null, confirmationCode, waitlistPosition };
}

/** Returns the API's `Seminar` as `memberId` sees it. */
export function formatSeminar(row, { memberId, language }) {
  const { participants, joinUrl, ...seminar } = row;
  const participation = getParticipation(row, memberId);
  return Object.assign(seminar, participation, {
    title: getLocalisedField(row, 'title', language),
    venue: getLocalisedField(row, 'venue', language),
    joinUrl: participation.registered && row.status === 'scheduled' ? joinUrl : null,
  });
}

/**
 * Returns a function from a member ID to the JSON list of `rows`. A seminar that a member has no part in looks
 * the same to all such members, so it is serialised once.
 */
export function createListSerialiser(rows, language) {
  const serialiseRow = (row, memberId) => JSON.stringify(formatSeminar(row, { memberId, language }));
  const sharedItems = [];
  return (memberId) => {
    const items = rows.map((row, index) =>
      row.participants?.some((participant) => participant.memberId === memberId)
        ? serialiseRow(row, memberId)
        : (sharedItems[index] ??= serialiseRow(row, null)),
    );
    return `{"items":[${items}]}`;
  };
}
