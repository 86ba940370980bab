import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Introduction, Screen } from '@/design-system';
import { useServices } from '@/providers/ServicesContext';
import { useSession } from '@/providers/SessionProvider';

import { AuthFooter } from './AuthFooter';
import { EmailField, PasswordField } from './CredentialFields';
import { signInFormSchema } from './credentialSchemas';
import { ForgotPasswordLink } from './ForgotPasswordLink';
import { useAuthenticate } from './useAuthenticate';

/** Replaces an expired token while the diary stays open. */
export function ReauthenticateScreen(): ReactNode {
  const { auth } = useServices();
  const { session } = useSession();
  const authentication = useAuthenticate(auth.signIn, () => router.back());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: session?.email ?? '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => authentication.mutate(credentials));

  return (
    <Screen
      title="Sign in again"
      footer={<AuthFooter label="Sign in" mutation={authentication} onSubmit={submitForm} />}
    >
      <Introduction>
        Your session has ended. Your diary and drafts are still on this phone.
      </Introduction>
      <EmailField control={control} name="email" readOnly />
      <PasswordField control={control} name="password" onSubmitEditing={() => submitForm()} />
      <ForgotPasswordLink onPress={() => router.navigate('/reset-password')} />
    </Screen>
  );
}
