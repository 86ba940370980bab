import { useSession } from '@/providers/SessionProvider';
import type { AuthResponse } from '@/services/api/authService';

import { type AuthMutation, useAuthMutation } from './useAuthMutation';

/** Sends a request that starts a session, and makes that session current. */
export function useAuthenticate<Input extends { email: string }>(
  requestSession: (input: Input) => Promise<AuthResponse>,
  onSuccess?: () => void,
): AuthMutation<Input> {
  const { replaceSession } = useSession();
  return useAuthMutation(
    async (input: Input) => {
      const response = await requestSession(input);
      await replaceSession({ ...response, email: input.email });
    },
    { onSuccess },
  );
}
