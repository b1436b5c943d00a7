import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useStopListsQuery} from '@/entities/stop-list/api/stopListQueries';
import {sortNewestFirst} from '@/entities/stop-list/model/stopSelectors';
import type {StopList} from '@/entities/stop-list/model/types';
import {useStopListActions} from '@/entities/stop-list/model/useStopListActions';
import {useStopLists} from '@/entities/stop-list/model/useStopListStore';
import {useRefetchOnFocus} from '@/shared/lib/useRefetchOnFocus';

interface StopListsScreenModel {
  lists: StopList[];
  isLoading: boolean;
  error: unknown;
  refetch: () => void;
  isCreating: boolean;
  setIsCreating: (isCreating: boolean) => void;
  createList: (name: string) => void;
  openList: (listId: string) => void;
}

export function useStopListsScreen(): StopListsScreenModel {
  const navigation = useNavigation();
  const actions = useStopListActions();
  const {isPending, error, refetch} = useStopListsQuery();
  const lists = useStopLists(all => sortNewestFirst(all.values()));
  const [isCreating, setIsCreating] = useState(false);
  useRefetchOnFocus(refetch);

  const openList = (listId: string): void =>
    navigation.navigate('StopList', {listId});

  return {
    lists,
    isLoading: isPending,
    error,
    refetch,
    isCreating,
    setIsCreating,
    openList,
    createList(name) {
      const listId = actions.createList(name);
      if (listId) {
        setIsCreating(false);
        openList(listId);
      }
    },
  };
}
