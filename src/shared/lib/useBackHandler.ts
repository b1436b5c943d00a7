import {useEffect, useEffectEvent} from 'react';

import {useAdapters} from '../adapters/AdaptersContext';

/** While `isEnabled`, Android's back button calls `onBack` instead of navigating. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const {backButton} = useAdapters();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isEnabled) {
      return backButton.subscribe(() => handleBack());
    }
  }, [isEnabled, backButton]);
}
