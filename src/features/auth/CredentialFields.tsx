import { type ReactNode, useState } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { IconButton, TextField, type TextFieldProps } from '@/design-system';

import { PASSWORD_RULE } from './credentialSchemas';

type FormFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name'
> &
  Partial<TextFieldProps>;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values> & { label: string }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  return (
    <FormTextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: FormFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label="Password"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? PASSWORD_RULE : undefined}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
