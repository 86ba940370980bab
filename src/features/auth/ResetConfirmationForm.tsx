import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Introduction, Screen, Text } from '@/design-system';
import { useServices } from '@/providers/ServicesContext';

import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthFooter } from './AuthFooter';
import { FormTextField, PasswordField } from './CredentialFields';
import { resetConfirmationFormSchema } from './credentialSchemas';
import { useAuthenticate } from './useAuthenticate';
import { useAuthMutation } from './useAuthMutation';

interface ResetConfirmationFormProps {
  email: string;
  onReset?: () => void;
}

export function ResetConfirmationForm({ email, onReset }: ResetConfirmationFormProps): ReactNode {
  const { auth, showDialog } = useServices();
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(resetConfirmationFormSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const confirmation = useAuthenticate(auth.confirmPasswordReset, onReset);
  const codeRequest = useAuthMutation(auth.requestPasswordReset, {
    onSuccess() {
      resetField('code');
      showDialog('Check your email', 'Use the newest code. Earlier ones no longer work.');
    },
  });
  const submitForm = handleSubmit((fields) => {
    codeRequest.reset();
    confirmation.mutate({ ...fields, email });
  });

  function requestNewCode(): void {
    if (confirmation.isPending) return;
    confirmation.reset();
    codeRequest.mutate(email);
  }

  return (
    <Screen
      title="Reset password"
      footer={<AuthFooter label="Set new password" mutation={confirmation} onSubmit={submitForm} />}
    >
      <Introduction>
        If <Text variant="label">{email}</Text> has an account, a code is on its way. It works for
        15 minutes.
      </Introduction>
      <FormTextField
        control={control}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={() => submitForm()}
      />
      <AuthErrorNotice error={codeRequest.error} />
      <Button
        variant="text"
        label="Send a new code"
        isLoading={codeRequest.isPending}
        onPress={requestNewCode}
      />
    </Screen>
  );
}
