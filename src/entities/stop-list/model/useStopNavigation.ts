import {CommonActions, useNavigation} from '@react-navigation/native';

import type {RootStackParams} from '@/shared/navigation/routes';

import type {Stop} from './types';

export function getStopRouteParams(
  listId: string,
  stop: Stop,
): RootStackParams['AddressDetail'] {
  return {address: stop, stop: {listId, stopId: stop.id}};
}

const STOP_ROUTE_NAMES = ['AddressDetail', 'Guidance'];

interface StopNavigation {
  openStop(listId: string, stop: Stop): void;
  openList(listId: string): void;
}

/** Leaves the finished stop's screens, so that a round does not grow the stack. */
export function useStopNavigation(): StopNavigation {
  const navigation = useNavigation();

  function leaveStop(listId: string, nextStop: Stop | null): void {
    navigation.dispatch(state => {
      const remaining = state.routes.filter(
        ({name}) => !STOP_ROUTE_NAMES.includes(name),
      );
      const isListOpen = remaining[remaining.length - 1]?.name === 'StopList';
      const routes = [
        ...remaining,
        ...(isListOpen ? [] : [{name: 'StopList', params: {listId}}]),
        ...(nextStop
          ? [
              {
                name: 'AddressDetail',
                params: getStopRouteParams(listId, nextStop),
              },
            ]
          : []),
      ];
      return CommonActions.reset({
        index: routes.length - 1,
        routes,
      } as Parameters<typeof CommonActions.reset>[0]);
    });
  }

  return {openStop: leaveStop, openList: listId => leaveStop(listId, null)};
}
