import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { savedFiles } from './savedFiles';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

const createCopy = (id) => ({
  id,
  fileName: '核心累積基金 (A) 2026-11-30.pdf',
  documentUrl: `https://api.banyan.example/documents/${id}.pdf`,
});
const copy = createCopy('a1');
const file = new File(Paths.document, 'factsheets', copy.id, copy.fileName);

const downloadFile = (downloadedCopy, onProgress = () => {}) =>
  savedFiles.download(downloadedCopy, { signal: new AbortController().signal, onProgress });

beforeEach(async () => {
  jest.clearAllMocks();
  await savedFiles.removeAllExcept([]);
});

test('a download reports its progress and replaces an earlier file of the same ID', async () => {
  const onProgress = jest.fn();
  await downloadFile({ ...copy, fileName: 'earlier.pdf' });
  const byteCount = await downloadFile(copy, onProgress);
  expect(byteCount).toBe(file.size);
  expect(onProgress).toHaveBeenLastCalledWith(byteCount);
  expect(new Directory(Paths.document, 'factsheets', copy.id).list().map(({ name }) => name)).toEqual([
    copy.fileName,
  ]);
});

test('a saved copy opens as a readable content:// URI on Android, and in the share sheet on iOS', async () => {
  const contentUri = 'content://hk.banyan.mpf.FileSystemFileProvider/expo_files/factsheet.pdf';
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue(contentUri);
  await savedFiles.open(copy);
  const intent = ['android.intent.action.VIEW', { data: contentUri, type: 'application/pdf', flags: 1 }];
  expect(startActivityAsync.mock.calls).toEqual(Platform.select({ android: [intent], ios: [] }));
  expect(shareAsync.mock.calls).toEqual(Platform.select({ android: [], ios: [[file.uri, PDF_TYPE]] }));
});

test('sharing passes the file under its readable name', async () => {
  await savedFiles.share(copy);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, PDF_TYPE);
  expect(decodeURI(file.uri).endsWith(`/${copy.fileName}`)).toBe(true);
});

test('remove and removeAllExcept delete only the given and the unlisted files', async () => {
  const copies = ['a1', 'b2', 'c3'].map(createCopy);
  const checkFiles = () => Promise.all(copies.map(savedFiles.checkExists));
  for (const savedCopy of copies) await downloadFile(savedCopy);
  await savedFiles.remove('a1');
  await savedFiles.remove('a1');
  expect(await checkFiles()).toEqual([false, true, true]);
  await savedFiles.removeAllExcept(['c3']);
  expect(await checkFiles()).toEqual([false, false, true]);
});
