import { getBusinessDate } from '@banyan/domain/dates';
import { DateTime } from 'luxon';

import { drawIllustrations } from './illustrations.js';
import { MARKET_ARTICLES } from './marketArticles.js';
import { PROVIDER_ARTICLES } from './providerArticles.js';
import { importRows } from '../importRows.js';

const LANGUAGES_BY_FIELD = { en: 'en', zh: 'zh-Hant' };

/**
 * The fictional news, newest first. `en` and the optional `zh` are a title followed by paragraphs or HTML blocks.
 * `ageInDays` is at least 1, so every item is published at any hour.
 */
export const NEWS_ARTICLES = [
  ...MARKET_ARTICLES.map((article) => ({ ...article, category: 'market' })),
  ...PROVIDER_ARTICLES.map((article) => ({ ...article, category: 'provider' })),
].sort((first, second) => first.ageInDays - second.ageInDays);

function formatBody(blocks, imageSource) {
  const textHtml = blocks.map((block) => (block.startsWith('<') ? block : `<p>${block}</p>`)).join('');
  return imageSource ? `<img src="${imageSource}" alt="">${textHtml}` : textHtml;
}

export async function seedNews(context) {
  const today = DateTime.fromISO(getBusinessDate(context.clock.now()));
  const imageSources = await drawIllustrations();
  const rows = NEWS_ARTICLES.flatMap(({ id, category, ageInDays, illustration, ...versions }) =>
    Object.entries(versions).map(([field, [title, ...blocks]]) => ({
      id,
      lang: LANGUAGES_BY_FIELD[field],
      category,
      title,
      body: formatBody(blocks, imageSources[illustration]),
      published_at: `${today.minus({ days: ageInDays }).toISODate()} 09:00`,
    })),
  );
  await importRows(context, 'news', rows);
}
