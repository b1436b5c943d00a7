import {useState} from 'react';

import {useMembers} from '@/entities/organization/api/memberQueries';
import type {Schemas} from '@/shared/api/types';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import {useRefetchOnFocus} from '@/shared/lib/useRefetchOnFocus';

const SEARCH_DEBOUNCE_MS = 300;

export interface MemberList {
  searchText: string;
  setSearchText: (text: string) => void;
  /** Undefined until the first page has loaded. */
  members: Schemas['Member'][] | undefined;
  error: Error | null;
  isLoadingMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

export function useMemberList(): MemberList {
  const [searchText, setSearchText] = useState('');
  const query = useMembers(
    useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS),
  );
  useRefetchOnFocus(query.refetch);

  return {
    searchText,
    setSearchText,
    members: query.data,
    error: query.error,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isError) {
        query.fetchNextPage({cancelRefetch: false});
      }
    },
    retry: () =>
      query.isFetchNextPageError ? query.fetchNextPage() : query.refetch(),
  };
}
