import { listImageSources, replaceImageSources } from './bodyHtml.js';
import { findNewsItem, listNewsItems } from './queries.js';
import { getDocumentUrl } from '../documents/documentStore.js';
import { ApiError } from '../http/ApiError.js';

const PAGE_SIZE = 10;

function formatNewsItem(config, row) {
  const body = replaceImageSources(row.body, (documentName) => getDocumentUrl(config, documentName));
  return { ...row, body, imageUrl: listImageSources(body)[0] ?? null };
}

export async function loadNewsPage({ config, pool }, { page, ...filters }) {
  const rows = await listNewsItems(pool, {
    ...filters,
    limit: PAGE_SIZE + 1,
    offset: (page - 1) * PAGE_SIZE,
  });
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => formatNewsItem(config, row)),
    nextPage: rows.length > PAGE_SIZE ? page + 1 : null,
  };
}

export async function loadNewsItem({ config, pool }, filters) {
  const row = await findNewsItem(pool, filters);
  if (!row) throw new ApiError('notFound');
  return formatNewsItem(config, row);
}
