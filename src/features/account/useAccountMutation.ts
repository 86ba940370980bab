import { router } from 'expo-router';

import { type AuthMutation, useAuthMutation } from '@/features/auth/useAuthMutation';
import type { Session } from '@/providers/session';
import { useSession } from '@/providers/SessionProvider';
import { getErrorCode } from '@/services/ServiceError';

/** Runs a request of the signed-in user. An expired token opens the sign-in form instead of an error. */
export function useAccountMutation<Input = void>(
  sendRequest: (session: Session, input: Input) => Promise<void>,
): AuthMutation<Input> {
  const { session } = useSession();
  const mutation = useAuthMutation(
    async (input: Input) => {
      if (!session) throw new Error('Cannot send an account request while session is null');
      await sendRequest(session, input);
    },
    {
      onError(error) {
        if (getErrorCode(error) !== 'token_expired') return;
        mutation.reset();
        router.push('/reauthenticate');
      },
    },
  );
  return mutation;
}
