import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens/layout';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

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
  return (
    <View style={styles.field}>
      <Text variant="labelSmall" color="textSecondary" style={styles.caption} aria-hidden>
        {inputProps.label}
      </Text>
      <View
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <Input
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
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
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
