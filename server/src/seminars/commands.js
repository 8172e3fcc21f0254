import { formatCsv } from '@banyan/domain/csv';
import { Command } from 'commander';

import { findSeminar, lockSeminar, selectLocalTime } from './queries.js';
import { changeRegistrations } from './registrations.js';
import { getParticipation } from './responses.js';
import { createOutputOption, writeOutput } from '../backoffice/commandFiles.js';
import { createAction } from '../backoffice/createAction.js';
import { runInTransaction } from '../database/pool.js';

const LIST_ATTENDEES = `
  SELECT CASE WHEN waitlist_position IS NULL THEN 'registered' ELSE 'waiting' END AS status,
         waitlist_position, confirmation_code, member_id, name_en, name_zh, mobile, email, language,
         ${selectLocalTime('created_at')} AS created_at
  FROM seminar_participants JOIN members ON members.id = member_id
  WHERE seminar_id = $1 ORDER BY waitlist_position NULLS FIRST, name_en, member_id`;

async function assertRowExists(database, tableName, id) {
  const { rowCount } = await database.query(`SELECT FROM ${tableName} WHERE id = $1`, [id]);
  if (rowCount === 0) throw new Error(`"${id}" is not among the imported ${tableName}`);
}

async function listAttendees({ pool }, seminarId, { output }) {
  await assertRowExists(pool, 'seminars', seminarId);
  const { fields, rows } = await pool.query({ text: LIST_ATTENDEES, values: [seminarId], rowMode: 'array' });
  const header = fields.map((field) => field.name);
  await writeOutput(formatCsv(header, rows), output);
}

function describeParticipation({ confirmationCode, waitlistPosition }) {
  if (confirmationCode) return `registered with confirmation code ${confirmationCode}`;
  return waitlistPosition ? `number ${waitlistPosition} on the waiting list` : 'not registered';
}

/** Applies and audits the action that `chooseAction(participation)` returns, and prints the outcome. */
async function serveHotlineRequest({ pool, clock }, { seminarId, memberId, command, chooseAction }) {
  await assertRowExists(pool, 'seminars', seminarId);
  await assertRowExists(pool, 'members', memberId);
  const request = { seminarId, memberIds: [memberId], clock };
  const outcome = await runInTransaction(pool, async (client) => {
    await lockSeminar(client, seminarId);
    const previous = getParticipation(await findSeminar(client, request), memberId);
    const getResult = await changeRegistrations(client, { ...request, action: chooseAction(previous) });
    const current = getParticipation(getResult(memberId), memberId);
    const { rowCount } = await client.query(
      `INSERT INTO audit_entries (recorded_at, command, table_name, row_key, old_values, new_values)
       SELECT $1, $2, 'seminar_participants', $3, $4, $5 WHERE $4::jsonb <> $5::jsonb`,
      [clock.now(), `seminars ${command}`, { seminar_id: seminarId, member_id: memberId }, previous, current],
    );
    const description = describeParticipation(current);
    return rowCount > 0 ? `is now ${description}` : `is ${description}; nothing was changed`;
  });
  console.log(`${seminarId}: ${memberId} ${outcome}.`);
}

async function registerMember(context, seminarId, memberId, { waitlist }) {
  const chooseAction = () => (waitlist ? 'joinWaitlist' : 'register');
  try {
    await serveHotlineRequest(context, { seminarId, memberId, command: 'register', chooseAction });
  } catch (error) {
    if (error.code !== 'seminarFull') throw error;
    throw new Error(`${seminarId} is full; add --waitlist to join its waiting list`, { cause: error });
  }
}

function unregisterMember(context, seminarId, memberId) {
  const chooseAction = ({ registered }) => (registered ? 'unregister' : 'leaveWaitlist');
  return serveHotlineRequest(context, { seminarId, memberId, command: 'unregister', chooseAction });
}

export function createSeminarsCommand() {
  const command = new Command('seminars').description('export attendees and serve hotline requests');
  command
    .command('list-attendees <seminar-id>')
    .description('export the registrations and the waiting list as CSV')
    .addOption(createOutputOption())
    .action(createAction(listAttendees));
  command
    .command('register <seminar-id> <member-id>')
    .description('register a member, under the same rules as the app')
    .option('--waitlist', 'join the waiting list if the seminar is full')
    .action(createAction(registerMember));
  command
    .command('unregister <seminar-id> <member-id>')
    .description("cancel a member's registration or waiting-list entry")
    .action(createAction(unregisterMember));
  return command;
}
