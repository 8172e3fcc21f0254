import { importRows } from '../../dev/seed/importRows.js';

/** A time at which registration for the default seminar is open. */
export const REGISTRATION_OPEN_TIME = '2027-03-01T02:00:00Z';

/** Keeps registration open for a child process, which uses the system clock. */
export const DISTANT_TIMES = { starts_at: '2090-03-10 19:00', ends_at: '2090-03-10 20:30' };

/** Creates or corrects the seminar `id`: by default two seats, on 10 March 2027 at 19:00 in Hong Kong. */
export function importSeminar(context, id, columnOverrides, importOptions) {
  const row = {
    id,
    title_en: 'Market outlook',
    title_zh: '市場展望',
    starts_at: '2027-03-10 19:00',
    ends_at: '2027-03-10 20:30',
    capacity: 2,
    online: 'no',
    venue_en: '18/F, Central Centre',
    venue_zh: '中環中心18樓',
    ...columnOverrides,
  };
  return importRows(context, 'seminars', [row], importOptions);
}

/** Registers `memberIds` in order through the API. Those who find the seminar full join its waiting list. */
export async function requestSeats(server, seminarId, memberIds) {
  for (const memberId of memberIds) {
    const client = await server.signIn(memberId);
    await client.put(`/seminars/${seminarId}/waitlist`).expect(200);
  }
}
