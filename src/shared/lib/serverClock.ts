import type {KeyValueStorage} from '../adapters/types';
import {createStoredValue} from '../storage/storedValue';

/** The Date header has whole seconds and arrives late, so small errors are noise. */
const TOLERANCE_MS = 30_000;

export interface ServerClock {
  /** Epoch milliseconds, corrected when the device clock is wrong. */
  now(): number;
  synchronize(serverTimeMs: number): void;
}

export function createServerClock(storage: KeyValueStorage): ServerClock {
  const storedOffset = createStoredValue<number>(storage, 'clock-offset', 1);
  let offsetMs = storedOffset.read() ?? 0;

  return {
    now: () => Date.now() + offsetMs,
    synchronize(serverTimeMs) {
      const measuredOffsetMs = serverTimeMs - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        storedOffset.tryWrite(offsetMs);
      }
    },
  };
}
