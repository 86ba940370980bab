import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';
import { FieldError } from './FieldError';
import { Input } from './Input';
import { Text } from './Text';

export interface NumberFieldProps {
  /** Read by screen readers. */
  label: string;
  unit: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  error?: string;
  size?: 'small' | 'large';
  /** Gives the field the page color, so that it is visible on a card. */
  isOnCard?: boolean;
  /** Focuses the field once its screen or sheet has finished opening. */
  autoFocus?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const PLACEHOLDER = '–';
const AUTO_FOCUS_DELAY_MS = 400;

/** A decimal input with its unit directly after the digits. The value is the unparsed text. */
export function NumberField({
  label,
  unit,
  value,
  onChangeText,
  onFocus,
  error,
  size = 'small',
  isOnCard = false,
  autoFocus,
  leading,
  trailing,
}: NumberFieldProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const variant = size === 'large' ? 'numberLarge' : 'numberSmall';

  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.frame,
          size === 'large' && styles.largeFrame,
          isOnCard && styles.onCard,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {leading}
        <View style={styles.quantity}>
          <View style={styles.digits}>
            {/* An invisible copy of the text gives the input its width. */}
            <Text variant={variant} numberOfLines={1} style={styles.sizer} aria-hidden>
              {value || PLACEHOLDER}
            </Text>
            <Input
              ref={inputRef}
              label={label}
              variant={variant}
              value={value}
              placeholder={PLACEHOLDER}
              inputMode="decimal"
              returnKeyType="done"
              selectTextOnFocus
              accessibilityHint={error ?? unit}
              onChangeText={onChangeText}
              onFocus={() => {
                setIsFocused(true);
                onFocus?.();
              }}
              onBlur={() => setIsFocused(false)}
              style={[StyleSheet.absoluteFill, styles.input]}
            />
          </View>
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={size === 'large' ? styles.largeUnit : styles.unit}
          >
            {unit}
          </Text>
        </View>
        {trailing}
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  largeFrame: { borderRadius: radius.control, paddingVertical: spacing.sm },
  onCard: { backgroundColor: colors.background },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  quantity: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  digits: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  sizer: { opacity: 0, letterSpacing: 0, paddingRight: 6 },
  input: { width: '100%' },
  unit: { paddingTop: 6 },
  largeUnit: { paddingTop: spacing.xl },
}));
