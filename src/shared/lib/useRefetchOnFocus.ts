import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

/** Calls `refetch` when the user returns to the screen. `refetch` must be stable. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const wasFocusedBefore = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (wasFocusedBefore.current) {
        refetch();
      }
      wasFocusedBefore.current = true;
    }, [refetch]),
  );
}
