import { BUSINESS_TIME_ZONE } from '@banyan/domain/dates';
import { getLocalisedField } from '@banyan/domain/languages';
import { DateTime } from 'luxon';

import { formatDate } from './formatDates';
import { findOverlap } from './seminarLists';
import { getAvailableAction, getSeminarStatus, isBeforeStart } from './seminarState';

// `locale` is `{ t, language }` throughout.

export function formatBusinessTime(instant, { language }, patternName) {
  return formatDate(instant, language, patternName, BUSINESS_TIME_ZONE);
}

export function getDayOfMonth(instant) {
  return DateTime.fromISO(instant, { zone: BUSINESS_TIME_ZONE }).day;
}

/** Labels `text` as Hong Kong time if the phone's clock shows another time at `instant`. */
function labelTimeZone(text, instant, { t }) {
  const localTime = DateTime.fromISO(instant);
  const isSameOffset = localTime.offset === localTime.setZone(BUSINESS_TIME_ZONE).offset;
  return isSameOffset ? text : t('seminars.hongKongTime', { time: text });
}

export function describeInstant(instant, locale) {
  return labelTimeZone(formatBusinessTime(instant, locale, 'dateTime'), instant, locale);
}

/** Returns "19:00–20:30". An end on a later day has its date. */
export function describeHours({ startsAt, endsAt }, locale) {
  const format = (instant, patternName) => formatBusinessTime(instant, locale, patternName);
  const startTime = format(startsAt, 'time');
  const hours =
    format(startsAt, 'date') === format(endsAt, 'date')
      ? `${startTime}–${format(endsAt, 'time')}`
      : locale.t('seminars.multiDayHours', { startTime, endTime: format(endsAt, 'dateTime') });
  return labelTimeZone(hours, startsAt, locale);
}

export function describeSchedule(seminar, locale) {
  return locale.t('seminars.schedule', {
    date: formatBusinessTime(seminar.startsAt, locale, 'weekdayDate'),
    hours: describeHours(seminar, locale),
  });
}

export function describeVenue(seminar, { t, language }) {
  if (seminar.online) return t('seminars.formats.online');
  return getLocalisedField(seminar, 'venue', language) ?? t('seminars.venuePending');
}

/** Returns `{ label, tone, icon? }`. */
export function describeStatus(seminar, phase, { t }) {
  const { name, ...appearance } = getSeminarStatus(seminar, phase);
  const label = t(`seminars.status.${name}`, {
    count: seminar.seatsLeft,
    position: seminar.waitlistPosition,
  });
  return { ...appearance, label };
}

/** Returns `[{ icon, message }]` for a changed start time and for an overlap with one of `registrations`. */
export function listWarnings({ seminar, phase, registrations }, locale) {
  const { t, language } = locale;
  const overlap = getAvailableAction(seminar, phase) && findOverlap(seminar, registrations);
  return [
    isBeforeStart(phase) &&
      seminar.previousStartsAt && {
        icon: 'calendar-clock',
        message: t('seminars.notes.rescheduled', { time: describeInstant(seminar.previousStartsAt, locale) }),
      },
    overlap && {
      icon: 'calendar-alert',
      message: t('seminars.notes.overlap', { title: getLocalisedField(overlap, 'title', language) }),
    },
  ].filter(Boolean);
}

/** Returns the event that `platform.calendar.addEvent` takes. */
export function buildCalendarEvent(seminar, locale) {
  const codeLine = locale.t('seminars.calendar.code', { code: seminar.confirmationCode });
  return {
    title: getLocalisedField(seminar, 'title', locale.language),
    startDate: new Date(seminar.startsAt),
    endDate: new Date(seminar.endsAt),
    timeZone: BUSINESS_TIME_ZONE,
    location: describeVenue(seminar, locale),
    notes: [codeLine, seminar.joinUrl].filter(Boolean).join('\n'),
  };
}
