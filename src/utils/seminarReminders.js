import { getLocalisedField } from '@banyan/domain/languages';
import { isAttending } from '@banyan/domain/seminars';

import { describeSchedule, describeVenue } from './seminarText';
import { i18n } from '../locales';

const HOUR_MS = 3_600_000;
const LEAD_TIMES_MS = { day: 24 * HOUR_MS, hour: HOUR_MS };

// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

function buildSeminarReminders(seminar, locale) {
  const title = getLocalisedField(seminar, 'title', locale.language);
  return Object.entries(LEAD_TIMES_MS).map(([leadTimeName, leadTimeMs]) => ({
    id: `seminarReminder:${leadTimeName}:${seminar.id}`,
    title: locale.t(`seminars.reminders.${leadTimeName}`, { title }),
    body: `${describeSchedule(seminar, locale)} · ${describeVenue(seminar, locale)}`,
    date: new Date(Date.parse(seminar.startsAt) - leadTimeMs),
    data: { kind: 'seminar', payload: { seminarId: seminar.id } },
  }));
}

/** Returns the local notifications that are due after `now` for the member's seats among `seminars`. */
export function buildReminders(seminars, language, now) {
  const locale = { t: i18n.getFixedT(language), language };
  return seminars
    .filter(isAttending)
    .flatMap((seminar) => buildSeminarReminders(seminar, locale))
    .filter(({ date }) => date > now)
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_REMINDER_COUNT);
}
