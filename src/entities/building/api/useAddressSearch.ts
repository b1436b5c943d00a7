import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {hasErrorCode} from '@/shared/api/ApiError';
import {useApi} from '@/shared/api/client';
import {limits} from '@/shared/api/generated/limits';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import {useLastPositionGetter} from '@/shared/lib/useDevicePosition';
import {useIsOnline} from '@/shared/lib/useIsOnline';

import {useBuildingCache} from '../model/buildingCache';
import {
  createTypedResult,
  searchCachedBuildings,
} from '../model/searchCachedBuildings';
import type {SearchResult} from '../model/types';
import {buildingKeys} from './buildingKeys';

export const MIN_QUERY_LENGTH = limits.searchBuildings.q.minLength;
export const MAX_QUERY_LENGTH = limits.searchBuildings.q.maxLength;

const DEBOUNCE_MS = 300;
const TIMEOUT_MS = 4000;
const NO_RESULTS: SearchResult[] = [];

export interface AddressSearch {
  /** `idle` below the minimum length. Earlier results stay while newer ones load. */
  status: 'idle' | 'loading' | 'error' | 'success';
  results: SearchResult[];
  /** True when only the buildings on the phone were searched. */
  isOffline: boolean;
  error: unknown;
  refetch: () => void;
}

/** True while the user is still typing or correcting the same address. */
function isSameSearch(text: string, previousText: string): boolean {
  return (
    text.slice(0, MIN_QUERY_LENGTH) === previousText.slice(0, MIN_QUERY_LENGTH)
  );
}

export function useAddressSearch(text: string): AddressSearch {
  const api = useApi();
  const cache = useBuildingCache();
  const getPosition = useLastPositionGetter();
  const isOnline = useIsOnline();
  const queryText = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const isSearchable = queryText.length >= MIN_QUERY_LENGTH;

  const query = useQuery({
    queryKey: buildingKeys.search(queryText),
    queryFn: async ({signal}) => {
      const {results} = await api.get('/buildings/search', {
        query: {q: queryText, ...getPosition()},
        timeout: TIMEOUT_MS,
        signal,
      });
      return results;
    },
    enabled: isSearchable,
    placeholderData: (previousResults, previousQuery) =>
      isSameSearch(queryText, String(previousQuery?.queryKey.at(-1)))
        ? previousResults
        : undefined,
  });

  // Offline, the cache answers at once. The request still goes out, because
  // the failure that turned the app offline may have been another route's.
  const hasServerResults = query.isSuccess && !query.isPlaceholderData;
  const isOffline =
    hasErrorCode(query.error, 'unreachable') ||
    (!isOnline && !hasServerResults);
  const cachedResults = useMemo(() => {
    if (!isOffline || !isSearchable) {
      return undefined;
    }
    const entries = Object.values(cache.entries.getState()).filter(
      cache.isReadable,
    );
    const matches = searchCachedBuildings(entries, queryText, getPosition());
    return matches.length > 0 ? matches : [createTypedResult(queryText)];
  }, [isOffline, isSearchable, cache, queryText, getPosition]);

  const results = cachedResults ?? query.data;
  const isIdle = text.trim().length < MIN_QUERY_LENGTH;

  function getStatus(): AddressSearch['status'] {
    if (isIdle) {
      return 'idle';
    }
    if (results) {
      return 'success';
    }
    return query.isError ? 'error' : 'loading';
  }

  return {
    status: getStatus(),
    results: (!isIdle && results) || NO_RESULTS,
    isOffline,
    error: query.error,
    refetch: () => isSearchable && query.refetch(),
  };
}
