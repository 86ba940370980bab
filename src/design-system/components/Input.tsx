import { type ComponentProps, type ReactNode, use } from 'react';
import { Platform, TextInput } from 'react-native';

import { ColorSchemeContext, useColors } from '../theme/ColorSchemeContext';
import { MIN_TOUCH_SIZE } from '../tokens/layout';
import { type TextVariant, typography } from '../tokens/typography';

export interface InputProps extends ComponentProps<typeof TextInput> {
  /** Read by screen readers. */
  label: string;
  variant?: TextVariant;
}

/** A themed text input with no frame. */
export function Input({ label, variant = 'body', style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const token = typography[variant];
  // lineHeight is left out because it moves the text of a one-line input down on iOS.
  const { fontSize, fontWeight } = token.style;
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={token.maxFontScale}
      keyboardAppearance={use(ColorSchemeContext)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.link}
      selectionHandleColor={colors.link}
      // iOS takes its cursor from this color, and Android paints it opaque behind the text.
      selectionColor={Platform.OS === 'ios' ? colors.link : colors.primaryDisabled}
      style={[
        {
          fontSize,
          fontWeight,
          color: colors.text,
          minHeight: MIN_TOUCH_SIZE,
          minWidth: 0,
          padding: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
