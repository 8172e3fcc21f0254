import { NEWS_CATEGORIES } from '@banyan/domain/newsCategories';

import { hasContent, sanitiseBody } from './bodyHtml.js';
import { readImage } from './readImage.js';
import {
  defineDateTime,
  defineEnum,
  defineIdentifier,
  defineLanguage,
  defineText,
} from '../backoffice/columns/index.js';
import { defineImporter } from '../backoffice/defineImporter.js';
import { CellError } from '../backoffice/importErrors.js';
import { IMPORT_LIMITS } from '../backoffice/limits.js';
import { getDocumentName, storeDocument } from '../documents/documentStore.js';

// A full page of bodies must fit in one entry of the app's response cache.
const MAX_BODY_BYTES = 80_000;

/** Resolves to a map from each image source in `html` to the name of its stored document. */
async function storeImages(html, { config, directory, isDryRun }) {
  const sources = new Set();
  sanitiseBody(html, (source) => {
    sources.add(source);
    return source;
  });
  const documentNames = new Map();
  for (const source of sources) {
    const { bytes, extension } = await readImage(source, directory);
    documentNames.set(
      source,
      isDryRun ? getDocumentName(bytes, extension) : await storeDocument(config, bytes, extension),
    );
  }
  return documentNames;
}

async function transformNewsRow(values, transformContext) {
  const documentNames = await storeImages(values.body, transformContext);
  const body = sanitiseBody(values.body, (source) => documentNames.get(source));
  if (!hasContent(body)) throw new CellError('has no text or image after sanitising', 'body');
  if (Buffer.byteLength(body) > MAX_BODY_BYTES) {
    throw new CellError(`is larger than ${MAX_BODY_BYTES} bytes after sanitising`, 'body');
  }
  return { ...values, body };
}

export const NEWS_IMPORTERS = [
  defineImporter({
    type: 'news',
    tableName: 'news_items',
    keyColumns: ['id', 'lang'],
    columns: {
      id: defineIdentifier(),
      lang: defineLanguage(),
      category: defineEnum(NEWS_CATEGORIES),
      title: defineText(),
      body: defineText({ maxLength: IMPORT_LIMITS.rowBytes }),
      published_at: defineDateTime({ isTimeRequired: false }),
    },
    transformRow: transformNewsRow,
  }),
];
