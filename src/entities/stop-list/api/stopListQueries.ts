import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

import {hasErrorCode} from '@/shared/api/ApiError';
import {useApi, type ApiClient} from '@/shared/api/client';

import type {StopListReplica} from '../model/StopListReplica';
import {selectActiveLists} from '../model/stopSelectors';
import type {StopList, StopListSummary} from '../model/types';
import {useStopListReplica, useStopLists} from '../model/useStopListStore';
import {stopListKeys} from './stopListKeys';

// Screens read the replica through `useStopLists`. These queries refresh it.

const PREFETCHED_LIST_COUNT = 5;

/** Repeats a request whose response may lack a change acknowledged meanwhile. */
async function fetchIntoReplica<Data>(
  replica: StopListReplica,
  request: () => Promise<Data>,
  save: (data: Data) => void,
): Promise<Data> {
  const {revision} = replica;
  const data = await request();
  if (revision !== replica.revision) {
    return fetchIntoReplica(replica, request, save);
  }
  save(data);
  return data;
}

async function fetchList(
  api: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<StopList | null> {
  try {
    return await api.get('/lists/{id}', {path: {id}, signal});
  } catch (error) {
    if (
      hasErrorCode(error, 'stop_list_deleted') ||
      hasErrorCode(error, 'not_found')
    ) {
      return null;
    }
    throw error;
  }
}

function createListQuery(
  api: ApiClient,
  replica: StopListReplica,
  listId: string,
): UseQueryOptions<StopList | null> {
  return {
    queryKey: stopListKeys.detail(listId),
    queryFn: ({signal}) =>
      fetchIntoReplica(
        replica,
        () => fetchList(api, listId, signal),
        list => replica.saveList(listId, list),
      ),
    // A list that the server has not confirmed yet would be a 404.
    enabled: replica.getLists().has(listId),
  };
}

/** Refreshes the lists, and the stops of those likely to be needed offline. */
export function useStopListsQuery(): UseQueryResult<StopListSummary[]> {
  const api = useApi();
  const replica = useStopListReplica();
  const activeListIds = useStopLists(() =>
    selectActiveLists([...replica.getLists().values()])
      .slice(0, PREFETCHED_LIST_COUNT)
      .map(({id}) => id),
  );
  useQueries({
    queries: activeListIds.map(listId => ({
      ...createListQuery(api, replica, listId),
      staleTime: 60_000,
      notifyOnChangeProps: [],
    })),
  });

  return useQuery({
    queryKey: stopListKeys.summaries,
    queryFn: ({signal}) =>
      fetchIntoReplica(
        replica,
        async () => (await api.get('/lists', {signal})).lists,
        summaries => replica.saveSummaries(summaries),
      ),
  });
}

export function useStopListQuery(
  listId: string,
): UseQueryResult<StopList | null> {
  const replica = useStopListReplica();
  // Renders again, and so enables the query, once the list is confirmed.
  useSyncExternalStore(replica.subscribe, () => replica.getLists().has(listId));
  return useQuery(createListQuery(useApi(), replica, listId));
}
