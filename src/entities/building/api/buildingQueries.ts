import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback} from 'react';

import {ApiError} from '@/shared/api/ApiError';
import {useApi} from '@/shared/api/client';
import type {Schemas} from '@/shared/api/types';
import {i18n} from '@/shared/i18n/i18n';
import {useLastPositionGetter} from '@/shared/lib/useDevicePosition';
import {useDevice} from '@/shared/storage/device';

import {useBuildingCache} from '../model/buildingCache';
import type {Building} from '../model/types';
import {buildingKeys} from './buildingKeys';

/** Moving from Address Detail to Guidance and back needs no second request. */
const STALE_TIME_MS = 15_000;

/** A building as the server sent it, with the time that starts its retention. */
interface FetchedBuilding {
  building: Building;
  savedAt: number;
}

/** Shows a cached building at once, and refreshes it in the background. */
export function useBuilding(
  buildingId: string | null,
): UseQueryResult<Building> {
  const api = useApi();
  const cache = useBuildingCache();
  const {clock} = useDevice();

  return useQuery({
    queryKey: buildingKeys.detail(buildingId),
    queryFn: buildingId
      ? async ({signal}): Promise<FetchedBuilding> => {
          const building = await api.get('/buildings/{id}', {
            path: {id: buildingId},
            signal,
          });
          cache.save(building);
          return {building, savedAt: clock.now()};
        }
      : skipToken,
    initialData() {
      const entry = buildingId
        ? cache.entries.getState()[buildingId]
        : undefined;
      const building = entry && cache.read(entry.id);
      return building && {building, savedAt: entry.savedAt};
    },
    initialDataUpdatedAt: 0,
    staleTime: STALE_TIME_MS,
    // An unlock can expire while the building is still in memory.
    select: ({building, savedAt}): Building =>
      building.directions && !cache.isReadable({...building, savedAt})
        ? {...building, availability: 'available', directions: null}
        : building,
  });
}

/** Returns a function that shows a changed building everywhere and stores it. */
function useBuildingPublisher(): (building: Building) => Promise<boolean> {
  const queryClient = useQueryClient();
  const cache = useBuildingCache();
  const {clock} = useDevice();

  return useCallback(
    building => {
      const queryKey = buildingKeys.detail(building.id);
      queryClient.cancelQueries({queryKey}, {revert: false});
      queryClient.setQueryData<FetchedBuilding>(queryKey, {
        building,
        savedAt: clock.now(),
      });
      return cache.save(building);
    },
    [queryClient, cache, clock],
  );
}

export function useUnlockBuilding(): UseMutationResult<
  Building,
  Error,
  string
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const publishBuilding = useBuildingPublisher();

  return useMutation({
    mutationFn: id => api.post('/buildings/{id}/unlock', {path: {id}}),
    onSuccess(building) {
      publishBuilding(building);
      queryClient.invalidateQueries({
        queryKey: buildingKeys.lookups,
        refetchType: 'none',
      });
    },
    onSettled() {
      queryClient.invalidateQueries({queryKey: buildingKeys.quota});
    },
  });
}

export function useVerifyBuilding(): UseMutationResult<
  Building,
  Error,
  string
> {
  const api = useApi();
  const publishBuilding = useBuildingPublisher();

  return useMutation({
    mutationFn: id => api.post('/buildings/{id}/verify', {path: {id}}),
    onSuccess(building) {
      publishBuilding(building);
    },
  });
}

/**
 * Returns a function that unlocks a building, which is free when it is already
 * readable, and resolves once its steps and photos are on the phone.
 */
export function useDownloadBuilding(): (buildingId: string) => Promise<void> {
  const api = useApi();
  const publishBuilding = useBuildingPublisher();

  return useCallback(
    async id => {
      const building = await api.post('/buildings/{id}/unlock', {path: {id}});
      if (!(await publishBuilding(building))) {
        throw new ApiError(
          null,
          'download_incomplete',
          i18n.t('building:downloadIncomplete'),
        );
      }
    },
    [api, publishBuilding],
  );
}

export function useUnlockQuota(
  isEnabled = true,
): UseQueryResult<Schemas['UnlockQuota']> {
  const api = useApi();
  return useQuery({
    queryKey: buildingKeys.quota,
    queryFn: ({signal}) => api.get('/me/unlock-quota', {signal}),
    enabled: isEnabled,
  });
}

/** Matches lines of text to buildings, in one request. */
export function useResolvedAddresses(
  lines: string[],
): UseQueryResult<Schemas['ResolvedAddress'][]> {
  const api = useApi();
  const getPosition = useLastPositionGetter();
  return useQuery({
    queryKey: buildingKeys.resolve(lines),
    queryFn: async ({signal}) =>
      (
        await api.post('/addresses/resolve', {
          body: {lines, ...getPosition()},
          signal,
        })
      ).results,
    enabled: lines.length > 0,
  });
}
