import { Keyboard } from 'react-native';

import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';

export interface AuthMutation<Input> {
  mutate: (input: Input) => void;
  reset: () => void;
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

/** Neither is called if the component has unmounted. */
interface AuthCallbacks<Input> {
  onSuccess?: (input: Input) => void;
  onError?: (error: Error) => void;
}

/** Sends a form to the account service. Submitting again while it is pending has no effect. */
export function useAuthMutation<Input>(
  sendRequest: (input: Input) => Promise<void>,
  { onSuccess, onError }: AuthCallbacks<Input> = {},
): AuthMutation<Input> {
  const { mutate, reset, isPending, isSuccess, error } = useExclusiveMutation({
    mutationFn: (input: Input) => sendRequest(input),
  });
  return {
    reset,
    isPending,
    isSuccess,
    error,
    mutate(input) {
      // An error notice is shown only while the keyboard is closed.
      Keyboard.dismiss();
      mutate(input, { onSuccess: () => onSuccess?.(input), onError });
    },
  };
}
