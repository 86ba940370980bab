import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Introduction, Screen, StatusMessage } from '@/design-system';
import { AuthFooter } from '@/features/auth/AuthFooter';
import { PasswordField } from '@/features/auth/CredentialFields';
import { passwordChangeFormSchema } from '@/features/auth/credentialSchemas';
import { ForgotPasswordLink } from '@/features/auth/ForgotPasswordLink';
import { useServices } from '@/providers/ServicesContext';
import type { PasswordChange } from '@/services/api/authService';

import { useAccountMutation } from './useAccountMutation';

const TITLE = 'Change password';

export function ChangePasswordScreen(): ReactNode {
  const { auth } = useServices();
  const change = useAccountMutation(({ token }, passwords: PasswordChange) =>
    auth.changePassword(passwords, token),
  );
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordChangeFormSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = handleSubmit((passwords) => change.mutate(passwords));

  if (change.isSuccess) {
    return (
      <Screen
        title={TITLE}
        footer={<Button label="Done" onPress={() => router.dismissTo('/settings')} />}
      >
        <StatusMessage
          icon="check"
          tone="success"
          title="Password changed"
          message="Any other phone will ask you to sign in again."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={<AuthFooter label={TITLE} mutation={change} onSubmit={submitForm} />}
    >
      <Introduction>You stay signed in on this phone, and your diary does not change.</Introduction>
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <ForgotPasswordLink onPress={() => router.navigate('/reset-password')} />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
