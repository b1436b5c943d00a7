import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';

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
  return (
    <View
      className={cn(
        'grow items-center justify-center gap-2 px-6 py-6',
        className,
      )}>
      <Illustration icon={icon} />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text className="max-w-80 text-center text-muted">{message}</Text>
      {action && <Button variant="soft" className="mt-3 px-6" {...action} />}
    </View>
  );
}
