export const REGISTRATION_OPEN_TIME = Date.parse('2027-03-01T02:00:00Z');

/** Returns an API seminar on 10 March 2027 at 19:00 in Hong Kong, with `fields` replaced. */
export function buildSeminar(fields) {
  return {
    id: 'S1',
    title_en: 'Market outlook',
    title_zh: '市場展望',
    venue_en: 'Central',
    online: false,
    spokenLanguage: 'cantonese',
    status: 'scheduled',
    startsAt: '2027-03-10T11:00:00.000Z',
    endsAt: '2027-03-10T12:30:00.000Z',
    registrationClosesAt: '2027-03-09T10:00:00.000Z',
    seatsLeft: 10,
    registered: false,
    ...fields,
  };
}
