import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Footprints from 'lucide-react-native/icons/footprints';
import ListPlus from 'lucide-react-native/icons/list-plus';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';

import type {StopCompletion} from '@/entities/stop-list/ui/useStopCompletion';

import type {AddressDetail} from './useAddressDetail';

interface Action {
  icon: LucideIcon;
  label: string;
  isLoading?: boolean;
  onPress: () => void;
}

interface AddressActions {
  /** The most useful action comes first. */
  actions: Action[];
  hasDirectionsAction: boolean;
}

export function useAddressActions(
  detail: AddressDetail,
  completion: StopCompletion | null,
  onAddToList: () => void,
): AddressActions {
  const {t} = useTranslation(['addressDetail', 'building', 'stopLists']);
  const {address, source, sourceError, isBackFromDrive, isUnlocking} = detail;

  function getDirectionsAction(): Action | null {
    if (address.availability === 'no_data') {
      return null;
    }
    if (address.availability === 'available' && !isBackFromDrive) {
      return {
        icon: LockOpen,
        label: t('unlock'),
        isLoading: isUnlocking,
        onPress: detail.unlock,
      };
    }
    if (address.availability === 'unlocked' && !source) {
      // Holds the primary position, so that no other button moves under a thumb.
      return sourceError
        ? null
        : {
            icon: Footprints,
            label: t('loadingDirections'),
            isLoading: true,
            onPress: detail.refetchSource,
          };
    }
    return {
      icon: Footprints,
      label: isBackFromDrive ? t('arrival.continue') : t('startGuidance'),
      isLoading: isUnlocking,
      onPress: detail.startGuidance,
    };
  }

  function getStopAction(): Action | null {
    if (!completion) {
      return null;
    }
    if (completion.stop.status !== 'pending') {
      return {
        icon: ChevronsRight,
        label: t('nextStop'),
        onPress: completion.offerNextStop,
      };
    }
    return {
      icon: Check,
      label: t('stopLists:stop.deliver'),
      onPress() {
        detail.endDrive();
        completion.deliver();
      },
    };
  }

  const directionsAction = getDirectionsAction();
  const stopAction = getStopAction();
  const driveAction: Action = {
    icon: Navigation,
    label: t('building:drive.action'),
    onPress: detail.drive.start,
  };
  const addToListAction: Action = {
    icon: ListPlus,
    label: t('addToList'),
    onPress: onAddToList,
  };
  // After a drive, only the way to the door and completing the stop remain.
  const hasArrivalAction = isBackFromDrive && (directionsAction ?? stopAction);
  const actions = hasArrivalAction
    ? [directionsAction, stopAction]
    : [directionsAction, driveAction, stopAction ?? addToListAction];

  return {
    actions: actions.filter(action => action !== null),
    hasDirectionsAction: directionsAction !== null,
  };
}
