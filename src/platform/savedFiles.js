import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const FLAG_GRANT_READ_URI_PERMISSION = 1;

// Paths are never stored, because iOS moves the app's container on each update.
const getRootDirectory = () => new Directory(Paths.document, 'factsheets');
const getDirectory = (id) => new Directory(getRootDirectory(), id);
const getFile = ({ id, fileName }) => new File(getDirectory(id), fileName);

async function removeDirectory(id) {
  const directory = getDirectory(id);
  if (directory.exists) directory.delete();
}

const shareFile = async (copy) => shareAsync(getFile(copy).uri, PDF_TYPE);

const startViewerActivity = async (copy) =>
  startActivityAsync('android.intent.action.VIEW', {
    data: getFile(copy).contentUri,
    type: PDF_TYPE.mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });

/** PDFs on the phone. A `copy` is `{ id, fileName, documentUrl }`; `id` is unique, and other apps see `fileName`. */
export const savedFiles = {
  /** Resolves to the size of the file. After a rejection, a partial file can remain until `remove`. */
  async download(copy, { signal, onProgress }) {
    await removeDirectory(copy.id);
    getDirectory(copy.id).create({ intermediates: true });
    const file = await File.downloadFileAsync(copy.documentUrl, getFile(copy), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.size;
  },

  checkExists: async (copy) => getFile(copy).exists,

  /** Rejects if no app can open a PDF. iOS passes a local file to a viewer only through the share sheet. */
  open: Platform.select({ android: startViewerActivity, ios: shareFile }),

  share: shareFile,

  remove: removeDirectory,

  async removeAllExcept(ids) {
    const rootDirectory = getRootDirectory();
    if (!rootDirectory.exists) return;
    for (const entry of rootDirectory.list()) if (!ids.includes(entry.name)) entry.delete();
  },
};
