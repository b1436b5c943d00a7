import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';

import {useIsShortScreen} from '../lib/useIsShortScreen';
import {Illustration} from './Illustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void; isLoading?: boolean};
  className?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  className,
}: EmptyStateProps): ReactElement {
  const isShortScreen = useIsShortScreen();

  return (
    <View
      className={cn(
        'grow items-center justify-center gap-2 px-6',
        isShortScreen ? 'py-2' : 'py-6',
        className,
      )}>
      <Illustration icon={icon} scale={isShortScreen ? 0.5 : 1} />
      <Text
        role="heading"
        variant="heading"
        className={cn('text-center', !isShortScreen && 'mt-2')}>
        {title}
      </Text>
      <Text className="max-w-80 text-center text-muted">{message}</Text>
      {action && (
        <Button
          variant="soft"
          className={cn('px-6', isShortScreen ? 'mt-1' : 'mt-3')}
          {...action}
        />
      )}
    </View>
  );
}
