import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {FieldError} from './FieldError';
import {Input, type InputProps} from './Input';
import {Text} from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function TextField({
  label,
  hint,
  error,
  className,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={cn('gap-1.5', className)}>
      <Text aria-hidden variant="caption" className="font-medium text-content">
        {label}
      </Text>
      <View
        className={cn(
          'flex-row rounded-md border border-outline bg-card px-3.5',
          isFocused && 'border-brand-text',
          error && 'border-danger',
        )}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            props.multiline && {minHeight: 104, verticalAlign: 'top'},
            style,
          ]}
          {...props}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
