import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useStopListQuery} from '@/entities/stop-list/api/stopListQueries';
import {findNextStop} from '@/entities/stop-list/model/stopSelectors';
import type {StopList} from '@/entities/stop-list/model/types';
import {useStopLists} from '@/entities/stop-list/model/useStopListStore';
import {getStopRouteParams} from '@/entities/stop-list/model/useStopNavigation';
import {useRefetchOnFocus} from '@/shared/lib/useRefetchOnFocus';

export type ListSheet =
  | {name: 'options' | 'rename' | 'delete' | 'download'}
  | {name: 'stop' | 'skip' | 'note'; stopId: string};

export interface ListSheetsProps {
  list: StopList;
  sheet: ListSheet | null;
  openSheet: (sheet: ListSheet) => void;
  closeSheet: () => void;
}

interface StopListScreenModel extends Omit<ListSheetsProps, 'list'> {
  list: StopList | undefined;
  error: unknown;
  refetch: () => void;
  /** Null when no stop is pending. */
  startNextStop: (() => void) | null;
  addStops: (mode: 'search' | 'paste') => void;
  goBack: () => void;
}

export function useStopListScreen(listId: string): StopListScreenModel {
  const navigation = useNavigation();
  const {error, refetch, isEnabled} = useStopListQuery(listId);
  const list = useStopLists(lists => lists.get(listId));
  const [sheet, setSheet] = useState<ListSheet | null>(null);
  const nextStop = findNextStop(list?.stops ?? []);
  useRefetchOnFocus(
    useCallback(() => isEnabled && refetch(), [isEnabled, refetch]),
  );

  return {
    list,
    error,
    refetch,
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
    startNextStop:
      nextStop &&
      (() =>
        navigation.navigate(
          'AddressDetail',
          getStopRouteParams(listId, nextStop),
        )),
    addStops: mode => navigation.navigate('AddStops', {listId, mode}),
    goBack: navigation.goBack,
  };
}
