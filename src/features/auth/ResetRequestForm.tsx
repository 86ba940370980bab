import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Introduction, Screen } from '@/design-system';
import { useServices } from '@/providers/ServicesContext';
import { useSession } from '@/providers/SessionProvider';

import { AuthFooter } from './AuthFooter';
import { EmailField } from './CredentialFields';
import { resetRequestFormSchema } from './credentialSchemas';
import { useAuthMutation } from './useAuthMutation';

export function ResetRequestForm({
  onRequested,
}: {
  onRequested: (email: string) => void;
}): ReactNode {
  const { auth } = useServices();
  const { session } = useSession();
  const params = useLocalSearchParams<{ email?: string }>();
  const request = useAuthMutation(auth.requestPasswordReset, { onSuccess: onRequested });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestFormSchema),
    defaultValues: { email: session?.email ?? params.email ?? '' },
  });
  const submitForm = handleSubmit(({ email }) => request.mutate(email));

  return (
    <Screen
      title="Reset password"
      footer={<AuthFooter label="Send code" mutation={request} onSubmit={submitForm} />}
    >
      <Introduction>
        Farro will email you a code for choosing a new password. Your diary stays on this phone.
      </Introduction>
      <EmailField
        control={control}
        name="email"
        readOnly={session !== null}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
