import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Input} from '@/components/ui/Input';
import {Text} from '@/components/ui/Text';

export const CODE_LENGTH = 6;

interface CodeCellsProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six cells drawn under one invisible input, so that paste and autofill work. */
export function CodeCells({
  code,
  hasError,
  onChange,
}: CodeCellsProps): ReactElement {
  const {t} = useTranslation('signIn');

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Digits that are typed or pasted after a complete code begin a new one.
    const isRestart =
      code.length === CODE_LENGTH &&
      digits.length > CODE_LENGTH &&
      digits.startsWith(code);
    onChange(
      (isRestart ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH),
    );
  }
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            className={cn(
              'h-14 flex-1 items-center justify-center rounded-md border border-outline bg-background',
              index === code.length && 'border-2 border-brand-text',
              hasError && 'border-danger',
            )}>
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        autoFocus
        caretHidden
        aria-label={t('code.label')}
        value={code}
        onChangeText={changeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS sends no touches to a view whose opacity is below 0.01.
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          opacity: 0.02,
          color: 'transparent',
        }}
      />
    </View>
  );
}
