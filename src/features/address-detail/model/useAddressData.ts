import {useMemo} from 'react';

import {
  useBuilding,
  useResolvedAddresses,
} from '@/entities/building/api/buildingQueries';
import type {Building} from '@/entities/building/model/types';
import {useRefetchOnFocus} from '@/shared/lib/useRefetchOnFocus';
import type {AddressReference} from '@/shared/navigation/routes';

export interface AddressData {
  /** The opened address, brought up to date by whatever has loaded. */
  address: AddressReference;
  /** The building whose directions apply: the address's own, or its neighbour. */
  source: Building | undefined;
  sourceError: unknown;
  /** True for an address without a record that the server could not be asked about. */
  isUnchecked: boolean;
  refetchSource: () => void;
}

export function useAddressData(opened: AddressReference): AddressData {
  // An address without a record gains one when a contribution is approved.
  const matchQuery = useResolvedAddresses(
    opened.buildingId ? [] : [opened.formattedAddress],
  );
  const match = matchQuery.data?.[0]?.result;
  const known = match?.buildingId ? match : opened;
  const ownQuery = useBuilding(known.buildingId);
  const own = ownQuery.data;
  const {directionsBuildingId, formattedAddress, lat, lng} = own ?? known;
  const sourceQuery = useBuilding(directionsBuildingId);
  const {availability} = sourceQuery.data ?? own ?? known;
  const {buildingId} = known;
  const unitNumber = opened.unitNumber ?? known.unitNumber;

  useRefetchOnFocus(() => {
    // Both are the same query unless the directions are a neighbour's.
    for (const query of [ownQuery, sourceQuery]) {
      if (query.isStale) {
        query.refetch({cancelRefetch: false});
      }
    }
  });

  const address = useMemo(
    () => ({
      buildingId,
      directionsBuildingId,
      formattedAddress,
      lat,
      lng,
      unitNumber,
      availability,
    }),
    [
      buildingId,
      directionsBuildingId,
      formattedAddress,
      lat,
      lng,
      unitNumber,
      availability,
    ],
  );

  return {
    address,
    source: sourceQuery.data,
    sourceError: sourceQuery.error,
    isUnchecked: !match && matchQuery.errorUpdateCount > 0,
    refetchSource: () => sourceQuery.refetch(),
  };
}
