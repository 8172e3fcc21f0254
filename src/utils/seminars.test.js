import { Settings } from 'luxon';

import {
  filterUpcomingSeminars,
  findNextRegistration,
  findOverlap,
  groupByMonth,
  NO_FILTERS,
} from './seminarLists';
import { buildReminders } from './seminarReminders';
import { getAvailableAction } from './seminarState';
import { describeSchedule, describeStatus } from './seminarText';
import { i18n } from '../locales';
import { buildSeminar, REGISTRATION_OPEN_TIME as now } from '../testing/seminarFixtures';

const locale = { t: i18n.getFixedT('en'), language: 'en' };
const listIds = (seminars) => seminars.map(({ id }) => id);

afterEach(() => {
  Settings.defaultZone = 'system';
});

test.each([
  [{ seatsLeft: 1 }, 'open', '1 seat left', 'register'],
  [{ seatsLeft: 0 }, 'open', 'Full', 'joinWaitlist'],
  [{ seatsLeft: 0, waitlistPosition: 3 }, 'open', 'No. 3 on the waiting list', 'leaveWaitlist'],
  [{ seatsLeft: 0, registered: true }, 'open', 'Registered · Full', 'unregister'],
  [{}, 'closed', 'Registration closed', null],
  [{ waitlistPosition: 1 }, 'closed', 'Registration closed before a seat became free', null],
  [{ registered: true }, 'closed', 'Registered', 'unregister'],
  [{ registered: true }, 'started', 'Registered · In progress', null],
  [{ registered: true }, 'ended', 'Ended', null],
  [{ registered: true }, 'cancelled', 'Seminar cancelled', null],
])('%j while %s shows "%s" and offers %s', (fields, phase, expectedLabel, expectedAction) => {
  expect(describeStatus(buildSeminar(fields), phase, locale).label).toBe(expectedLabel);
  expect(getAvailableAction(buildSeminar(fields), phase)).toBe(expectedAction);
});

test.each([
  ['Asia/Hong_Kong', ''],
  ['America/Vancouver', ' (Hong Kong time)'],
])('a phone in %s shows the Hong Kong day, month and time', (zone, expectedSuffix) => {
  Settings.defaultZone = zone;
  const seminar = buildSeminar({ startsAt: '2027-03-31T23:30:00.000Z', endsAt: '2027-04-01T01:00:00.000Z' });
  expect(describeSchedule(seminar, locale)).toBe(`Thu, 1 Apr 2027, 07:30–09:00${expectedSuffix}`);
  expect(groupByMonth([seminar])).toEqual([['2027-04', [seminar]]]);
});

test('filters combine, and "seats available" excludes seminars that cannot be booked', () => {
  const seminars = [
    { id: 'inPerson' },
    { id: 'online', online: true, spokenLanguage: 'english' },
    { id: 'full', seatsLeft: 0, spokenLanguage: 'english' },
    { id: 'closed', registrationClosesAt: '2027-02-01T00:00:00.000Z' },
    { id: 'ended', online: true, endsAt: '2027-02-01T00:00:00.000Z' },
  ].map(buildSeminar);
  const listMatches = (filters) =>
    listIds(filterUpcomingSeminars(seminars, { ...NO_FILTERS, ...filters }, now));
  expect(listMatches({ format: 'online' })).toEqual(['online']);
  expect(listMatches({ format: 'inPerson', spokenLanguages: ['english'] })).toEqual(['full']);
  expect(listMatches({ hasSeats: true })).toEqual(['inPerson', 'online']);
});

test('only a seat at a scheduled seminar overlaps or comes next', () => {
  const seminar = buildSeminar({ registered: true });
  const others = [
    { id: 'waiting', waitlistPosition: 1 },
    { id: 'cancelled', registered: true, status: 'cancelled' },
    { id: 'adjacent', registered: true, startsAt: seminar.endsAt, endsAt: '2027-03-10T14:00:00.000Z' },
  ].map(buildSeminar);
  expect(findOverlap(seminar, [seminar, ...others])).toBeUndefined();
  expect(findOverlap(others[0], [seminar, ...others])).toBe(seminar);
  expect(findNextRegistration(others, now).id).toBe('adjacent');
});

test('a reminder whose time has passed is not scheduled', () => {
  const reminders = buildReminders(
    [buildSeminar({ registered: true })],
    'en',
    Date.parse('2027-03-10T02:00:00Z'),
  );
  expect(reminders.map(({ title }) => title)).toEqual(['In 1 hour: Market outlook']);
});
