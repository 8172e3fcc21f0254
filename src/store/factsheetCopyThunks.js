import { downloadEnded, downloadFailed, downloadProgressed } from './downloadsSlice';
import { copyRemoved, copySaved, selectSavedCopies, selectSavedCopy } from './factsheetsSlice';
import { selectIsOnline } from './networkSlice';
import { checkPdf } from '../services/factsheetService';

// By document ID. A download outlives the screen that started it.
const abortControllers = new Map();

/** Resolves to an error code, or to null once the whole file of `copy` is on the phone. */
async function transferFile(savedFiles, copy, { signal, onProgress }) {
  const errorCode = await checkPdf(copy.documentUrl, signal);
  if (errorCode) return errorCode;
  const byteCount = await savedFiles.download(copy, { signal, onProgress }).catch(() => null);
  return byteCount === copy.byteCount ? null : 'downloadFailed';
}

/** Resolves to true if it downloaded `copy`. A cancelled or failed download leaves no file. */
const downloadCopy =
  (copy, purpose) =>
  async (dispatch, getState, { platform: { savedFiles } }) => {
    const documentId = copy.id;
    if (abortControllers.has(documentId)) return false;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (downloadedBytes) => dispatch(downloadProgressed({ documentId, downloadedBytes }));
    abortControllers.set(documentId, controller);
    onProgress(0);

    const errorCode = selectIsOnline(getState())
      ? await transferFile(savedFiles, copy, { signal, onProgress })
      : 'offline';
    const isComplete = !errorCode && !signal.aborted;
    if (!isComplete) await Promise.allSettled([savedFiles.remove(documentId)]);
    abortControllers.delete(documentId);
    dispatch(
      errorCode && !signal.aborted
        ? downloadFailed({ documentId, errorCode, purpose })
        : downloadEnded(documentId),
    );
    return isComplete;
  };

export function cancelDownload(documentId) {
  abortControllers.get(documentId)?.abort();
}

/** Resolves to the saved copy of `documentId`, or to null. It forgets a copy whose file is gone. */
export const findSavedCopy =
  (documentId) =>
  async (dispatch, getState, { platform }) => {
    const copy = selectSavedCopy(getState(), documentId);
    if (!copy) return null;
    if (await platform.savedFiles.checkExists(copy).catch(() => false)) return copy;
    dispatch(copyRemoved(documentId));
    return null;
  };

/** Resolves to true if it saved `copy`. */
export const saveCopy = (copy) => async (dispatch) => {
  const isComplete = await dispatch(downloadCopy(copy, 'save'));
  if (isComplete) dispatch(copySaved(copy));
  return isComplete;
};

/** The file of an unsaved `copy` stays until the next launch, because the receiving app can read it late. */
export const shareCopy =
  (copy) =>
  async (dispatch, _getState, { platform }) => {
    const savedCopy = await dispatch(findSavedCopy(copy.id));
    if (!savedCopy && !(await dispatch(downloadCopy(copy, 'share')))) return;
    dispatch(downloadEnded(copy.id));
    try {
      await platform.savedFiles.share(savedCopy ?? copy);
    } catch {
      dispatch(downloadFailed({ documentId: copy.id, errorCode: 'shareFailed', purpose: 'share' }));
    }
  };

/** If the file's removal fails, the next launch repeats it. */
export const removeCopy =
  (documentId) =>
  async (dispatch, _getState, { platform }) => {
    dispatch(copyRemoved(documentId));
    await Promise.allSettled([platform.savedFiles.remove(documentId)]);
  };

/**
 * At launch, removes the files that are not saved copies, such as a download that the app's exit interrupted,
 * and forgets the copies that have no file, as after a restore from a backup.
 */
export const reconcileCopies =
  () =>
  async (dispatch, getState, { platform }) => {
    const documentIds = selectSavedCopies(getState()).map(({ id }) => id);
    await Promise.allSettled([
      platform.savedFiles.removeAllExcept(documentIds),
      ...documentIds.map((documentId) => dispatch(findSavedCopy(documentId))),
    ]);
  };
