import type { TextStyle } from 'react-native';

interface TextToken {
  style: TextStyle;
  /** The upper limit on the system's text size setting. */
  maxFontScale: number;
}

function defineTitle(fontSize: number, lineHeight: number): TextToken {
  return {
    style: { fontSize, lineHeight, fontWeight: '600', letterSpacing: -0.3 },
    maxFontScale: 1.4,
  };
}

function defineBody(fontSize: number, lineHeight: number): TextToken {
  return { style: { fontSize, lineHeight, fontWeight: '400' }, maxFontScale: 2 };
}

function defineLabel(fontSize: number, lineHeight: number): TextToken {
  return { style: { fontSize, lineHeight, fontWeight: '600' }, maxFontScale: 1.4 };
}

function defineNumber(fontSize: number, lineHeight: number, letterSpacing: number): TextToken {
  return { style: { fontSize, lineHeight, fontWeight: '300', letterSpacing }, maxFontScale: 1.2 };
}

export const typography = {
  titleLarge: defineTitle(28, 36),
  title: defineTitle(24, 32),
  // At these limits a title stays larger than its sentence, and a label larger than its caption.
  titleSmall: { ...defineTitle(20, 28), maxFontScale: 1.6 },
  bodyLarge: defineBody(17, 24),
  body: defineBody(15, 22),
  bodySmall: { ...defineBody(13, 20), maxFontScale: 1.6 },
  labelLarge: defineLabel(17, 24),
  label: defineLabel(15, 22),
  labelSmall: defineLabel(13, 20),
  badge: defineLabel(11, 16),
  caption: { style: { fontSize: 11, lineHeight: 16, fontWeight: '400' }, maxFontScale: 1.4 },
  numberHero: defineNumber(64, 72, -2),
  numberLarge: defineNumber(44, 50, -1),
  number: defineNumber(34, 40, -0.8),
  numberSmall: defineNumber(24, 30, -0.3),
} satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof typography;
