import { SPOKEN_LANGUAGES } from '@banyan/domain/seminars';

import { notifyMembers } from './notifyMembers.js';
import { listParticipants, lockSeminar, selectLocalTime } from './queries.js';
import { promoteWaitingMembers } from './registrations.js';
import {
  defineBoolean,
  defineDateTime,
  defineEnum,
  defineIdentifier,
  defineInteger,
  defineText,
  defineUrl,
  makeOptional,
} from '../backoffice/columns/index.js';
import { defineImporter } from '../backoffice/defineImporter.js';

const MAX_CAPACITY = 1_000_000;
const MAX_DESCRIPTION_LENGTH = 4000;

const SPOKEN_LANGUAGE_ALIASES = {
  yue: 'cantonese',
  'zh-HK': 'cantonese',
  廣東話: 'cantonese',
  粵語: 'cantonese',
  en: 'english',
  英語: 'english',
  英文: 'english',
  cmn: 'putonghua',
  Mandarin: 'putonghua',
  普通話: 'putonghua',
};

const END_TIME_CHECK = `
  SELECT row_number, 'ends_at', ${selectLocalTime('ends_at')},
         'is not after starts_at, ' || ${selectLocalTime('starts_at')}
  FROM staged_rows WHERE ends_at <= starts_at`;

const DEADLINE_CHECK = `
  SELECT row_number, 'registration_closes_at', ${selectLocalTime('registration_closes_at')},
         'is after starts_at, ' || ${selectLocalTime('starts_at')}
  FROM staged_rows WHERE registration_closes_at > starts_at`;

const CAPACITY_CHECK = `
  SELECT staged.row_number, 'capacity', staged.capacity,
         'is below the number registered, ' || previous.registered_count
  FROM staged_rows staged JOIN previous_rows previous USING (id)
  WHERE staged.capacity < previous.registered_count`;

// Corrections to a seminar that is over, or that stays cancelled, concern no member.
const LIST_CORRECTIONS = `
  SELECT id, CASE
    WHEN staged.status = 'cancelled' THEN 'cancelled'
    WHEN previous.status = 'cancelled' THEN 'reinstated'
    WHEN (staged.starts_at, staged.ends_at) <> (previous.starts_at, previous.ends_at) THEN 'rescheduled'
    WHEN (staged.online, staged.venue_en, staged.venue_zh)
      IS DISTINCT FROM (previous.online, previous.venue_en, previous.venue_zh) THEN 'relocated'
    WHEN staged.join_url IS DISTINCT FROM previous.join_url THEN 'linkChanged'
  END AS event
  FROM staged_rows staged JOIN previous_rows previous USING (id)
  WHERE greatest(staged.ends_at, previous.ends_at) > $1 AND 'scheduled' IN (staged.status, previous.status)`;

const RECORD_REVISION = `
  UPDATE seminars SET revision = seminars.revision + 1,
    previous_starts_at = coalesce(nullif(previous.starts_at, seminars.starts_at), seminars.previous_starts_at)
  FROM previous_rows previous WHERE seminars.id = $1 AND previous.id = $1`;

async function announceChange(client, { seminar, event, now }) {
  const participants = (await listParticipants(client, seminar.id)).filter(
    ({ confirmationCode }) => confirmationCode || event !== 'linkChanged',
  );
  await notifyMembers(client, { seminar, event, participants, now });
}

async function applyCorrections(client, { now }) {
  const { rows } = await client.query(LIST_CORRECTIONS, [now]);
  for (const { id, event } of rows) {
    if (event) await client.query(RECORD_REVISION, [id]);
    const seminar = await lockSeminar(client, id);
    if (event) await announceChange(client, { seminar, event, now });
    await promoteWaitingMembers(client, { seminar, now });
  }
}

const seminarImporter = defineImporter({
  type: 'seminars',
  tableName: 'seminars',
  keyColumns: ['id'],
  columns: {
    id: defineIdentifier(),
    title_en: defineText(),
    title_zh: makeOptional(defineText()),
    starts_at: defineDateTime(),
    ends_at: defineDateTime(),
    capacity: defineInteger({ min: 1, max: MAX_CAPACITY }),
    online: defineBoolean(),
    venue_en: makeOptional(defineText()),
    venue_zh: makeOptional(defineText()),
    join_url: makeOptional(defineUrl()),
    description_en: makeOptional(defineText({ maxLength: MAX_DESCRIPTION_LENGTH })),
    description_zh: makeOptional(defineText({ maxLength: MAX_DESCRIPTION_LENGTH })),
    speaker: makeOptional(defineText()),
    spoken_language: makeOptional(defineEnum(SPOKEN_LANGUAGES, SPOKEN_LANGUAGE_ALIASES)),
    registration_closes_at: makeOptional(defineDateTime()),
    status: makeOptional(defineEnum(['scheduled', 'cancelled'], { canceled: 'cancelled' }), 'scheduled'),
  },
  checks: [END_TIME_CHECK, DEADLINE_CHECK, CAPACITY_CHECK],
  afterApply: applyCorrections,
});

export const SEMINAR_IMPORTERS = [seminarImporter];
