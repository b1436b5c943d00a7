import {useState} from 'react';

import type {Step} from '@/entities/building/model/types';
import {useIsShortScreen} from '@/shared/lib/useIsShortScreen';

/** About three lines of instruction on a screen 320 points wide. */
const MAX_TEXT_LENGTH_WITH_MAP = 75;

interface MiniMapVisibility {
  isVisible: boolean;
  canToggle: boolean;
  toggle: () => void;
}

/** On a short screen, a long step hides the mini map until the user chooses. */
export function useMiniMapVisibility(
  step: Step | undefined,
): MiniMapVisibility {
  const isShortScreen = useIsShortScreen();
  const [isVisibleByChoice, setIsVisibleByChoice] = useState<boolean>();
  const isLongStep = (step?.text.length ?? 0) > MAX_TEXT_LENGTH_WITH_MAP;
  const isVisible = !isShortScreen || (isVisibleByChoice ?? !isLongStep);

  return {
    isVisible,
    canToggle: isShortScreen,
    toggle: () => setIsVisibleByChoice(!isVisible),
  };
}
