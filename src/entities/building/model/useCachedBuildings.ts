import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';

import {photoQueryKey} from '@/entities/photo/api/usePhotoUri';
import {useMember} from '@/entities/session/model/useSession';

import {buildingKeys} from '../api/buildingKeys';
import {
  useBuildingCache,
  type BuildingCache,
  type CacheEntry,
} from './buildingCache';

function isOffline(
  cache: BuildingCache,
  entry: CacheEntry | undefined,
): boolean {
  return entry !== undefined && entry.hasAllPhotos && cache.isReadable(entry);
}

/** Re-renders only when the answer for `buildingId` changes. */
export function useIsBuildingOffline(buildingId: string | null): boolean {
  const cache = useBuildingCache();
  return useStore(
    cache.entries,
    entries => buildingId !== null && isOffline(cache, entries[buildingId]),
  );
}

/** Ids of the buildings whose steps and photos all work without a connection. */
export function useOfflineBuildingIds(): Set<string> {
  const cache = useBuildingCache();
  const entries = useStore(cache.entries);
  return useMemo(
    () =>
      new Set(
        Object.values(entries)
          .filter(entry => isOffline(cache, entry))
          .map(entry => entry.id),
      ),
    [cache, entries],
  );
}

interface CacheUsage {
  buildingCount: number;
  /** Undefined while it is being measured. */
  byteCount: number | undefined;
  /** Removes saved directions and photos. Lists and unsent work stay. */
  clear: () => Promise<void>;
}

export function useCacheUsage(): CacheUsage {
  const cache = useBuildingCache();
  const queryClient = useQueryClient();
  const {logoPhotoId} = useMember().organization;
  const entries = useStore(cache.entries);
  const buildingCount = Object.keys(entries).length;
  const byteCountQuery = useQuery({
    queryKey: ['cache-byte-count', buildingCount],
    queryFn: cache.getByteCount,
  });
  const {mutateAsync: clear} = useMutation({
    mutationFn: () => cache.clear(logoPhotoId),
    onSuccess() {
      queryClient.removeQueries({queryKey: buildingKeys.all, type: 'inactive'});
      queryClient.removeQueries({queryKey: photoQueryKey, type: 'inactive'});
      return byteCountQuery.refetch();
    },
  });

  return {buildingCount, byteCount: byteCountQuery.data, clear};
}
