import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Button} from '@/components/ui/Button';
import type {StopCompletion} from '@/entities/stop-list/ui/useStopCompletion';

import {useAddressActions} from '../model/useAddressActions';
import type {AddressDetail} from '../model/useAddressDetail';
import {ArrivalPrompt} from './ArrivalPrompt';
import {UnlockStatus} from './UnlockStatus';

/** Above this font scale, two buttons in a row would break their words. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

interface AddressActionsProps {
  detail: AddressDetail;
  completion: StopCompletion | null;
  onAddToList: () => void;
}

export function AddressActions({
  detail,
  completion,
  onAddToList,
}: AddressActionsProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const {actions, hasDirectionsAction} = useAddressActions(
    detail,
    completion,
    onAddToList,
  );
  const [primaryAction, ...secondaryActions] = actions;
  const {address} = detail;

  return (
    <>
      {detail.isBackFromDrive && (
        <ArrivalPrompt
          address={address}
          hasButton={hasDirectionsAction}
          onDismiss={detail.endDrive}
        />
      )}
      {address.availability === 'available' && (
        <UnlockStatus error={detail.unlockError} />
      )}
      {secondaryActions.length > 0 && (
        <View
          className={cn(
            'flex-row gap-2',
            fontScale > MAX_SINGLE_ROW_FONT_SCALE && 'flex-wrap',
          )}>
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
