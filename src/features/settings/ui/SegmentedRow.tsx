import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Text} from '@/components/ui/Text';

export function SegmentedRow<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <View className="gap-2 px-4 pb-4 pt-3">
      <Text aria-hidden variant="strong">
        {props.label}
      </Text>
      <SegmentedControl {...props} />
    </View>
  );
}
