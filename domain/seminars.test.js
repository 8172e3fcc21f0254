import assert from 'node:assert/strict';
import { it } from 'node:test';

import { getSeminarPhase } from './seminars.js';

const seminar = {
  status: 'scheduled',
  registrationClosesAt: '2027-03-09T10:00:00.000Z',
  startsAt: '2027-03-10T11:00:00.000Z',
  endsAt: '2027-03-10T12:30:00.000Z',
};

it('begins each seminar phase at exactly its time', () => {
  const listPhasesAround = (time) =>
    [-1, 0].map((offsetMs) => getSeminarPhase(seminar, Date.parse(time) + offsetMs));
  assert.deepEqual(listPhasesAround(seminar.registrationClosesAt), ['open', 'closed']);
  assert.deepEqual(listPhasesAround(seminar.startsAt), ['closed', 'started']);
  assert.deepEqual(listPhasesAround(seminar.endsAt), ['started', 'ended']);
});

it('keeps a cancelled seminar cancelled after its end time', () => {
  assert.equal(getSeminarPhase({ ...seminar, status: 'cancelled' }, new Date('2028-01-01')), 'cancelled');
});
