import {hashKey, type QueryClient, type QueryKey} from '@tanstack/react-query';

const INTERVAL_MS = 1000;

interface ThrottledInvalidator {
  invalidate: (queryKey: QueryKey) => void;
  stop: () => void;
}

/**
 * Invalidates each key at once, and then at most once a second.
 * Sending a day's offline changes echoes one event for each of them.
 */
export function createThrottledInvalidator(
  queryClient: QueryClient,
): ThrottledInvalidator {
  /** Keys invalidated in the current interval, and whether each was asked for again. */
  const intervals = new Map<
    string,
    {timer: ReturnType<typeof setTimeout>; isRepeated: boolean}
  >();

  function invalidate(queryKey: QueryKey): void {
    const hash = hashKey(queryKey);
    const interval = intervals.get(hash);
    if (interval) {
      interval.isRepeated = true;
      return;
    }
    queryClient.invalidateQueries({queryKey});
    const timer = setTimeout(() => {
      const isRepeated = intervals.get(hash)?.isRepeated;
      intervals.delete(hash);
      if (isRepeated) {
        invalidate(queryKey);
      }
    }, INTERVAL_MS);
    intervals.set(hash, {timer, isRepeated: false});
  }

  return {
    invalidate,
    stop: () => intervals.forEach(({timer}) => clearTimeout(timer)),
  };
}
