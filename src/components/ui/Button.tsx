import {createButton} from '@gluestack-ui/core/button/creator';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';

import type {ColorName} from '@/shared/theme/createTheme';
import {useTheme} from '@/shared/theme/ThemeProvider';

import {Icon} from './Icon';
import {Text} from './Text';

const BaseButton = createButton({
  Root: Pressable,
  Text,
  Group: View,
  Spinner: ActivityIndicator,
  Icon,
});

const variants = {
  primary: {
    className: 'min-h-14 border-brand-border bg-brand',
    color: 'on-brand',
  },
  secondary: {className: 'border-border bg-card', color: 'content'},
  soft: {className: 'bg-brand-soft', color: 'brand-text'},
  plain: {className: 'px-3', color: 'brand-text'},
  danger: {className: 'bg-danger-soft', color: 'danger'},
} satisfies Record<string, {className: string; color: ColorName}>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const color = isDisabled ? 'muted' : variants[variant].color;

  return (
    <BaseButton
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={cn(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-lg border border-transparent px-4 py-2 active:opacity-70',
        variants[variant].className,
        isDisabled && variant !== 'plain' && 'border-transparent bg-inset',
        className,
      )}>
      {isLoading ? (
        <BaseButton.Spinner aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={20} />
      )}
      <Text
        className={cn(
          'shrink text-center font-bold',
          variant === 'primary' && 'text-lg',
        )}
        style={{color: colors[color]}}>
        {label}
      </Text>
    </BaseButton>
  );
}
