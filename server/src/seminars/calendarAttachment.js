import { isAttending } from '@banyan/domain/seminars';
import ical from 'ical-generator';

import { MESSAGE_TEXT } from './messageText.js';

/**
 * Returns nodemailer's `icalEvent` for a registration. Every email about one registration has the same UID and a
 * higher SEQUENCE, so a calendar updates or removes its event. `eventText` is `{ summary, location, description }`.
 */
export function buildCalendarAttachment({ payload, member, config }, eventText) {
  const method = isAttending(payload) ? 'REQUEST' : 'CANCEL';
  const calendar = ical({ method, prodId: { company: 'Banyan MPF', product: 'Seminars' } });
  calendar.createEvent({
    ...eventText,
    id: `${payload.confirmationCode}@${new URL(config.publicUrl).hostname}`,
    sequence: payload.revision + (payload.registered ? 0 : 1),
    status: isAttending(payload) ? 'CONFIRMED' : 'CANCELLED',
    start: payload.startsAt,
    end: payload.endsAt,
    url: payload.joinUrl,
    organizer: {
      name: MESSAGE_TEXT[member.language].organiserName,
      email: /[^\s<]+@[^\s>]+/.exec(config.emailFrom)[0],
    },
    attendees: [{ email: member.email, status: 'ACCEPTED', rsvp: false }],
  });
  return { method, filename: 'seminar.ics', content: calendar.toString() };
}
