import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';
import {tones, type Tone} from './tones';

interface BadgeProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
}

export function Badge({
  icon,
  label,
  tone = 'neutral',
}: BadgeProps): ReactElement {
  const {fillClassName, textClassName, color} = tones[tone];
  return (
    <View
      className={cn(
        'min-h-[30px] max-w-full flex-row items-center gap-1.5 self-start rounded-full px-2.5',
        fillClassName,
      )}>
      <Icon icon={icon} color={color} size={15} />
      <Text variant="caption" className={cn('shrink font-bold', textClassName)}>
        {label}
      </Text>
    </View>
  );
}
