import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { useServices } from '@/providers/ServicesContext';
import { useSession } from '@/providers/SessionProvider';
import type { Credentials } from '@/services/api/authService';

export type AuthMode = 'signIn' | 'signUp';

export function useAuthenticate(mode: AuthMode): UseMutationResult<void, Error, Credentials> {
  const { auth } = useServices();
  const { replaceSession } = useSession();
  return useMutation({
    // The keyboard would cover the error notice.
    onMutate: () => Keyboard.dismiss(),
    async mutationFn(credentials: Credentials) {
      const response = await auth[mode](credentials);
      await replaceSession({ ...response, email: credentials.email });
    },
  });
}
