import { SESSION_IDLE_TIMEOUT_MS } from '@banyan/domain/sessionLimits';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { expireIdleSession } from '../store/sessionExpiry';
import { selectLastActivityAt } from '../store/sessionSlice';

// A timer can fire slightly before the wall clock reaches its deadline.
const TIMER_MARGIN_MS = 100;

/** Ends the member's session when the idle timeout elapses with the app open. */
export function useIdleTimeout() {
  const dispatch = useDispatch();
  const lastActivityAt = useSelector(selectLastActivityAt);

  useEffect(() => {
    if (lastActivityAt === null) return undefined;
    const remainingMs = lastActivityAt + SESSION_IDLE_TIMEOUT_MS - Date.now();
    const timer = setTimeout(() => dispatch(expireIdleSession()), remainingMs + TIMER_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, lastActivityAt]);
}
