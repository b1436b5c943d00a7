const INITIAL_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Returns 50% to 100% of an exponential delay. The jitter keeps the phones of
 * a depot from retrying at the same moment after an outage.
 */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (delayMs * (1 + Math.random())) / 2;
}
