import Trash from 'lucide-react-native/icons/trash-2';
import {useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

const DELETE_THRESHOLD = 96;

interface SwipeToDeleteProps {
  isEnabled: boolean;
  /** Returns false when nothing was deleted, which slides the row back. */
  onDelete: () => boolean;
  children: ReactNode;
}

function DeleteBackground(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-2 bg-danger-soft px-5">
      <Icon icon={Trash} color="danger" />
      <Text className="font-bold text-danger">{t('actions.delete')}</Text>
    </View>
  );
}

const renderDeleteBackground = (): ReactElement => <DeleteBackground />;

export function SwipeToDelete({
  isEnabled,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={isEnabled}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpen={() => onDelete() || swipeable.current?.close()}>
      {children}
    </ReanimatedSwipeable>
  );
}
