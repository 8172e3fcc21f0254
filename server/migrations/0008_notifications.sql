CREATE TABLE devices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  member_id text REFERENCES members ON DELETE SET NULL
);

CREATE TABLE outbox_messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('seminar', 'switch', 'priceAlert')),
  member_id text REFERENCES members ON DELETE CASCADE,
  device_id bigint REFERENCES devices ON DELETE CASCADE,
  payload jsonb NOT NULL,
  send_email boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(member_id, device_id) = 1)
);
