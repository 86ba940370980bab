import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens/layout';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

const MULTILINE_HEIGHT = { min: 96, max: 200 };

export interface TextFieldProps extends InputProps {
  error?: string;
  hint?: string;
  trailing?: ReactNode;
}

export function TextField({
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  const minHeight = Math.min(MULTILINE_HEIGHT.min * fontScale, MULTILINE_HEIGHT.max);
  return (
    <View style={styles.field}>
      <Text variant="labelSmall" color="textSecondary" style={styles.caption} aria-hidden>
        {inputProps.label}
      </Text>
      <View
        style={[
          styles.frame,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <Input
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && [styles.multiline, { minHeight }]]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="bodySmall" color="textSecondary" style={styles.caption}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  readOnly: { backgroundColor: colors.background },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multiline: {
    maxHeight: MULTILINE_HEIGHT.max,
    paddingTop: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
