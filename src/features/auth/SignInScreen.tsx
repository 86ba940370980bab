import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Screen, SegmentedControl } from '@/design-system';
import { BrandHeader } from '@/features/onboarding/BrandHeader';

import { AuthErrorNotice } from './AuthErrorNotice';
import { EmailField, PasswordField } from './CredentialFields';
import { signInFormSchema, signUpFormSchema } from './credentialSchemas';
import { type AuthMode, useAuthenticate } from './useAuthenticate';

const MODES = {
  signIn: { value: 'signIn', label: 'Sign in', title: 'Welcome back', schema: signInFormSchema },
  signUp: {
    value: 'signUp',
    label: 'Create account',
    title: 'Welcome to Farro',
    schema: signUpFormSchema,
  },
} as const;

export function SignInScreen(): ReactNode {
  const [mode, setMode] = useState<AuthMode>('signIn');
  const authentication = useAuthenticate(mode);
  const { control, handleSubmit, clearErrors, setFocus } = useForm({
    resolver: zodResolver(MODES[mode].schema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => authentication.mutate(credentials));

  function changeMode(newMode: AuthMode): void {
    setMode(newMode);
    clearErrors();
    authentication.reset();
  }

  return (
    <Screen
      footer={
        <Button
          label={authentication.isError ? 'Retry' : MODES[mode].label}
          isLoading={authentication.isPending}
          onPress={submitForm}
        />
      }
    >
      <BrandHeader title={MODES[mode].title} subtitle="Your diary is stored on this phone." />
      <SegmentedControl
        label="Account"
        options={Object.values(MODES)}
        value={mode}
        onChange={changeMode}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        isNew={mode === 'signUp'}
        onSubmitEditing={() => submitForm()}
      />
      <AuthErrorNotice error={authentication.error} />
    </Screen>
  );
}
