import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Screen, Text } from '@/design-system';
import { useSession } from '@/providers/SessionProvider';

import { AuthErrorNotice } from './AuthErrorNotice';
import { EmailField, PasswordField } from './CredentialFields';
import { signInFormSchema } from './credentialSchemas';
import { useAuthenticate } from './useAuthenticate';

/** Replaces an expired token while the diary stays open. */
export function ReauthenticateScreen(): ReactNode {
  const { session } = useSession();
  const authentication = useAuthenticate('signIn');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: session?.email ?? '', password: '' },
  });
  const submitForm = handleSubmit((credentials) =>
    authentication.mutate(credentials, { onSuccess: () => router.back() }),
  );

  return (
    <Screen
      title="Sign in again"
      footer={
        <Button
          label={authentication.isError ? 'Retry' : 'Sign in'}
          isLoading={authentication.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="textSecondary">
        Your session has ended. Your diary and drafts are still on this phone.
      </Text>
      <EmailField control={control} name="email" readOnly />
      <PasswordField control={control} name="password" onSubmitEditing={() => submitForm()} />
      <AuthErrorNotice error={authentication.error} />
    </Screen>
  );
}
