import {useEffect} from 'react';

/** One entry for each mounted component that holds typed text. */
const entries = new Set<{routeKey: string}>();

/** Marks the screen of `routeKey` while `hasInput` is true. */
export function useTrackUnsavedInput(
  routeKey: string | undefined,
  hasInput: boolean,
): void {
  useEffect(() => {
    if (routeKey && hasInput) {
      const entry = {routeKey};
      entries.add(entry);
      return () => {
        entries.delete(entry);
      };
    }
  }, [routeKey, hasInput]);
}

/** Whether removing the screen of `routeKey` would lose text typed in one of its sheets. */
export function hasUnsavedInput(routeKey: string): boolean {
  return [...entries].some(entry => entry.routeKey === routeKey);
}
