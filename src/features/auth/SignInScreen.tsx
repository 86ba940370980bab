import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Screen, SegmentedControl } from '@/design-system';
import { BrandHeader } from '@/features/onboarding/BrandHeader';
import { useServices } from '@/providers/ServicesContext';

import { AuthFooter } from './AuthFooter';
import { EmailField, PasswordField } from './CredentialFields';
import { signInFormSchema, signUpFormSchema } from './credentialSchemas';
import { ForgotPasswordLink } from './ForgotPasswordLink';
import { useAuthenticate } from './useAuthenticate';

const MODES = {
  signIn: { value: 'signIn', label: 'Sign in', title: 'Welcome back', schema: signInFormSchema },
  signUp: {
    value: 'signUp',
    label: 'Create account',
    title: 'Welcome to Farro',
    schema: signUpFormSchema,
  },
} as const;

type AuthMode = keyof typeof MODES;

export function SignInScreen(): ReactNode {
  const { auth } = useServices();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const authentication = useAuthenticate(auth[mode]);
  const { control, handleSubmit, clearErrors, getValues, setFocus } = useForm({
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
        <AuthFooter label={MODES[mode].label} mutation={authentication} onSubmit={submitForm} />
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
      {mode === 'signIn' && (
        <ForgotPasswordLink
          onPress={() =>
            router.navigate({ pathname: '/forgot-password', params: { email: getValues('email') } })
          }
        />
      )}
    </Screen>
  );
}
