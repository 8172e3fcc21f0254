-- Days without dealing beyond weekends and Hong Kong general holidays.
CREATE TABLE non_dealing_days (
  date date PRIMARY KEY,
  reason text
);

CREATE TABLE switches (
  id bigint GENERATED ALWAYS AS IDENTITY (START WITH 10000001) PRIMARY KEY,
  ref text NOT NULL GENERATED ALWAYS AS ('SW' || id::text) STORED UNIQUE,
  -- The member who gave the instruction. An import can move the account to another one.
  member_id text NOT NULL REFERENCES members,
  account_no text NOT NULL REFERENCES accounts,
  idempotency_key text NOT NULL,
  type text NOT NULL CHECK (type IN ('rebalance', 'direction', 'both')),
  status text NOT NULL DEFAULT 'Submitted' CHECK (
    status IN ('Submitted', 'Processing', 'Completed', 'Rejected', 'Cancelled')
  ),
  reauthentication_method text NOT NULL CHECK (reauthentication_method IN ('otp', 'biometric')),
  submitted_at timestamptz NOT NULL,
  dealing_date date NOT NULL,
  reason_en text,
  reason_zh text,
  UNIQUE (member_id, idempotency_key),
  CHECK ((status = 'Rejected') = (reason_en IS NOT NULL))
);

CREATE UNIQUE INDEX switches_pending_account ON switches (account_no)
  WHERE status IN ('Submitted', 'Processing');

-- A fund with a target of 0 has no row.
CREATE TABLE switch_targets (
  switch_id bigint NOT NULL REFERENCES switches ON DELETE CASCADE,
  fund_id text NOT NULL REFERENCES funds,
  percent smallint NOT NULL CHECK (percent BETWEEN 1 AND 100),
  PRIMARY KEY (switch_id, fund_id)
);
