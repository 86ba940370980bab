import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';

import { ResetConfirmationForm } from './ResetConfirmationForm';
import { ResetRequestForm } from './ResetRequestForm';

function PasswordResetSteps({ onReset }: { onReset?: () => void }): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  return email === null ? (
    <ResetRequestForm onRequested={setEmail} />
  ) : (
    <ResetConfirmationForm email={email} onReset={onReset} />
  );
}

/** The new session makes the root layout replace this screen with Today. */
export function SignedOutPasswordResetScreen(): ReactNode {
  return <PasswordResetSteps />;
}

/** Closes itself together with the screen that asked for the forgotten password. */
export function SignedInPasswordResetScreen(): ReactNode {
  const { showDialog } = useServices();

  function finishReset(): void {
    router.dismiss(2);
    showDialog('Password changed', 'Any other phone will ask you to sign in again.');
  }

  return <PasswordResetSteps onReset={finishReset} />;
}
