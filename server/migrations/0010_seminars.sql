CREATE TABLE seminars (
  id text PRIMARY KEY,
  title_en text NOT NULL,
  title_zh text,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  capacity integer NOT NULL,
  online boolean NOT NULL,
  venue_en text,
  venue_zh text,
  join_url text,
  description_en text,
  description_zh text,
  speaker text,
  spoken_language text CHECK (spoken_language IN ('cantonese', 'english', 'putonghua')),
  -- Null closes registration at the start.
  registration_closes_at timestamptz CHECK (registration_closes_at <= starts_at),
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'cancelled')),
  previous_starts_at timestamptz,
  -- The number of changes announced to members: the SEQUENCE of their calendar events.
  revision integer NOT NULL DEFAULT 0,
  registered_count integer NOT NULL DEFAULT 0,
  CONSTRAINT seats_within_capacity CHECK (registered_count BETWEEN 0 AND capacity)
);

CREATE INDEX seminars_end ON seminars (ends_at);

CREATE SEQUENCE seminar_confirmation_numbers;

-- A writer of this table or of the waiting list first locks the seminar's row.
-- Only the back office reads by seminar_id alone, so it has no index: during a rush the statistics still show
-- the seminar as empty, and the planner would scan all of its rows through that index for each member.
CREATE TABLE seminar_registrations (
  member_id text NOT NULL REFERENCES members,
  seminar_id text NOT NULL REFERENCES seminars,
  -- The multiplier is coprime to 10^8, so codes do not repeat, and consecutive ones look unlike each other.
  confirmation_code text NOT NULL
    DEFAULT to_char(nextval('seminar_confirmation_numbers') * 61803399 % 100000000, '"S-"FM0000"-"0000'),
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (member_id, seminar_id)
);

-- `id` is the waiting order.
CREATE TABLE seminar_waitlist_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  member_id text NOT NULL REFERENCES members,
  seminar_id text NOT NULL REFERENCES seminars,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (member_id, seminar_id)
);

CREATE INDEX seminar_waitlist_entries_order ON seminar_waitlist_entries (seminar_id, id);

-- Statement-level trigger function. Its argument is the change in the count per row.
CREATE FUNCTION update_registered_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE seminars SET registered_count = registered_count + row_count * TG_ARGV[0]::integer
  FROM (SELECT seminar_id, count(*) AS row_count FROM changed_rows GROUP BY seminar_id) counts
  WHERE id = seminar_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER count_inserted AFTER INSERT ON seminar_registrations
REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_registered_counts('1');

CREATE TRIGGER count_deleted AFTER DELETE ON seminar_registrations
REFERENCING OLD TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_registered_counts('-1');

-- Registered and waiting members. Exactly one of confirmation_code and waitlist_position is set.
CREATE VIEW seminar_participants AS
SELECT member_id, seminar_id, created_at, confirmation_code, NULL::integer AS waitlist_position
FROM seminar_registrations
UNION ALL
SELECT member_id, seminar_id, created_at, NULL::text,
  (SELECT count(*)::integer FROM seminar_waitlist_entries WHERE seminar_id = entry.seminar_id AND id <= entry.id)
FROM seminar_waitlist_entries entry;
