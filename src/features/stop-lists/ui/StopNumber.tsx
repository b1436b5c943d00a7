import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';

interface StopNumberProps {
  position: number;
  isHighlighted?: boolean;
}

export function StopNumber({
  position,
  isHighlighted = false,
}: StopNumberProps): ReactElement {
  return (
    <View
      className={cn(
        'min-h-8 min-w-8 items-center justify-center self-start rounded-full px-1',
        isHighlighted ? 'bg-brand' : 'bg-inset',
      )}>
      <Text
        variant="caption"
        className={cn(
          'font-bold',
          isHighlighted ? 'text-on-brand' : 'text-content',
        )}>
        {position}
      </Text>
    </View>
  );
}
