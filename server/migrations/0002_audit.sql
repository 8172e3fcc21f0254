-- Every correction, deletion and status change that the back office makes.
CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  recorded_at timestamptz NOT NULL DEFAULT now(),
  database_user text NOT NULL DEFAULT session_user,
  command text NOT NULL,
  -- The imported file, where the command is an import.
  file_name text,
  table_name text NOT NULL,
  row_key jsonb NOT NULL,
  old_values jsonb,
  new_values jsonb
);
