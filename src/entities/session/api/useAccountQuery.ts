import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useApi} from '@/shared/api/client';
import type {Operation, RequestBody, Schemas} from '@/shared/api/types';
import {useIsOnline} from '@/shared/lib/useIsOnline';

import {useSessionStore} from '../model/useSession';
import {accountQueryKey, fetchAccount, type Account} from './accountApi';

const OFFLINE_POLL_INTERVAL_MS = 10_000;
const STALE_TIME_MS = 2000;

/** While the API is unreachable, its polling is what notices the API's return. */
export function useAccountQuery(): UseQueryResult<Account> {
  const api = useApi();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: accountQueryKey,
    queryFn: ({signal}) => fetchAccount(api, signal),
    staleTime: STALE_TIME_MS,
    refetchInterval: isOnline ? false : OFFLINE_POLL_INTERVAL_MS,
  });
}

/** Returns a function that applies a change that the server has confirmed. */
function useAccountUpdater(): (
  update: (account: Account) => Account,
) => Promise<void> {
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  return async update => {
    await queryClient.cancelQueries({queryKey: accountQueryKey});
    const {account} = sessionStore.getState();
    if (account) {
      queryClient.setQueryData(accountQueryKey, update(account));
    }
  };
}

export function useUpdateUser(): UseMutationResult<
  Schemas['User'],
  Error,
  RequestBody<Operation<'patch', '/me'>>
> {
  const api = useApi();
  const updateAccount = useAccountUpdater();
  return useMutation({
    mutationFn: body => api.patch('/me', {body}),
    onSuccess: user => updateAccount(account => ({...account, user})),
  });
}

export function useUpdateOrganization(): UseMutationResult<
  Schemas['Organization'],
  Error,
  RequestBody<Operation<'patch', '/organization'>>
> {
  const api = useApi();
  const updateAccount = useAccountUpdater();
  return useMutation({
    mutationFn: body => api.patch('/organization', {body}),
    onSuccess: organization =>
      updateAccount(account => ({
        ...account,
        memberships: account.memberships.map(membership =>
          membership.organization.id === organization.id
            ? {...membership, organization}
            : membership,
        ),
      })),
  });
}
