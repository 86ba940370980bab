import type { ColorName } from './colors';

/** The color pairs of badges, notices and icon tiles. */
export const tones = {
  plain: { background: 'surface', foreground: 'text' },
  neutral: { background: 'secondary', foreground: 'textSecondary' },
  brand: { background: 'selected', foreground: 'onSelected' },
  success: { background: 'successTint', foreground: 'onSuccessTint' },
  warning: { background: 'warningTint', foreground: 'onWarningTint' },
  danger: { background: 'dangerTint', foreground: 'onDangerTint' },
  carbs: { background: 'carbsTint', foreground: 'carbs' },
  glucose: { background: 'glucoseTint', foreground: 'glucose' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
