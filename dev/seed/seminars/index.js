import { addToDate, getBusinessDate } from '@banyan/domain/dates';

import { SCHEDULE } from './schedule.js';
import { TOPICS } from './topics.js';
import { insertRegistrations, insertWaitlistEntries } from '../../../server/src/seminars/queries.js';
import { importRows } from '../importRows.js';

/** Members with no password or account, who fill the seats that the test logins do not. */
const OTHER_ATTENDEES = Array.from(
  { length: Math.max(...SCHEDULE.map(({ takenCount }) => takenCount)) },
  (_, index) => ({
    id: `M${2_000_001 + index}`,
    name_en: `Attendee ${index + 1}`,
    mobile: `+852${55_550_201 + index}`,
    email: `attendee${index + 1}@banyan.example`,
  }),
);

function buildSeminarRow(
  { id, dayOffset, endDayOffset = dayOffset, times, deadlineLeadDays, columns },
  today,
) {
  const [startTime, endTime] = times;
  const formatTime = (days, time) => `${addToDate(today, { days })} ${time}`;
  return {
    id,
    ...TOPICS[id],
    ...columns,
    starts_at: formatTime(dayOffset, startTime),
    ends_at: formatTime(endDayOffset, endTime),
    registration_closes_at: deadlineLeadDays && formatTime(dayOffset - deadlineLeadDays, '18:00'),
    join_url: columns.online ? `https://webinars.banyan.example/${id}` : null,
  };
}

/** Writes the rows directly: the registration rules would refuse past seminars, and would send messages. */
async function insertParticipants({ pool, clock }, { id, takenCount, registered = [], waiting = [] }) {
  const listMemberIds = (logins) => logins.map(({ memberId }) => memberId);
  const change = { seminarId: id, now: clock.now() };
  const memberIds = [...listMemberIds(registered), ...OTHER_ATTENDEES.map((member) => member.id)];
  await insertRegistrations(pool, { ...change, memberIds, seatCount: takenCount });
  await insertWaitlistEntries(pool, { ...change, memberIds: listMemberIds(waiting) });
}

export async function seedSeminars(context) {
  const today = getBusinessDate(context.clock.now());
  const originalSchedule = SCHEDULE.map((entry) => ({
    ...entry,
    dayOffset: entry.previousDayOffset ?? entry.dayOffset,
  }));
  await importRows(context, 'members', OTHER_ATTENDEES);
  for (const schedule of [originalSchedule, SCHEDULE]) {
    const rows = schedule.map((entry) => buildSeminarRow(entry, today));
    await importRows(context, 'seminars', rows);
  }
  for (const entry of SCHEDULE) await insertParticipants(context, entry);
}
