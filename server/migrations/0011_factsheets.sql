-- An edition is the rows of one fund and reporting date, one per language.
CREATE TABLE factsheets (
  fund_id text NOT NULL REFERENCES funds,
  date date NOT NULL,
  language text NOT NULL CHECK (language IN ('en', 'zh-Hant')),
  -- The content-addressed file in DOCUMENT_DIRECTORY. The funds of a scheme can share one.
  document_name text NOT NULL,
  source_file_name text NOT NULL,
  byte_count integer NOT NULL,
  page_count integer NOT NULL,
  page_number integer CHECK (page_number BETWEEN 1 AND page_count),
  expense_ratio numeric(7, 5) CHECK (expense_ratio >= 0),
  fund_size numeric(15, 2) CHECK (fund_size >= 0),
  PRIMARY KEY (fund_id, date, language)
);

CREATE INDEX ON factsheets (document_name);

CREATE TABLE factsheet_holdings (
  fund_id text NOT NULL REFERENCES funds,
  date date NOT NULL,
  section text NOT NULL CHECK (section IN ('assetAllocation', 'topHoldings')),
  name_en text NOT NULL,
  name_zh text,
  -- Negative for cash that is net of unsettled purchases.
  percent numeric(5, 2) NOT NULL,
  PRIMARY KEY (fund_id, date, section, name_en)
);

CREATE TRIGGER factsheets_version AFTER INSERT OR UPDATE OR DELETE ON factsheets
  EXECUTE FUNCTION increment_data_version('funds');
CREATE TRIGGER factsheet_holdings_version AFTER INSERT OR UPDATE OR DELETE ON factsheet_holdings
  EXECUTE FUNCTION increment_data_version('funds');
