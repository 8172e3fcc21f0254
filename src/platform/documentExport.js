import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. iOS takes the margins from here, and Android from the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

function createExportFile(fileName) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Passes generated documents to the system's share sheet. */
export const documentExport = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = createExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv({ text, fileName }) {
    const file = createExportFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  /** The receiving app can read a file after the share sheet closes, so files stay until this call. */
  async deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
