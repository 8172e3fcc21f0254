import { REHYDRATE } from 'redux-persist';

import { reconcileCopies } from './factsheetCopyThunks';
import { factsheetsSlice } from './factsheetsSlice';

export const FACTSHEET_LISTENERS = [
  {
    predicate: ({ type, key }) => type === REHYDRATE && key === factsheetsSlice.name,
    effect: (_action, { dispatch }) => dispatch(reconcileCopies()),
  },
];
