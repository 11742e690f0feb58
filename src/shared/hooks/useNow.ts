import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { SECOND_MS } from '../../../contracts/time';

/** Returns the current time, and re-renders the calling component every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now();
}

/** Returns whether `deadlineMs` has passed, and re-renders only when that changes. */
export function useHasPassed(deadlineMs: number | null): boolean {
  return useSyncExternalStore(
    subscribeToSeconds,
    () => deadlineMs !== null && Date.now() >= deadlineMs,
  );
}

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}
