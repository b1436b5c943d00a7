import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useBuildingCache} from '@/entities/building/model/buildingCache';
import {useMember, useSession} from '@/entities/session/model/useSession';
import {useApi} from '@/shared/api/client';

import {connectLiveUpdates} from './connectLiveUpdates';

export function useLiveUpdates(): void {
  const api = useApi();
  const token = useSession(state => state.token);
  const organizationId = useMember().organization.id;
  const queryClient = useQueryClient();
  const buildingCache = useBuildingCache();

  useEffect(() => {
    /** Keeps the offline copy current, even when no screen shows the building. */
    async function refreshSavedBuilding(id: string): Promise<void> {
      if (!buildingCache.read(id)) {
        return;
      }
      const queryKey = ['saved-building', id];
      await queryClient.cancelQueries({queryKey});
      await queryClient.prefetchQuery({
        queryKey,
        queryFn: async ({signal}) =>
          buildingCache.save(
            await api.get('/buildings/{id}', {path: {id}, signal}),
          ),
      });
    }

    if (token) {
      return connectLiveUpdates({
        apiUrl: api.baseUrl,
        token,
        organizationId,
        queryClient,
        onBuildingChange: refreshSavedBuilding,
      });
    }
  }, [api, token, organizationId, queryClient, buildingCache]);
}
