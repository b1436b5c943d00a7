import {useIsFocused} from '@react-navigation/native';
import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';

import {useAdapters} from '../adapters/AdaptersContext';
import type {Coordinates} from './coordinates';
import {usePermission} from './usePermission';

const POSITION_QUERY_KEY = ['device-position'];

/**
 * Follows the device while the calling screen is focused. Returns null without
 * the location permission, which it never requests, and before the first fix.
 */
export function useDevicePosition(): Coordinates | null {
  const {location} = useAdapters();
  const queryClient = useQueryClient();
  const isGranted = usePermission('location').status === 'granted';
  const isFocused = useIsFocused();
  const {data: position} = useQuery<Coordinates>({
    queryKey: POSITION_QUERY_KEY,
    queryFn: skipToken,
    subscribed: isFocused,
  });

  useEffect(() => {
    if (isGranted && isFocused) {
      return location.watchPosition(nextPosition =>
        queryClient.setQueryData(POSITION_QUERY_KEY, nextPosition),
      );
    }
  }, [isGranted, isFocused, location, queryClient]);

  return isGranted ? (position ?? null) : null;
}

/** Returns a getter of the last known position, which causes no re-renders. */
export function useLastPositionGetter(): () => Coordinates | null {
  const queryClient = useQueryClient();
  const isGranted = usePermission('location').status === 'granted';
  return useCallback(
    () =>
      (isGranted &&
        queryClient.getQueryData<Coordinates>(POSITION_QUERY_KEY)) ||
      null,
    [isGranted, queryClient],
  );
}
