import { useRef, useState } from 'react';

/**
 * Tracks an async `action` that resolves to `{ error }` or to nothing. Returns `{ run, isPending, error }`.
 * `run` ignores calls while one is in progress, so a double tap acts once.
 */
export function useAsyncAction(action) {
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState({ isPending: false });

  async function run(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus({ isPending: true });
    const result = await action(...actionArguments).catch((error) => ({ error }));
    isRunningRef.current = false;
    setStatus({ isPending: false, error: result?.error });
  }

  return { ...status, run };
}
