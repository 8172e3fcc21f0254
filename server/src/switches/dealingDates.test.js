import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateDealingDate } from './dealingDates.js';

const CASES = [
  ['just before the cutoff', '2027-03-01T15:59:59.999', '2027-03-01'],
  ['at the cutoff', '2027-03-01T16:00:00', '2027-03-02'],
  ['while UTC is still on the previous date', '2027-03-02T00:30:00', '2027-03-02'],
  ['late on a Friday', '2027-03-05T16:00:00', '2027-03-08'],
  ['on a Saturday morning', '2027-03-06T09:00:00', '2027-03-08'],
  ['on a Sunday evening', '2027-03-07T20:00:00', '2027-03-08'],
  ['before Lunar New Year', '2027-02-05T16:30:00', '2027-02-10'],
  ['on Good Friday', '2027-03-26T09:00:00', '2027-03-30'],
  ['late on the last day of a year', '2026-12-31T17:00:00', '2027-01-04'],
  [
    'on a non-dealing day',
    '2027-03-04T09:00:00',
    '2027-03-08',
    { nonDealingDates: ['2027-03-04', '2027-03-05'] },
  ],
  ['before a configured cutoff', '2027-03-01T09:29:59', '2027-03-01', { cutoffTime: '09:30' }],
  ['at a configured cutoff', '2027-03-01T09:30:00', '2027-03-02', { cutoffTime: '09:30' }],
];

for (const [description, localTime, expectedDate, overrides] of CASES) {
  test(`an instruction received ${description} (${localTime}) deals on ${expectedDate}`, async () => {
    const calendar = { cutoffTime: '16:00', nonDealingDates: [], ...overrides };
    assert.equal(await calculateDealingDate(new Date(`${localTime}+08:00`), calendar), expectedDate);
  });
}
