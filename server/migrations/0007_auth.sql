-- A session is live if and only if expires_at is in the future.
CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  code_verified_at timestamptz
);

-- A correct password that awaits its one-time code.
CREATE TABLE sign_in_attempts (
  token_hash bytea PRIMARY KEY,
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  redirect_uri text NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE authorization_codes (
  code_hash bytea PRIMARY KEY,
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  redirect_uri text NOT NULL,
  code_challenge text NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE password_links (
  token_hash bytea PRIMARY KEY,
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- scope_hash is the token_hash of the sign-in attempt, password link or session that requested the code.
CREATE TABLE one_time_codes (
  scope_hash bytea NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'passwordReset', 'switch', 'biometricEnrolment')),
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (scope_hash, purpose)
);

CREATE TABLE biometric_credentials (
  device_token_hash bytea PRIMARY KEY,
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  credential_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Fixed-window counters. The subject (a member, an IP address or a code's scope) is stored hashed.
CREATE TABLE rate_limits (
  name text NOT NULL,
  subject_hash bytea NOT NULL,
  event_count integer NOT NULL CHECK (event_count >= 0),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (name, subject_hash)
);

CREATE INDEX ON sessions (member_id);
CREATE INDEX ON sign_in_attempts (member_id);
CREATE INDEX ON authorization_codes (member_id);
CREATE INDEX ON password_links (member_id);
CREATE INDEX ON one_time_codes (member_id);
CREATE INDEX ON biometric_credentials (member_id);

CREATE FUNCTION void_pending_verifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM one_time_codes WHERE member_id = NEW.id;
  DELETE FROM sign_in_attempts WHERE member_id = NEW.id;
  DELETE FROM authorization_codes WHERE member_id = NEW.id;
  DELETE FROM password_links WHERE member_id = NEW.id;
  RETURN NULL;
END
$$;

-- Deferred to the commit, so that it also voids what is sent to the old address during a long import.
CREATE CONSTRAINT TRIGGER members_contact_changed
  AFTER UPDATE OF mobile, email ON members
  DEFERRABLE INITIALLY DEFERRED
  FOR EACH ROW WHEN (OLD.mobile <> NEW.mobile OR OLD.email <> NEW.email)
  EXECUTE FUNCTION void_pending_verifications();
