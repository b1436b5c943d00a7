import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Text} from './Text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-lg bg-inset p-1">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-12 grow items-center justify-center rounded-md border px-2 active:opacity-70',
              isSelected
                ? 'border-outline bg-card'
                : 'border-transparent bg-transparent',
            )}>
            <Text
              className={cn(
                'text-center font-medium',
                !isSelected && 'text-muted',
              )}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
