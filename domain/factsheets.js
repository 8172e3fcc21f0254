/** PDF viewers accept the header anywhere in this many first bytes. */
export const PDF_HEADER_RANGE = 1024;

/** `bytes` is a Uint8Array or an array of the file's first bytes. */
export function hasPdfHeader(bytes) {
  return String.fromCharCode(...bytes.slice(0, PDF_HEADER_RANGE)).includes('%PDF-');
}

/** Returns the URL that opens a factsheet at its fund's page. */
export function getFactsheetUrl({ documentUrl, pageNumber }) {
  return pageNumber ? `${documentUrl}#page=${pageNumber}` : documentUrl;
}
