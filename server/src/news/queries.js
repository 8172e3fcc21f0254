// Selects one version of each item that is published at $2: that of language $1, or else the English one.
const PUBLISHED_ITEMS_SQL = `
  SELECT id, lang, category, title, body, published_at AS "publishedAt"
  FROM news_items item
  WHERE published_at <= $2 AND lang IN ($1, 'en')
    AND NOT EXISTS (
      SELECT FROM news_items translation
      WHERE translation.id = item.id AND translation.lang = $1 AND translation.lang <> item.lang
        AND translation.published_at <= $2
    )`;

export async function listNewsItems(pool, { language, now, category, limit, offset }) {
  const { rows } = await pool.query(
    `${PUBLISHED_ITEMS_SQL} AND ($3::text IS NULL OR category = $3)
     ORDER BY published_at DESC, id DESC LIMIT $4 OFFSET $5`,
    [language, now, category, limit, offset],
  );
  return rows;
}

export async function findNewsItem(pool, { language, now, id }) {
  const { rows } = await pool.query(`${PUBLISHED_ITEMS_SQL} AND id = $3`, [language, now, id]);
  return rows[0];
}
