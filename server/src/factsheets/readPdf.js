import { readFile, stat } from 'node:fs/promises';

import { hasPdfHeader } from '@banyan/domain/factsheets';
import { getDocumentProxy } from 'unpdf';

import { CellError } from '../backoffice/importErrors.js';
import { MEGABYTE } from '../backoffice/limits.js';

export const MAX_PDF_BYTES = 50 * MEGABYTE;

// PDF viewers look for the end-of-file marker in this many last bytes.
const TRAILER_RANGE = 1024;

const createFileError = (message) => new CellError(message, 'file_path');

async function readBytes(filePath) {
  function throwReadError({ code }) {
    throw createFileError(code === 'ENOENT' ? `was not found at ${filePath}` : `cannot be read (${code})`);
  }
  const stats = await stat(filePath).catch(throwReadError);
  if (!stats.isFile()) throw createFileError('is not a file');
  if (stats.size > MAX_PDF_BYTES)
    throw createFileError(`is above the limit of ${MAX_PDF_BYTES / MEGABYTE} MB`);
  return readFile(filePath).catch(throwReadError);
}

async function countPages(bytes) {
  let pdf;
  try {
    // PDF.js detaches the array that it receives, so it gets a copy.
    pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
    await pdf.getPage(pdf.numPages);
    return pdf.numPages;
  } catch (error) {
    const cause = error.name === 'PasswordException' ? 'it needs a password' : error.message;
    throw createFileError(`is not a readable PDF: ${cause}`);
  } finally {
    await pdf?.loadingTask.destroy();
  }
}

/** Resolves to `{ bytes, pageCount }`, or rejects with a CellError on `file_path`. */
export async function readPdf(filePath) {
  const bytes = await readBytes(filePath);
  if (!hasPdfHeader(bytes)) throw createFileError('is not a PDF');
  // PDF.js recovers some truncated files, which a phone's viewer refuses.
  if (!bytes.subarray(-TRAILER_RANGE).includes('%%EOF')) {
    throw createFileError('is not a readable PDF: the end of the file is missing');
  }
  return { bytes, pageCount: await countPages(bytes) };
}
