CREATE TABLE news_items (
  id text NOT NULL,
  lang text NOT NULL CHECK (lang IN ('en', 'zh-Hant')),
  category text NOT NULL CHECK (category IN ('market', 'provider')),
  title text NOT NULL,
  -- Sanitised HTML. The source of each image is a document name, so PUBLIC_URL can change.
  body text NOT NULL,
  published_at timestamptz NOT NULL,
  PRIMARY KEY (id, lang)
);

CREATE INDEX news_items_publication_order ON news_items (published_at, id);

CREATE TRIGGER news_items_version AFTER INSERT OR UPDATE OR DELETE ON news_items
  EXECUTE FUNCTION increment_data_version('news');
