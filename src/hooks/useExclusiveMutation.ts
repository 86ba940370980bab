import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * A mutation whose `mutate` does nothing while an earlier call is pending. `isPending` cannot guard
 * against a double tap, because it changes only at the next render.
 */
export function useExclusiveMutation<Result, Input = void>(
  options: Omit<UseMutationOptions<Result, Error, Input>, 'onSettled'>,
): UseMutationResult<Result, Error, Input> {
  const isPendingRef = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled() {
      isPendingRef.current = false;
    },
  });

  return {
    ...mutation,
    mutate(...mutateArguments) {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      mutation.mutate(...mutateArguments);
    },
  };
}
