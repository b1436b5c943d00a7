import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={cn(
        'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-2 rounded-md border px-3.5 py-1 active:opacity-70',
        isSelected
          ? 'border-brand-text bg-brand-soft'
          : 'border-border bg-card',
      )}>
      {icon && (
        <Icon
          icon={icon}
          size={20}
          color={isSelected ? 'brand-text' : 'muted'}
        />
      )}
      <Text
        className={cn('shrink font-medium', isSelected && 'text-brand-text')}>
        {label}
      </Text>
    </Pressable>
  );
}
