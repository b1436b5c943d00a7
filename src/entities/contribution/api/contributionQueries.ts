import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useHasRole} from '@/entities/session/model/useSession';
import {useApi} from '@/shared/api/client';
import type {Schemas} from '@/shared/api/types';

import type {ContributionScope, RequestSubject} from '../model/types';
import {contributionKeys} from './contributionKeys';

/** Submitting and live updates invalidate the status sooner. */
const REQUEST_STATUS_STALE_TIME_MS = 5 * 60_000;

export type ContributionPages = InfiniteData<Schemas['ContributionPage']>;

interface ContributionList {
  contributions: Schemas['ContributionListItem'][];
  pendingCount: number;
}

function mergePages({pages}: ContributionPages): ContributionList {
  return {
    contributions: pages.flatMap(page => page.contributions),
    pendingCount: pages[0]?.pendingCount ?? 0,
  };
}

export function useContributionList(
  scope: ContributionScope,
): UseInfiniteQueryResult<ContributionList> {
  const api = useApi();
  const isAdmin = useHasRole('admin');
  return useInfiniteQuery({
    queryKey: contributionKeys.list(scope),
    queryFn: ({pageParam: cursor, signal}) =>
      api.get('/contributions', {query: {scope, cursor}, signal}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    enabled: scope === 'mine' || isAdmin,
  });
}

/** Shares its query with the Review Queue, which therefore opens at once. */
export function usePendingReviewCount(): number {
  return useContributionList('pending').data?.pendingCount ?? 0;
}

/** While it loads, a list's copy is the placeholder. That copy has no `base`. */
export function useContribution(
  id: string | null,
  isEnabled = true,
): UseQueryResult<Schemas['ContributionDetail']> {
  const api = useApi();
  const queryClient = useQueryClient();

  function findListItem(
    scope: ContributionScope,
  ): Schemas['ContributionListItem'] | undefined {
    return queryClient
      .getQueryData<ContributionPages>(contributionKeys.list(scope))
      ?.pages.flatMap(page => page.contributions)
      .find(contribution => contribution.id === id);
  }

  return useQuery<Schemas['ContributionDetail']>({
    queryKey: contributionKeys.detail(id),
    queryFn: id
      ? ({signal}) => api.get('/contributions/{id}', {path: {id}, signal})
      : skipToken,
    enabled: isEnabled,
    placeholderData() {
      const listItem = findListItem('pending') ?? findListItem('mine');
      return listItem && {...listItem, base: null};
    },
  });
}

export function useRequestedAddresses(): UseQueryResult<
  Schemas['RequestedAddress'][]
> {
  const api = useApi();
  return useQuery({
    queryKey: contributionKeys.requestedAddresses,
    queryFn: async ({signal}) =>
      (await api.get('/contributions/requested-addresses', {signal})).addresses,
  });
}

export function useRequestStatus({
  buildingId,
  formattedAddress,
}: RequestSubject): UseQueryResult<Schemas['RequestStatus']> {
  const api = useApi();
  const query = buildingId ? {buildingId} : {addressText: formattedAddress};
  return useQuery({
    queryKey: contributionKeys.requestStatus(query),
    queryFn: ({signal}) =>
      api.get('/contributions/request-status', {query, signal}),
    staleTime: REQUEST_STATUS_STALE_TIME_MS,
  });
}
