import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';

import type {AddressReference} from '@/shared/navigation/routes';
import {usePartition} from '@/shared/storage/partitions';
import {
  createStoredValue,
  type StoredValue,
} from '@/shared/storage/storedValue';

const QUERY_KEY = ['recent-addresses'];
const MAX_COUNT = 8;

function useStoredAddresses(): StoredValue<AddressReference[]> {
  const {storage} = usePartition().cache;
  return useMemo(
    () => createStoredValue(storage, 'recent-addresses', 1),
    [storage],
  );
}

/** The addresses that were opened last, newest first. */
export function useRecentAddresses(): AddressReference[] {
  const storedAddresses = useStoredAddresses();
  const {data = []} = useQuery<AddressReference[]>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    initialData: storedAddresses.read,
  });
  return data;
}

export function useAddRecentAddress(): (address: AddressReference) => void {
  const storedAddresses = useStoredAddresses();
  const queryClient = useQueryClient();

  return useCallback(
    address => {
      const otherAddresses = (storedAddresses.read() ?? []).filter(
        other => other.formattedAddress !== address.formattedAddress,
      );
      const addresses = [address, ...otherAddresses].slice(0, MAX_COUNT);
      storedAddresses.tryWrite(addresses);
      queryClient.setQueryData(QUERY_KEY, addresses);
    },
    [storedAddresses, queryClient],
  );
}
