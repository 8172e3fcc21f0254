CREATE TABLE accounts (
  account_no text PRIMARY KEY,
  member_id text NOT NULL REFERENCES members,
  scheme_id text NOT NULL REFERENCES schemes,
  type text NOT NULL CHECK (type IN ('contribution', 'personal', 'tvc')),
  employer_name text,
  vesting_percent numeric(5, 2) NOT NULL DEFAULT 100 CHECK (vesting_percent BETWEEN 0 AND 100)
);

CREATE INDEX accounts_member ON accounts (member_id);

CREATE TABLE transactions (
  id text PRIMARY KEY,
  account_no text NOT NULL REFERENCES accounts,
  date date NOT NULL,
  kind text NOT NULL CHECK (
    kind IN (
      'contribution', 'transferIn', 'withdrawal', 'transferOut', 'forfeiture',
      'switchIn', 'switchOut', 'rebate', 'fee'
    )
  ),
  contribution_source text NOT NULL CHECK (
    contribution_source IN (
      'employerMandatory', 'employeeMandatory', 'employerVoluntary', 'employeeVoluntary',
      'formerEmployment', 'taxDeductibleVoluntary'
    )
  ),
  fund_id text NOT NULL REFERENCES funds,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  units numeric(16, 4) NOT NULL CHECK (units > 0),
  -- The payroll month, as YYYY-MM.
  contribution_period text,
  switch_ref text
);

CREATE INDEX transactions_account_date ON transactions (account_no, date);
CREATE INDEX transactions_switch_ref ON transactions (switch_ref) WHERE switch_ref IS NOT NULL;

CREATE TABLE directions (
  account_no text NOT NULL REFERENCES accounts,
  effective_date date NOT NULL,
  fund_id text NOT NULL REFERENCES funds,
  percent numeric(4, 1) NOT NULL CHECK (percent BETWEEN 0 AND 100),
  strategy text NOT NULL DEFAULT 'custom' CHECK (strategy IN ('custom', 'dis')),
  -- Set where a completed switch wrote the row. An import does not replace such a direction.
  switch_ref text,
  PRIMARY KEY (account_no, effective_date, fund_id)
);
