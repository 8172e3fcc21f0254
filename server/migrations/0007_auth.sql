CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
