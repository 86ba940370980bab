import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme/ColorSchemeContext';
import type { ColorName } from '../tokens/colors';
import { type TextVariant, typography } from '../tokens/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const token = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={token.maxFontScale}
      style={[token.style, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
