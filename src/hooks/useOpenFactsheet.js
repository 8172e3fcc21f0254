import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { openFactsheet } from '../store/factsheetThunks';

// A fast connection completes the first tap of a double tap before the second one arrives.
const DOUBLE_TAP_INTERVAL_MS = 500;

function isRepeatedTap(attempt, { factsheet }) {
  if (!attempt) return false;
  const isRecent = performance.now() - attempt.startTime < DOUBLE_TAP_INTERVAL_MS;
  return attempt.isPending || (attempt.factsheet === factsheet && isRecent);
}

/**
 * Returns `{ open, pendingFactsheet, failure }`. `open` takes `{ fundId, factsheet, prefersSavedCopy? }`, and
 * leaving the screen cancels it. `failure` is for FactsheetErrorDialog.
 */
export function useOpenFactsheet() {
  const dispatch = useDispatch();
  const attemptRef = useRef(null);
  const [{ target, errorCode }, setStatus] = useState({});

  useFocusEffect(useCallback(() => () => attemptRef.current?.controller.abort(), []));

  const open = useCallback(
    async (newTarget) => {
      if (isRepeatedTap(attemptRef.current, newTarget)) return;
      const controller = new AbortController();
      const attempt = { factsheet: newTarget.factsheet, controller, startTime: performance.now() };
      attemptRef.current = { ...attempt, isPending: true };
      setStatus({ target: newTarget });
      const newErrorCode = await dispatch(openFactsheet(newTarget, controller.signal));
      attemptRef.current = newErrorCode ? null : attempt;
      setStatus(newErrorCode ? { target: newTarget, errorCode: newErrorCode } : {});
    },
    [dispatch],
  );

  return {
    open,
    pendingFactsheet: errorCode ? undefined : target?.factsheet,
    failure: errorCode && { errorCode, retry: () => open(target), dismiss: () => setStatus({}) },
  };
}
