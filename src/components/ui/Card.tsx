import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {useTheme} from '@/shared/theme/ThemeProvider';

interface CardProps {
  children: ReactNode;
  className?: string;
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

const CARD_CLASS_NAME = 'rounded-lg border border-border bg-card p-4';

export function Card({
  children,
  className,
  onPress,
  accessibilityLabel,
}: CardProps): ReactElement {
  const style = {boxShadow: useTheme().shadows.card};

  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={style}
      className={cn(CARD_CLASS_NAME, 'active:opacity-70', className)}>
      {children}
    </Pressable>
  ) : (
    <View style={style} className={cn(CARD_CLASS_NAME, className)}>
      {children}
    </View>
  );
}
