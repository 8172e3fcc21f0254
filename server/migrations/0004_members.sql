CREATE TABLE members (
  id text PRIMARY KEY,
  name_en text NOT NULL,
  name_zh text,
  mobile text NOT NULL,
  email text NOT NULL,
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'zh-Hant')),
  username text,
  password_hash text
);

-- Sign-in accepts either identifier in any letter case.
CREATE UNIQUE INDEX members_id_lower ON members (lower(id));
CREATE UNIQUE INDEX members_username_lower ON members (lower(username));
