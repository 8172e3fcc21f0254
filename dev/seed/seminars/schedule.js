import { TEST_LOGINS } from '../testLogins.js';

const { longHistory, newJoiner, defaultStrategy, largeBalance } = TEST_LOGINS;

const CENTRAL = {
  online: false,
  venue_en: '18/F, 100 Queen’s Road Central',
  venue_zh: '中環皇后大道中100號18樓',
};
const KWUN_TONG = {
  online: false,
  venue_en: '6/F, 388 Kwun Tong Road',
  venue_zh: '觀塘觀塘道388號6樓',
};
const ONLINE = { online: true };

const STRATEGIST = { speaker: 'Winnie Cheung 張穎怡', spoken_language: 'cantonese' };
const PLANNER = { speaker: 'Raymond Kwok 郭偉文', spoken_language: 'cantonese' };
const EDUCATOR = { speaker: 'Priya Nair', spoken_language: 'english' };
const ANALYST = { speaker: 'Li Xiaowen 李曉雯', spoken_language: 'putonghua' };

/**
 * One seminar in each state. `dayOffset` counts from the seeding date. Registration closes at the start, or
 * `deadlineLeadDays` before it. `takenCount` includes the test logins in `registered`.
 */
export const SCHEDULE = [
  {
    id: 'mpf-basics',
    dayOffset: -40,
    times: ['19:00', '20:30'],
    columns: { ...CENTRAL, ...PLANNER, capacity: 60 },
    takenCount: 48,
    registered: [longHistory, defaultStrategy],
  },
  {
    id: 'account-clinic',
    dayOffset: -1,
    times: ['09:00', '18:00'],
    endDayOffset: 1,
    columns: { ...ONLINE, ...PLANNER, capacity: 200 },
    takenCount: 52,
    registered: [largeBalance],
  },
  {
    id: 'tax-deductions',
    dayOffset: 2,
    times: ['12:45', '13:30'],
    deadlineLeadDays: 3,
    columns: { ...CENTRAL, ...EDUCATOR, capacity: 40 },
    takenCount: 33,
    registered: [defaultStrategy],
  },
  {
    id: 'market-outlook',
    dayOffset: 7,
    times: ['19:00', '20:30'],
    deadlineLeadDays: 1,
    columns: { ...CENTRAL, ...STRATEGIST, capacity: 80 },
    takenCount: 56,
    registered: [longHistory],
  },
  {
    id: 'reading-factsheets',
    dayOffset: 7,
    times: ['20:00', '21:00'],
    columns: { ...ONLINE, ...EDUCATOR, capacity: 200 },
    takenCount: 41,
  },
  {
    id: 'default-strategy',
    dayOffset: 14,
    times: ['12:45', '13:30'],
    columns: { ...ONLINE, ...EDUCATOR, capacity: 50 },
    takenCount: 47,
    registered: [defaultStrategy],
  },
  {
    id: 'retirement-after-50',
    dayOffset: 23,
    times: ['10:30', '12:00'],
    deadlineLeadDays: 2,
    columns: { ...KWUN_TONG, ...PLANNER, capacity: 20 },
    takenCount: 20,
    registered: [longHistory],
    waiting: [defaultStrategy],
  },
  {
    id: 'bond-funds',
    dayOffset: 35,
    previousDayOffset: 28,
    times: ['19:00', '20:30'],
    columns: { ...ONLINE, ...STRATEGIST, capacity: 120 },
    takenCount: 18,
    registered: [longHistory],
  },
  {
    id: 'china-equities',
    dayOffset: 41,
    times: ['19:00', '20:30'],
    columns: { ...CENTRAL, ...ANALYST, capacity: 60, status: 'cancelled' },
    takenCount: 12,
    registered: [longHistory],
  },
  {
    id: 'combining-accounts',
    dayOffset: 49,
    times: ['13:00', '14:00'],
    columns: { ...ONLINE, ...ANALYST, capacity: 150 },
    takenCount: 9,
    registered: [newJoiner],
  },
  {
    id: 'withdrawal-options',
    dayOffset: 65,
    times: ['14:30', '16:00'],
    deadlineLeadDays: 1,
    columns: { ...KWUN_TONG, ...PLANNER, capacity: 45 },
    takenCount: 0,
  },
];
