import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

interface CardFooterProps {
  /** What pressing the card does. */
  actionLabel: string;
  children: ReactNode;
}

export function CardFooter({
  actionLabel,
  children,
}: CardFooterProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      {children}
      <View className="shrink flex-row items-center gap-0.5">
        <Text className="shrink font-bold text-brand-text">{actionLabel}</Text>
        <Icon icon={ChevronRight} color="brand-text" size={18} />
      </View>
    </View>
  );
}
