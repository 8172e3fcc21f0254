import { getLocalisedField } from '@banyan/domain/languages';
import { isAttending } from '@banyan/domain/seminars';

const LIST_START = Buffer.from('{"items":[');
const LIST_END = Buffer.from(']}');

const findParticipant = ({ participants }, memberId) =>
  participants?.find((participant) => participant.memberId === memberId);

/** Returns `{ registered, confirmationCode, waitlistPosition }` of `memberId` in a row of queries.js. */
export function getParticipation(row, memberId) {
  const { confirmationCode = null, waitlistPosition = null } = findParticipant(row, memberId) ?? {};
  return { registered: confirmationCode !== null, confirmationCode, waitlistPosition };
}

/** Returns the API's `Seminar` as `memberId` sees it. */
export function formatSeminar(row, { memberId, language }) {
  const { participants, joinUrl, ...seminar } = row;
  const participation = getParticipation(row, memberId);
  return Object.assign(seminar, participation, {
    title: getLocalisedField(row, 'title', language),
    venue: getLocalisedField(row, 'venue', language),
    joinUrl: isAttending({ registered: participation.registered, status: row.status }) ? joinUrl : null,
  });
}

/**
 * Returns a function from a member ID to the JSON list of `rows`, as a Buffer. A seminar is the same for every
 * member who is not among its participants, so that form is serialised once.
 */
export function createListSerialiser(rows, language) {
  const serialiseItem = (index, memberId) =>
    Buffer.from((index > 0 ? ',' : '') + JSON.stringify(formatSeminar(rows[index], { memberId, language })));
  const sharedItems = [];
  return (memberId) => {
    const items = rows.map((row, index) =>
      findParticipant(row, memberId)
        ? serialiseItem(index, memberId)
        : (sharedItems[index] ??= serialiseItem(index, null)),
    );
    return Buffer.concat([LIST_START, ...items, LIST_END]);
  };
}
