import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Returns the time in epoch milliseconds, updated on each whole minute, when seminars change phase. */
export function useSeminarClock() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateTime = () => setNow(Date.now());
    const timeoutId = setTimeout(updateTime, MINUTE_MS - (now % MINUTE_MS));
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [now]);
  return now;
}
