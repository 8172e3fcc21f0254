CREATE TABLE devices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  member_id text REFERENCES members ON DELETE SET NULL,
  -- A value of the outbox's ID sequence, taken on linking. The device reads its member's messages above it.
  linked_after_message_id bigint NOT NULL DEFAULT 0,
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'zh-Hant')),
  enabled_kinds text[] NOT NULL DEFAULT '{seminar,switch,priceAlert}',
  last_seen_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX devices_member ON devices (member_id) WHERE member_id IS NOT NULL;

-- Features insert here while they hold row locks, so the table has no trigger.
-- The dispatcher signals devices and queues email after the commit.
CREATE TABLE outbox_messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('seminar', 'switch', 'priceAlert')),
  member_id text REFERENCES members ON DELETE CASCADE,
  device_id bigint REFERENCES devices ON DELETE CASCADE,
  payload jsonb NOT NULL,
  send_email boolean NOT NULL DEFAULT false,
  dispatched boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(member_id, device_id) = 1),
  CHECK (member_id IS NOT NULL OR NOT send_email)
);

CREATE INDEX outbox_messages_member ON outbox_messages (member_id) WHERE member_id IS NOT NULL;
CREATE INDEX outbox_messages_device ON outbox_messages (device_id) WHERE device_id IS NOT NULL;
CREATE INDEX outbox_messages_undispatched ON outbox_messages (id) WHERE NOT dispatched;

-- One row per acknowledged message. A cursor would skip a message that commits out of ID order.
CREATE TABLE message_receipts (
  message_id bigint NOT NULL REFERENCES outbox_messages ON DELETE CASCADE,
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  PRIMARY KEY (message_id, device_id)
);

CREATE INDEX message_receipts_device ON message_receipts (device_id);

CREATE VIEW undelivered_messages AS
SELECT device.id AS device_id, message.id AS message_id, message.kind, message.payload, message.created_at
FROM devices device
JOIN outbox_messages message
  ON message.device_id = device.id
  OR (message.member_id = device.member_id AND message.id > device.linked_after_message_id)
WHERE NOT EXISTS (
  SELECT FROM message_receipts receipt WHERE receipt.message_id = message.id AND receipt.device_id = device.id
);

CREATE TABLE pending_emails (
  message_id bigint PRIMARY KEY REFERENCES outbox_messages ON DELETE CASCADE,
  member_id text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX pending_emails_member ON pending_emails (member_id, message_id);
CREATE INDEX pending_emails_next_attempt ON pending_emails (next_attempt_at);
