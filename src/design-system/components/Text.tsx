import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme/ColorSchemeContext';
import type { ColorName } from '../tokens/colors';
import { type TextVariant, typography } from '../tokens/typography';

/** This space is made non-breaking, so that a line never ends between a number and its unit. */
const SPACE_BEFORE_UNIT_PATTERN = /(\d) (?=(g|ml|mg\/dL|mmol\/L)\b)/g;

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
  children,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const token = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={token.maxFontScale}
      style={[token.style, { color: colors[color], textAlign: align }, style]}
      {...props}
    >
      {typeof children === 'string'
        ? children.replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00a0')
        : children}
    </NativeText>
  );
}
