import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream';

import { parse } from 'csv-parse';

import { IMPORT_LIMITS, MEGABYTE } from '../limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const WORKBOOK_EXTENSIONS = ['.xlsx', '.xlsm'];
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf', '.zip', '.gz'];

async function* readText({ filePath, byteCount, encoding }, onProgress) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    const fileStream = createReadStream(filePath);
    for await (const bytes of fileStream) {
      onProgress?.(fileStream.bytesRead / byteCount);
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new Error(
      `${filePath} is not valid ${encoding} text; name its encoding with --encoding, such as big5, utf-16le or windows-1252`,
    );
  }
}

function createCsvSource(file, delimiter) {
  const parseRecords = (rangeOptions, onProgress) => {
    const parser = parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: IMPORT_LIMITS.rowBytes,
      ...rangeOptions,
    });
    // An error destroys the parser, so it reaches the code that iterates over the records.
    return pipeline(readText(file, onProgress), parser, () => {});
  };
  return {
    delimiter,
    async *readLeadingRecords(recordCount) {
      for await (const { record, info } of parseRecords({ to: recordCount, info: true })) {
        // csv-parse builds an Error for each record whose length differs from the first one's, so parsing
        // from a title row would be several times slower.
        const readFollowingRecords = (onProgress) => parseRecords({ from_line: info.lines + 1 }, onProgress);
        yield { cells: record, readFollowingRecords };
      }
    },
  };
}

function createSheetSource({ sheetName, records }) {
  const readLeadingRecords = (recordCount) =>
    records
      .slice(0, recordCount)
      .map((cells, index) => ({ cells, readFollowingRecords: () => records.slice(index + 1) }));
  return { sheetName, readLeadingRecords };
}

async function checkFileSize(filePath, maxBytes, advice) {
  const fileStats = await stat(filePath).catch((error) => {
    throw error.code === 'ENOENT' ? new Error(`${filePath} does not exist`) : error;
  });
  if (!fileStats.isFile()) throw new Error(`${filePath} is not a regular file`);
  if (fileStats.size === 0) throw new Error(`${filePath} is empty`);
  if (fileStats.size > maxBytes) {
    throw new Error(`${filePath} exceeds the limit of ${maxBytes / MEGABYTE} MB; ${advice}`);
  }
  return fileStats.size;
}

/**
 * Returns each way to read `filePath` as records: one per sheet of a workbook, or one per CSV delimiter.
 * A source's `readLeadingRecords(recordCount)` iterates over the candidates for the header, as
 * `{ cells, readFollowingRecords(onProgress) }`. A record is an array of strings.
 */
export async function listRecordSources({ filePath, encoding = 'utf-8', sheetName }) {
  const extension = path.extname(filePath).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new Error(`${extension} files are not supported; save ${filePath} as CSV or XLSX`);
  }
  if (!WORKBOOK_EXTENSIONS.includes(extension)) {
    const byteCount = await checkFileSize(filePath, IMPORT_LIMITS.csvBytes, 'split it');
    return DELIMITERS.map((delimiter) => createCsvSource({ filePath, byteCount, encoding }, delimiter));
  }
  await checkFileSize(filePath, IMPORT_LIMITS.workbookBytes, 'save it as CSV');
  // Loading the XLSX libraries takes about 30 MB and 0.2 s, which no other command needs.
  const { readWorkbook } = await import('./readWorkbook.js');
  const sources = (await readWorkbook(filePath)).map(createSheetSource);
  if (sheetName === undefined) return sources;
  const namedSource = sources.find((source) => source.sheetName === sheetName);
  if (namedSource) return [namedSource];
  throw new Error(`--sheet must be one of: ${sources.map((source) => source.sheetName).join(', ')}`);
}
