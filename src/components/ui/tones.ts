import type {ColorName} from '@/shared/theme/createTheme';

interface ToneStyle {
  fillClassName: string;
  textClassName: string;
  color: ColorName;
}

/** A soft fill with the text colour that is readable on it. */
export const tones = {
  neutral: {
    fillClassName: 'bg-inset',
    textClassName: 'text-muted',
    color: 'muted',
  },
  brand: {
    fillClassName: 'bg-brand-soft',
    textClassName: 'text-brand-text',
    color: 'brand-text',
  },
  success: {
    fillClassName: 'bg-success-soft',
    textClassName: 'text-success',
    color: 'success',
  },
  info: {
    fillClassName: 'bg-info-soft',
    textClassName: 'text-info',
    color: 'info',
  },
  warning: {
    fillClassName: 'bg-warning-soft',
    textClassName: 'text-warning',
    color: 'warning',
  },
  danger: {
    fillClassName: 'bg-danger-soft',
    textClassName: 'text-danger',
    color: 'danger',
  },
} satisfies Record<string, ToneStyle>;

export type Tone = keyof typeof tones;
