import { importRows } from '../../dev/seed/importRows.js';

/** A time at which registration for the default seminar is open. */
export const REGISTRATION_OPEN_TIME = '2027-03-01T02:00:00Z';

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
