import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** Calls `refetch` when the user returns to the screen. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  const handleReturn = useEffectEvent(refetch);

  useEffect(() => {
    let hasLeft = false;
    const unsubscribers = [
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener('focus', () => hasLeft && handleReturn()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [navigation]);
}
