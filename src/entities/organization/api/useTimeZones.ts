import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useApi} from '@/shared/api/client';
import type {Schemas} from '@/shared/api/types';

export function useTimeZones(): UseQueryResult<Schemas['TimeZone'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['time-zones'],
    queryFn: ({signal}) => api.get('/time-zones', {signal}),
    select: data => data.timeZones,
    staleTime: Infinity,
  });
}
