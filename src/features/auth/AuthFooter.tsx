import type { ReactNode } from 'react';

import { Button } from '@/design-system';

import { AuthErrorNotice } from './AuthErrorNotice';
import { HiddenWithKeyboard } from './HiddenWithKeyboard';
import type { AuthMutation } from './useAuthMutation';

interface AuthFooterProps {
  label: string;
  mutation: Pick<AuthMutation<never>, 'isPending' | 'error'>;
  onSubmit: () => void;
}

/** A form's main button, with the last failure above it so that it is never scrolled out of view. */
export function AuthFooter({ label, mutation, onSubmit }: AuthFooterProps): ReactNode {
  return (
    <>
      <HiddenWithKeyboard>
        <AuthErrorNotice error={mutation.error} />
      </HiddenWithKeyboard>
      <Button
        label={mutation.error ? 'Retry' : label}
        isLoading={mutation.isPending}
        onPress={onSubmit}
      />
    </>
  );
}
