import { createSlice } from '@reduxjs/toolkit';

/**
 * By document ID: `{ downloadedBytes }` during a download, and `{ errorCode, purpose }` after a failure.
 * `purpose` is `save` or `share`.
 */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {},
  reducers: {
    downloadProgressed(state, { payload: { documentId, downloadedBytes } }) {
      state[documentId] = { downloadedBytes };
    },
    downloadFailed(state, { payload: { documentId, errorCode, purpose } }) {
      state[documentId] = { errorCode, purpose };
    },
    downloadEnded(state, { payload: documentId }) {
      delete state[documentId];
    },
  },
  selectors: { selectDownload: (state, documentId) => state[documentId] },
});

export const { downloadProgressed, downloadFailed, downloadEnded } = downloadsSlice.actions;
export const { selectDownload } = downloadsSlice.selectors;
