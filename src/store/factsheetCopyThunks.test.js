import { waitFor } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';

import { selectDownload } from './downloadsSlice';
import { cancelDownload, saveCopy, shareCopy } from './factsheetCopyThunks';
import { selectSavedCopies } from './factsheetsSlice';
import { loadStore } from './loadStore';
import { COPY, createFilePlatform, createStreamedResponse } from '../testing/factsheetFixtures';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

fetch.mockImplementation(async () => createStreamedResponse());

async function launchApp(previousPlatform) {
  const platform = createFilePlatform({ previousPlatform });
  const { dispatch, getState } = await loadStore(platform);
  const { savedFiles } = platform;
  const getStatus = (documentId = COPY.id) => ({
    download: selectDownload(getState(), documentId),
    savedIds: selectSavedCopies(getState()).map(({ id }) => id),
    fileIds: [...savedFiles.fileIds],
  });
  return { platform, savedFiles, dispatch, getStatus };
}

/** Starts saving `copy`, and resolves once a part of its file is written. */
async function startPartialDownload({ savedFiles, dispatch, getStatus }, copy) {
  let failDownload;
  savedFiles.download.mockImplementationOnce(({ id }, { signal, onProgress }) => {
    savedFiles.fileIds.add(id);
    onProgress(2000);
    return new Promise((_resolve, reject) => {
      failDownload = reject;
      signal.addEventListener('abort', reject);
    });
  });
  const savePromise = dispatch(saveCopy(copy));
  await waitFor(() => expect(getStatus(copy.id).download).toEqual({ downloadedBytes: 2000 }));
  return { savePromise, failDownload };
}

test('a second request during a download is ignored, and cancelling leaves no file and no error', async () => {
  const app = await launchApp();
  const { savePromise } = await startPartialDownload(app, COPY);
  expect(await app.dispatch(saveCopy(COPY))).toBe(false);
  cancelDownload(COPY.id);
  await savePromise;
  expect(app.getStatus()).toEqual({ savedIds: [], fileIds: [] });
});

test('an interrupted download leaves no file, and the next attempt saves it', async () => {
  const app = await launchApp();
  const { savePromise, failDownload } = await startPartialDownload(app, COPY);
  failDownload(new Error('no space left on device'));
  await savePromise;
  expect(app.getStatus()).toEqual({
    download: { errorCode: 'downloadFailed', purpose: 'save' },
    savedIds: [],
    fileIds: [],
  });
  await app.dispatch(saveCopy(COPY));
  expect(app.getStatus()).toEqual({ savedIds: [COPY.id], fileIds: [COPY.id] });
});

test('sharing downloads an unsaved factsheet without saving it, and reuses a saved one', async () => {
  const { savedFiles, dispatch, getStatus } = await launchApp();
  await dispatch(shareCopy(COPY));
  expect(getStatus().savedIds).toEqual([]);
  await dispatch(saveCopy(COPY));
  savedFiles.download.mockClear();
  await dispatch(shareCopy(COPY));
  expect(savedFiles.download).not.toHaveBeenCalled();
  expect(savedFiles.share.mock.calls).toEqual([[COPY], [COPY]]);
});

test('a launch removes a download that the exit interrupted, and forgets a copy without a file', async () => {
  const app = await launchApp();
  for (const id of ['complete', 'deleted']) await app.dispatch(saveCopy({ ...COPY, id }));
  await startPartialDownload(app, { ...COPY, id: 'partial' });
  await waitFor(() => expect(app.platform.storage.items.get('persist:factsheets')).toContain('deleted'));
  app.savedFiles.fileIds.delete('deleted');

  const { getStatus } = await launchApp(app.platform);
  await waitFor(() => expect(getStatus()).toEqual({ savedIds: ['complete'], fileIds: ['complete'] }));
});
