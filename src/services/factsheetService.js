import { hasPdfHeader, PDF_HEADER_RANGE } from '@banyan/domain/factsheets';
import { fetch } from 'expo/fetch';

import { REQUEST_TIMEOUT_MS } from '../config/api';

const MISSING_FILE_STATUSES = [404, 410];

async function readFirstBytes(response) {
  const reader = response.body.getReader();
  const bytes = [];
  while (bytes.length < PDF_HEADER_RANGE && !hasPdfHeader(bytes)) {
    const { done, value: chunk } = await reader.read();
    if (done) break;
    bytes.push(...chunk.subarray(0, PDF_HEADER_RANGE));
  }
  return bytes;
}

/**
 * Resolves to an error code, or to null if `documentUrl` serves a PDF. It bypasses the API client, which adds
 * the tokens and cannot stream: where a proxy ignores Range, the rest of the file is not downloaded.
 */
export async function checkPdf(documentUrl, signal) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(documentUrl, {
      headers: { Range: `bytes=0-${PDF_HEADER_RANGE - 1}` },
      credentials: 'omit',
      cache: 'no-store',
      signal: controller.signal,
    });
    if (!response.ok) return MISSING_FILE_STATUSES.includes(response.status) ? 'fileMissing' : 'unreachable';
    return hasPdfHeader(await readFirstBytes(response)) ? null : 'notPdf';
  } catch {
    return controller.signal.aborted ? 'timeout' : 'unreachable';
  } finally {
    // On iOS, cancelling the reader would only discard the rest of the download.
    abortRequest();
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}
