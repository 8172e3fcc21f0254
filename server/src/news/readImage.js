import { readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import querystring from 'node:querystring';

import { CellError } from '../backoffice/importErrors.js';
import { MEGABYTE } from '../backoffice/limits.js';

const MAX_IMAGE_MEGABYTES = 5;
const DATA_URL_PATTERN = /^data:[^,]*;base64,/i;
const REMOTE_URL_PATTERN = /^([a-z]+:)?\/\//i;
const SIGNATURE_LENGTH = 12;

// SVG is absent because it can hold scripts, which would run on the origin of the sign-in page.
const SIGNATURES_BY_EXTENSION = {
  png: /^\x89PNG/,
  jpg: /^\xff\xd8\xff/,
  gif: /^GIF8/,
  webp: /^RIFF.{4}WEBP/s,
};

function createImageError(source, problem) {
  const imageName = DATA_URL_PATTERN.test(source)
    ? 'an embedded image'
    : `the image ${JSON.stringify(source)}`;
  return new CellError(`has ${imageName}, which ${problem}`, 'body');
}

/** Reads `source` as a browser does: escapes are decoded, a lone `%` stays, and a backslash is a separator. */
function decodePath(source) {
  return source.replace(/(%[\da-f]{2})+/gi, (escapes) => querystring.unescape(escapes)).replaceAll('\\', '/');
}

async function readImageFile(source, directory) {
  if (REMOTE_URL_PATTERN.test(source)) {
    throw createImageError(
      source,
      'is a URL; save the image beside the imported file and use its relative path',
    );
  }
  // A body can come from an outside author, so it must not be able to publish the machine's other files.
  const filePath = await realpath(path.resolve(directory, decodePath(source)));
  if (!path.join(filePath, path.sep).startsWith(path.join(await realpath(directory), path.sep))) {
    throw createImageError(source, 'is outside the directory of the imported file');
  }
  const fileStats = await stat(filePath);
  if (!fileStats.isFile()) throw createImageError(source, 'is not a file');
  if (fileStats.size > MAX_IMAGE_MEGABYTES * MEGABYTE) {
    throw createImageError(source, `is larger than ${MAX_IMAGE_MEGABYTES} MB`);
  }
  return readFile(filePath);
}

/** Resolves to `{ bytes, extension }` for `source`, a base64 data URL or a path relative to `directory`. */
export async function readImage(source, directory) {
  const bytes = DATA_URL_PATTERN.test(source)
    ? Buffer.from(source.replace(DATA_URL_PATTERN, ''), 'base64')
    : await readImageFile(source, directory).catch((error) => {
        throw error.code
          ? createImageError(source, `cannot be read from ${directory} (${error.code})`)
          : error;
      });
  const signature = bytes.toString('latin1', 0, SIGNATURE_LENGTH);
  const extension = Object.keys(SIGNATURES_BY_EXTENSION).find((key) =>
    SIGNATURES_BY_EXTENSION[key].test(signature),
  );
  if (!extension) throw createImageError(source, 'is not a PNG, JPEG, GIF or WebP image');
  return { bytes, extension };
}
