import {useQuery, useQueryClient} from '@tanstack/react-query';

import {useAdapters} from '../adapters/AdaptersContext';
import type {Permission, PermissionStatus} from '../adapters/types';

interface PermissionControl {
  /** Undefined until the first check finishes. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** The status is checked again whenever the app returns to the foreground. */
export function usePermission(permission: Permission): PermissionControl {
  const {permissions} = useAdapters();
  const queryClient = useQueryClient();
  const queryKey = ['permission', permission];
  const {data: status} = useQuery({
    queryKey,
    queryFn: () => permissions.check(permission),
    staleTime: 0,
  });

  async function request(): Promise<PermissionStatus> {
    const nextStatus = await permissions.request(permission);
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, nextStatus);
    return nextStatus;
  }

  return {status, request, openSettings: () => permissions.openSettings()};
}
