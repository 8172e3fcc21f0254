import { BUSINESS_TIME_ZONE } from '@banyan/domain/dates';
import { getLocalisedField } from '@banyan/domain/languages';
import { DateTime } from 'luxon';

import { buildCalendarAttachment } from './calendarAttachment.js';
import { MESSAGE_TEXT } from './messageText.js';
import { formatEmailText } from '../notifications/emailText.js';

/** Returns the value of each of the text's `labels`. A field that does not apply is falsy. */
function describeSeminar(payload, language) {
  const text = MESSAGE_TEXT[language];
  const formatInstant = (instant, format = text.dateFormat) =>
    DateTime.fromISO(instant, { zone: BUSINESS_TIME_ZONE, locale: text.locale }).toFormat(format);
  const isSameDay = formatInstant(payload.startsAt, 'D') === formatInstant(payload.endsAt, 'D');
  const endTime = formatInstant(payload.endsAt, isSameDay ? 'HH:mm' : text.dateFormat);
  return {
    seminar: getLocalisedField(payload, 'title', language),
    time: text.formatTime(`${formatInstant(payload.startsAt)}–${endTime}`),
    previousTime:
      payload.event === 'rescheduled' && payload.previousStartsAt && formatInstant(payload.previousStartsAt),
    venue: payload.online
      ? text.online
      : (getLocalisedField(payload, 'venue', language) ?? text.venuePending),
    joinUrl: payload.joinUrl,
    confirmationCode: payload.confirmationCode,
  };
}

function renderMessage(payload, language) {
  const text = MESSAGE_TEXT[language];
  const [heading, sentence] = text.events[payload.event];
  const { seminar, time, venue } = describeSeminar(payload, language);
  return {
    title: text.formatField(heading, seminar),
    body: `${sentence}\n${time} · ${venue}`,
    isSilent: payload.isSilent,
  };
}

function renderEmail(email) {
  const { payload, member } = email;
  const text = MESSAGE_TEXT[member.language];
  const [heading, sentence] = text.events[payload.event];
  const fields = describeSeminar(payload, member.language);
  const description = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([name, value]) => text.formatField(text.labels[name], value))
    .join('\n');
  const isScheduled = payload.status === 'scheduled';
  const isWaiting = !payload.confirmationCode;
  return {
    subject: text.formatField(heading, fields.seminar),
    text: formatEmailText(member, [
      sentence,
      description,
      isScheduled && isWaiting && text.stillWaiting,
      isScheduled && payload.registered && text.cancellationAdvice,
    ]),
    icalEvent: isWaiting
      ? undefined
      : buildCalendarAttachment(email, { summary: fields.seminar, location: fields.venue, description }),
  };
}

export const seminarMessageRenderer = { renderMessage, renderEmail };
