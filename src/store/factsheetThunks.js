import { getFactsheetUrl } from '@banyan/domain/factsheets';

import { findSavedCopy } from './factsheetCopyThunks';
import { factsheetOpened } from './factsheetsSlice';
import { selectIsOnline } from './networkSlice';
import { checkPdf } from '../services/factsheetService';
import { getDocumentId } from '../utils/factsheets';

/**
 * Opens `factsheet` in the system viewer, and resolves to an error code or to null. Only the URL can open at the
 * fund's page, so a saved copy is the fallback unless `prefersSavedCopy`. Nothing opens once `signal` is aborted.
 */
export const openFactsheet =
  ({ fundId, factsheet, prefersSavedCopy }, signal) =>
  async (dispatch, getState, { platform }) => {
    const savedCopy = await dispatch(findSavedCopy(getDocumentId(factsheet)));
    let opensSavedCopy = Boolean(savedCopy && prefersSavedCopy);
    if (!opensSavedCopy) {
      const errorCode = selectIsOnline(getState())
        ? await checkPdf(factsheet.documentUrl, signal)
        : 'offline';
      if (signal.aborted) return null;
      if (errorCode && !savedCopy) return errorCode;
      opensSavedCopy = Boolean(errorCode);
    }

    try {
      // `canOpenURL` is not consulted: it is false for an installed viewer that Android hides from the app.
      await (opensSavedCopy
        ? platform.savedFiles.open(savedCopy)
        : platform.linking.openUrl(getFactsheetUrl(factsheet)));
    } catch {
      return 'noViewer';
    }
    dispatch(factsheetOpened({ fundId, date: factsheet.date }));
    return null;
  };
