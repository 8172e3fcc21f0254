CREATE TABLE price_alerts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  -- The alert's ID in the API. The device generates it.
  client_id uuid NOT NULL,
  fund_id text NOT NULL REFERENCES funds ON DELETE CASCADE,
  condition text NOT NULL CHECK (condition IN ('gte', 'lte', 'pctMove')),
  threshold numeric(12, 4) NOT NULL CHECK (threshold > 0),
  active boolean NOT NULL,
  UNIQUE (device_id, client_id)
);

CREATE INDEX price_alerts_fund ON price_alerts (fund_id);

-- An alert notifies at most once per Hong Kong day, and at most once per price date.
CREATE TABLE alert_notifications (
  alert_id bigint NOT NULL REFERENCES price_alerts ON DELETE CASCADE,
  triggered_date date NOT NULL,
  price_date date NOT NULL,
  PRIMARY KEY (alert_id, triggered_date),
  UNIQUE (alert_id, price_date)
);
