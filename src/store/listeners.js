import { isFulfilled } from '@reduxjs/toolkit';

import { i18n } from '../locales';
import { BIOMETRIC_LISTENERS } from './biometricListeners';
import { FACTSHEET_LISTENERS } from './factsheetListeners';
import { NOTIFICATION_LISTENERS } from './notificationListeners';
import { SEMINAR_LISTENERS } from './seminarListeners';
import { sessionEnded } from './sessionSlice';
import { endSession } from './sessionThunks';
import { languageSelected } from './settingsSlice';
import { accessTokenRejected } from '../services/api';

// Keeps a list that was scrolled far within the size limit of one cache entry.
const MAX_STORED_PAGE_COUNT = 5;

const limitPages = (data) => (data.pages ? { pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT) } : data);

/** Options for the listener middleware's `startListening`. */
export const LISTENERS = [
  { actionCreator: languageSelected, effect: ({ payload: language }) => i18n.changeLanguage(language) },
  { actionCreator: accessTokenRejected, effect: (_action, { dispatch }) => dispatch(endSession()) },
  {
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => extra.platform.documentExport.deleteFiles(),
  },
  {
    predicate: (action) => isFulfilled(action) && Boolean(action.meta.baseQueryMeta?.offlineCache),
    effect: ({ payload, meta }, { extra }) =>
      extra.responseCache.write(
        meta.arg.queryCacheKey,
        { data: limitPages(payload), fetchedAt: meta.fulfilledTimeStamp },
        meta.baseQueryMeta.offlineCache,
      ),
  },
  ...BIOMETRIC_LISTENERS,
  ...FACTSHEET_LISTENERS,
  ...NOTIFICATION_LISTENERS,
  ...SEMINAR_LISTENERS,
];
