import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from './Icon';
import {tones, type Tone} from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

/** The tinted square that leads a row. */
export function IconTile({
  icon,
  tone = 'neutral',
}: IconTileProps): ReactElement {
  const {fillClassName, color} = tones[tone];
  return (
    <View
      className={cn(
        'h-11 w-11 items-center justify-center rounded-md',
        fillClassName,
      )}>
      <Icon icon={icon} color={tone === 'neutral' ? 'accent' : color} />
    </View>
  );
}
