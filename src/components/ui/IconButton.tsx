import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import type {ColorName} from '@/shared/theme/createTheme';
import {useTheme} from '@/shared/theme/ThemeProvider';

import {Icon} from './Icon';

const variants = {
  plain: {className: '', color: 'muted'},
  header: {className: '', color: 'on-header'},
  soft: {className: 'bg-inset', color: 'content'},
  floating: {className: 'bg-card', color: 'content'},
} satisfies Record<string, {className: string; color: ColorName}>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variants[variant].color,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  const {shadows} = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={variant === 'floating' && {boxShadow: shadows.floating}}
      className={cn(
        'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
        variants[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}>
      <Icon icon={icon} color={color} size={24} />
    </Pressable>
  );
}
