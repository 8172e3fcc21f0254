import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documentExport } from './documentExport';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('a PDF is shared under its file name, and leaves no temporary copy', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  await documentExport.sharePdf({ html: '<p>Statement</p>', fileName: 'statement.pdf' });
  expect(getSharedFile().name).toBe('statement.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
  expect(printedFile.exists).toBe(false);
});

test('a CSV stays readable after sharing, until deleteFiles', async () => {
  await documentExport.shareCsv({ text: 'date,amount', fileName: 'statement.csv' });
  expect(await getSharedFile().text()).toBe('date,amount');
  await documentExport.deleteFiles();
  expect(getSharedFile().exists).toBe(false);
});
