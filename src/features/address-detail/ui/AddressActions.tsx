import Check from 'lucide-react-native/icons/check';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Footprints from 'lucide-react-native/icons/footprints';
import ListPlus from 'lucide-react-native/icons/list-plus';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Navigation from 'lucide-react-native/icons/navigation';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import type {StopCompletion} from '@/entities/stop-list/ui/useStopCompletion';

import type {AddressDetail} from '../model/useAddressDetail';
import {ArrivalPrompt} from './ArrivalPrompt';
import {UnlockStatus} from './UnlockStatus';

type Action = ComponentProps<typeof Button>;

interface AddressActionsProps {
  detail: AddressDetail;
  completion: StopCompletion | null;
  onAddToList: () => void;
}

/** The most useful next action is the primary button, and the others share a row. */
export function AddressActions({
  detail,
  completion,
  onAddToList,
}: AddressActionsProps): ReactElement {
  const {t} = useTranslation(['addressDetail', 'building', 'stopLists']);
  const {address, directions, isBackFromDrive, isUnlocking} = detail;
  const isLocked = address.availability === 'available';

  function getDirectionsAction(): Action | null {
    if (!isLocked && !directions) {
      return null;
    }
    if (isLocked && !isBackFromDrive) {
      return {
        icon: LockOpen,
        label: t('unlock'),
        isLoading: isUnlocking,
        onPress: detail.unlock,
      };
    }
    const label = isBackFromDrive ? t('arrival.continue') : t('startGuidance');
    return {
      icon: Footprints,
      label,
      isLoading: isUnlocking,
      onPress: detail.startGuidance,
    };
  }

  function getListAction(): Action {
    if (!completion) {
      return {icon: ListPlus, label: t('addToList'), onPress: onAddToList};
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
  const driveAction: Action = {
    icon: Navigation,
    label: t('building:drive.action'),
    onPress: detail.drive.start,
  };
  // At the door, driving is over and a stop only needs completing.
  const otherActions =
    isBackFromDrive && (directionsAction || completion)
      ? completion
        ? [getListAction()]
        : []
      : [driveAction, getListAction()];
  const [primaryAction, ...secondaryActions] = directionsAction
    ? [directionsAction, ...otherActions]
    : otherActions;

  return (
    <>
      {isBackFromDrive && (
        <ArrivalPrompt
          address={address}
          hasButton={directionsAction !== null}
          onDismiss={detail.endDrive}
        />
      )}
      {isLocked && <UnlockStatus error={detail.unlockError} />}
      {secondaryActions.length > 0 && (
        <View className="flex-row gap-2">
          {secondaryActions.map(action => (
            <Button
              key={action.label}
              variant="secondary"
              className="shrink grow px-2"
              {...action}
            />
          ))}
        </View>
      )}
      {primaryAction && <Button {...primaryAction} />}
    </>
  );
}
