import {useIsFocused} from '@react-navigation/native';

import {useBackHandler} from '@/shared/lib/useBackHandler';

/** Handles Android's back button, except while a screen such as Share Intake covers the editor. */
export function useFocusedBackHandler(onBack: () => void): void {
  useBackHandler(useIsFocused(), onBack);
}
