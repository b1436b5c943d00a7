import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

const getTextClassName = tva({
  base: 'text-content',
  variants: {
    variant: {
      label: 'text-xs font-bold uppercase tracking-widest text-muted',
      caption: 'text-sm text-muted',
      body: 'text-base',
      strong: 'text-lg font-medium',
      heading: 'text-xl font-bold',
      instruction: 'text-2xl font-medium',
      title: 'text-3xl font-bold',
      display: 'text-4xl font-black',
      fact: 'text-5xl font-bold',
    },
  },
});

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof (typeof getTextClassName)['variants']['variant'];
}

export function Text({
  variant = 'body',
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={getTextClassName({variant, class: className})}
      {...props}
    />
  );
}
