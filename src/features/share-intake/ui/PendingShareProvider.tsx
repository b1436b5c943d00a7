import {useEffect, useState, type ReactElement, type ReactNode} from 'react';

import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {useDevice} from '@/shared/storage/device';

import {
  createPendingShareStore,
  PendingShareContext,
} from '../model/pendingShareStore';

/** Receives shares whether or not anyone is signed in. */
export function PendingShareProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {shareReceiver} = useAdapters();
  const device = useDevice();
  const [store] = useState(() => createPendingShareStore(device));

  useEffect(
    () => shareReceiver.subscribe(store.getState().receiveShare),
    [shareReceiver, store],
  );

  return <PendingShareContext value={store}>{children}</PendingShareContext>;
}
