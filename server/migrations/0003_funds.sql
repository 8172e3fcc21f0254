CREATE TABLE schemes (
  id text PRIMARY KEY,
  name_en text NOT NULL,
  name_zh text
);

CREATE TABLE funds (
  id text PRIMARY KEY,
  scheme_id text NOT NULL REFERENCES schemes,
  name_en text NOT NULL,
  name_zh text,
  risk_class smallint CHECK (risk_class BETWEEN 1 AND 7),
  fund_type text CHECK (
    fund_type IN ('equity', 'bond', 'mixedAssets', 'guaranteed', 'moneyMarket', 'mpfConservative')
  ),
  objective_en text,
  objective_zh text
);

CREATE TABLE prices (
  fund_id text NOT NULL REFERENCES funds,
  date date NOT NULL,
  nav numeric(12, 4) NOT NULL CHECK (nav > 0),
  PRIMARY KEY (fund_id, date)
);

CREATE TRIGGER schemes_version AFTER INSERT OR UPDATE OR DELETE ON schemes
  EXECUTE FUNCTION increment_data_version('funds');
CREATE TRIGGER funds_version AFTER INSERT OR UPDATE OR DELETE ON funds
  EXECUTE FUNCTION increment_data_version('funds');
CREATE TRIGGER prices_version AFTER INSERT OR UPDATE OR DELETE ON prices
  EXECUTE FUNCTION increment_data_version('funds');
