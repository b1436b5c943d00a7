import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

interface DrawerItemProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  count?: number;
}

export function DrawerItem({
  icon,
  label,
  onPress,
  isSelected = false,
  count = 0,
}: DrawerItemProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? t('drawer.pendingCount', {label, count}) : label}
      accessibilityHint={isSelected ? t('drawer.current') : undefined}
      onPress={() => onPress()}
      className={cn(
        'min-h-[60px] flex-row items-center gap-3.5 rounded-2xl border px-5 py-2 active:opacity-70',
        isSelected ? 'border-accent bg-inset' : 'border-border bg-card',
      )}>
      <Icon icon={icon} color={isSelected ? 'brand-text' : 'accent'} />
      <Text
        variant="strong"
        className={cn('flex-1', isSelected && 'font-bold')}>
        {label}
      </Text>
      {count > 0 && (
        <View className="min-w-7 items-center rounded-full bg-brand px-2 py-1">
          <Text variant="caption" className="font-bold text-on-brand">
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
