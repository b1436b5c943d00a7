import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useMember, useSession} from '@/entities/session/model/useSession';
import {useApi} from '@/shared/api/client';

import {connectLiveUpdates} from './connectLiveUpdates';

export function useLiveUpdates(): void {
  const apiUrl = useApi().baseUrl;
  const token = useSession(state => state.token);
  const organizationId = useMember().organization.id;
  const queryClient = useQueryClient();

  useEffect(() => {
    if (token) {
      return connectLiveUpdates({apiUrl, token, organizationId, queryClient});
    }
  }, [apiUrl, token, organizationId, queryClient]);
}
