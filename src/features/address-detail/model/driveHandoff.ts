import {useMemo} from 'react';

import type {RootStackParams} from '@/shared/navigation/routes';
import {usePartition} from '@/shared/storage/partitions';
import {
  createStoredValue,
  type StoredValue,
} from '@/shared/storage/storedValue';

export type AddressDetailParams = RootStackParams['AddressDetail'];

/** The drive in progress. It is stored, because the system may end the app meanwhile. */
export interface DriveHandoff {
  params: AddressDetailParams;
  startedAt: number;
}

export function useStoredHandoff(): StoredValue<DriveHandoff> {
  const {storage} = usePartition().cache;
  return useMemo(
    () => createStoredValue(storage, 'drive-handoff', 1),
    [storage],
  );
}
