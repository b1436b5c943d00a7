import {useState} from 'react';

import {useMembers} from '@/entities/organization/api/memberQueries';
import type {Schemas} from '@/shared/api/types';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import {useRefetchOnFocus} from '@/shared/lib/useRefetchOnFocus';

type Member = Schemas['Member'];

export const MEMBER_FILTERS = ['all', 'invited'] as const;
type MemberFilter = (typeof MEMBER_FILTERS)[number];

const SEARCH_DEBOUNCE_MS = 300;

export interface MemberList {
  searchText: string;
  setSearchText: (text: string) => void;
  /** Null during a search, which covers everyone. */
  filter: MemberFilter | null;
  setFilter: (filter: MemberFilter) => void;
  showEveryone: () => void;
  /** Undefined until the first page has loaded. */
  members: Member[] | undefined;
  /** Follows the list, so that an open sheet shows the member's current state. */
  selectedMember: Member | null;
  selectMember: (member: Member | null) => void;
  error: Error | null;
  isLoadingMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

export function useMemberList(): MemberList {
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<Member | null>(null);
  const [chosenFilter, setFilter] = useState<MemberFilter>('all');
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const filter = searchQuery ? null : chosenFilter;
  const query = useMembers(
    searchQuery,
    filter === 'invited' ? 'invited' : undefined,
  );
  useRefetchOnFocus(query.refetch);

  return {
    searchText,
    setSearchText,
    filter,
    setFilter,
    showEveryone() {
      setSearchText('');
      setFilter('all');
    },
    // An empty result of the former search says nothing about this one.
    members:
      query.isPlaceholderData && query.data.length === 0
        ? undefined
        : query.data,
    selectedMember:
      query.data?.find(({userId}) => userId === selection?.userId) ?? selection,
    selectMember: setSelection,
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
