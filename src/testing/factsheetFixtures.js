import { createTestPlatform } from './testPlatform';
import { createCopy } from '../utils/factsheetCopies';

export const FACTSHEET = {
  date: '2026-11-30',
  language: 'en',
  documentUrl: 'https://api.banyan.example/documents/a1.pdf',
  pageNumber: 3,
  byteCount: 5000,
  isSchemeWide: false,
};

export const FUND = {
  id: 'F1',
  schemeId: 'S1',
  name_en: 'Growth Fund',
  name_zh: '增長基金',
  factsheetDate: FACTSHEET.date,
  latestFactsheets: [FACTSHEET],
};

export const COPY = createCopy({ factsheet: FACTSHEET, fund: FUND });

/** Returns a result of `fetch` that streams `chunkTexts`. */
export function createStreamedResponse(chunkTexts = ['%PDF-1.7']) {
  const chunks = chunkTexts.map((text) => Uint8Array.from(Buffer.from(text)));
  const reader = {
    read: jest.fn(async () => (chunks.length > 0 ? { value: chunks.shift() } : { done: true })),
  };
  return { ok: true, status: 200, body: { getReader: () => reader } };
}

/** Returns a test platform whose `savedFiles` keeps the IDs of its files in `fileIds`. */
export function createFilePlatform({ previousPlatform, ...overrides } = {}) {
  const fileIds = new Set(previousPlatform?.savedFiles.fileIds);
  const savedFiles = {
    fileIds,
    download: jest.fn(async ({ id, byteCount }) => fileIds.add(id) && byteCount),
    checkExists: async ({ id }) => fileIds.has(id),
    open: jest.fn(async () => {}),
    share: jest.fn(async () => {}),
    remove: async (id) => fileIds.delete(id),
    removeAllExcept: async (ids) => fileIds.forEach((id) => ids.includes(id) || fileIds.delete(id)),
  };
  return createTestPlatform({ previousPlatform, savedFiles, ...overrides });
}
