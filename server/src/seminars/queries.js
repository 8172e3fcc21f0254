import { BUSINESS_TIME_ZONE } from '@banyan/domain/dates';

export const selectLocalTime = (column) =>
  `to_char(${column} AT TIME ZONE '${BUSINESS_TIME_ZONE}', 'YYYY-MM-DD HH24:MI')`;

const selectIsoTime = (expression) =>
  `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const SUMMARY_COLUMNS = `
  id, title_en, title_zh, venue_en, venue_zh, online, status, capacity,
  capacity - registered_count AS "seatsLeft", spoken_language AS "spokenLanguage", join_url AS "joinUrl",
  ${selectIsoTime('starts_at')} AS "startsAt",
  ${selectIsoTime('ends_at')} AS "endsAt",
  ${selectIsoTime('previous_starts_at')} AS "previousStartsAt",
  ${selectIsoTime('coalesce(registration_closes_at, starts_at)')} AS "registrationClosesAt"`;

const DETAIL_COLUMNS = `${SUMMARY_COLUMNS}, description_en, description_zh, speaker`;

const REGISTRATION_COLUMNS = 'member_id AS "memberId", confirmation_code AS "confirmationCode"';

// Rows of (seminar ID `$1`, member ID, time `$3`) for the members `$2` who are neither registered nor waiting.
const SELECT_NEW_PARTICIPANTS = `
  SELECT $1, member.id, $3 FROM unnest($2::text[]) WITH ORDINALITY member (id, position)
  WHERE member.id NOT IN (SELECT member_id FROM seminar_participants WHERE seminar_id = $1 AND member_id = ANY($2))
  ORDER BY position`;

/**
 * Selects seminars with `participants`: those of the members `$1` who are registered or waiting, or null.
 * The subquery hides the length of `$1` from the planner, which would otherwise plan every execution anew.
 */
function selectSeminars(columns, condition) {
  return `SELECT ${columns}, participants
          FROM seminars LEFT JOIN (
            SELECT seminar_id AS id, json_agg(json_build_object(
              'memberId', member_id, 'confirmationCode', confirmation_code, 'waitlistPosition', waitlist_position
            )) AS participants
            FROM seminar_participants WHERE member_id = ANY((SELECT $1::text[])::text[]) GROUP BY seminar_id
          ) participation USING (id)
          WHERE ${condition} ORDER BY starts_at, id`;
}

export async function listUpcomingSeminars(database, { memberIds, now }) {
  const { rows } = await database.query({
    name: 'listUpcomingSeminars',
    text: selectSeminars(SUMMARY_COLUMNS, 'ends_at > $2'),
    values: [memberIds, now],
  });
  return rows;
}

export async function listMemberSeminars(database, memberId) {
  const { rows } = await database.query({
    name: 'listMemberSeminars',
    text: selectSeminars(DETAIL_COLUMNS, 'participants IS NOT NULL'),
    values: [[memberId]],
  });
  return rows;
}

export async function findSeminar(database, { seminarId, memberIds }) {
  const { rows } = await database.query({
    name: 'findSeminar',
    text: selectSeminars(DETAIL_COLUMNS, 'id = $2'),
    values: [memberIds, seminarId],
  });
  return rows[0];
}

/** Resolves to the seminar, or undefined. Later statements of the transaction see its settled participants. */
export async function lockSeminar(client, seminarId) {
  const { rows } = await client.query({
    name: 'lockSeminar',
    text: `SELECT ${SUMMARY_COLUMNS}, revision FROM seminars WHERE id = $1 FOR NO KEY UPDATE`,
    values: [seminarId],
  });
  return rows[0];
}

/** Registers the first `seatCount` of `memberIds` who are not yet participants. Resolves to the new rows. */
export async function insertRegistrations(client, { seminarId, memberIds, seatCount, now }) {
  const { rows } = await client.query({
    name: 'insertRegistrations',
    text: `INSERT INTO seminar_registrations (seminar_id, member_id, created_at)
           ${SELECT_NEW_PARTICIPANTS} LIMIT $4
           RETURNING ${REGISTRATION_COLUMNS}`,
    values: [seminarId, memberIds, now, seatCount],
  });
  return rows;
}

export async function deleteRegistrations(client, { seminarId, memberIds }) {
  const { rows } = await client.query(
    `DELETE FROM seminar_registrations WHERE seminar_id = $1 AND member_id = ANY($2)
     RETURNING ${REGISTRATION_COLUMNS}`,
    [seminarId, memberIds],
  );
  return rows;
}

/** Appends, in order, those of `memberIds` who are not yet participants. */
export async function insertWaitlistEntries(client, { seminarId, memberIds, now }) {
  await client.query(
    `INSERT INTO seminar_waitlist_entries (seminar_id, member_id, created_at)
     ${SELECT_NEW_PARTICIPANTS}`,
    [seminarId, memberIds, now],
  );
}

export async function deleteWaitlistEntries(client, { seminarId, memberIds }) {
  await client.query('DELETE FROM seminar_waitlist_entries WHERE seminar_id = $1 AND member_id = ANY($2)', [
    seminarId,
    memberIds,
  ]);
}

/** Removes the first `memberCount` entries of the waiting list, and resolves to their member IDs. */
export async function dequeueWaitingMembers(client, { seminarId, memberCount }) {
  const { rows } = await client.query(
    `DELETE FROM seminar_waitlist_entries
     WHERE seminar_id = $1
       AND id = ANY(ARRAY(SELECT id FROM seminar_waitlist_entries WHERE seminar_id = $1 ORDER BY id LIMIT $2))
     RETURNING member_id`,
    [seminarId, memberCount],
  );
  return rows.map((row) => row.member_id);
}

export async function listParticipants(client, seminarId) {
  const { rows } = await client.query(
    `SELECT ${REGISTRATION_COLUMNS} FROM seminar_participants WHERE seminar_id = $1`,
    [seminarId],
  );
  return rows;
}
