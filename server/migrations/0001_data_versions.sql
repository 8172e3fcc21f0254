-- One counter per group of tables that API instances cache in memory.
CREATE TABLE data_versions (
  topic text PRIMARY KEY,
  version bigint NOT NULL DEFAULT 0
);

INSERT INTO data_versions (topic) VALUES ('funds'), ('news');

-- Statement-level trigger function. Its argument is the topic.
CREATE FUNCTION increment_data_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE data_versions SET version = version + 1 WHERE topic = TG_ARGV[0];
  RETURN NULL;
END
$$;
