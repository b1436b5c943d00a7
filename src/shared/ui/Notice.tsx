import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {tones, type Tone} from '@/components/ui/tones';

import {useAnnouncement} from '../lib/useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
  className?: string;
}

/** An inline message. A `danger` notice is announced to screen readers. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = tone === 'danger' || tone === 'warning' ? CircleAlert : Info,
  action,
  className,
}: NoticeProps): ReactElement {
  const {fillClassName, textClassName, color} = tones[tone];
  useAnnouncement(tone === 'danger' ? (title ?? message) : null);

  return (
    <View
      className={cn(
        'flex-row items-center gap-3 rounded-md px-3.5',
        fillClassName,
        className,
      )}>
      <Icon icon={icon} color={color} />
      <View className="flex-1 py-3">
        {title ? (
          <Text className={cn('font-bold', textClassName)}>{title}</Text>
        ) : null}
        <Text
          variant="caption"
          className={cn(!title && 'font-medium', textClassName)}>
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-12 min-w-12 max-w-[40%] items-center justify-center active:opacity-60">
          <Text
            className={cn('text-center font-bold underline', textClassName)}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
