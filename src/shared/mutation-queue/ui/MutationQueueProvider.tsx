import {onlineManager} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';

import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {useDevice} from '@/shared/storage/device';
import {usePartition} from '@/shared/storage/partitions';

import {getRefusal} from '../model/getRefusal';
import {MutationQueue} from '../model/MutationQueue';
import type {MutationHandler} from '../model/types';
import {MutationQueueContext} from '../model/useMutationQueue';

interface MutationQueueProviderProps {
  /** Read once, on mount. */
  handlers: readonly MutationHandler[];
  children: ReactNode;
}

function schedule(callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

/** Runs the partition's queue while the device has a connection. */
export function MutationQueueProvider({
  handlers,
  children,
}: MutationQueueProviderProps): ReactElement {
  const {connectivity, appState} = useAdapters();
  const {clock} = useDevice();
  const {storage} = usePartition().work;
  const [queue] = useState(
    () =>
      new MutationQueue({
        storage,
        clock: {getTime: clock.now, schedule},
        handlers,
        getRefusal,
      }),
  );

  useEffect(() => {
    const startWhen = (condition: boolean): void => {
      if (condition) {
        queue.start();
      }
    };
    let isConnected = false;
    const subscriptions = [
      connectivity.subscribe(value => {
        isConnected = value;
        return isConnected ? queue.start() : queue.stop();
      }),
      appState.subscribe(isForeground =>
        startWhen(isForeground && isConnected),
      ),
      // Another request got an answer, so there is no reason to back off.
      onlineManager.subscribe(startWhen),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      queue.stop();
    };
  }, [queue, connectivity, appState]);

  return <MutationQueueContext value={queue}>{children}</MutationQueueContext>;
}
