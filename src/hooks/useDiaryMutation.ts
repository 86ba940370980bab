import { useNavigation } from 'expo-router';

import type { Diary } from '@/providers/diary';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';
import { STORAGE_FAILURE_MESSAGE } from '@/providers/storageFailureMessage';

import { useExclusiveMutation } from './useExclusiveMutation';
import { useRefreshDiary } from './useRefreshDiary';

interface DiaryMutationOptions<Input, Result> {
  write: (diary: Diary, input: Input) => Promise<Result>;
  /** The title of the dialog that is shown when `write` rejects. */
  failureTitle: string;
  /** Not called if the component has unmounted. */
  onSuccess?: (result: Result) => void;
}

export interface DiaryMutation<Input = void> {
  mutate: (input: Input) => void;
  isPending: boolean;
}

/** Runs a write that the user asked for. A double tap runs it once, and a failure is shown. */
export function useDiaryMutation<Input = void, Result = void>({
  write,
  failureTitle,
  onSuccess,
}: DiaryMutationOptions<Input, Result>): DiaryMutation<Input> {
  const diary = useDiary();
  const { showDialog } = useServices();
  const navigation = useNavigation();
  const refreshDiary = useRefreshDiary();

  const mutation = useExclusiveMutation({
    mutationFn: (input: Input) => write(diary, input),
    onSuccess: refreshDiary,
    onError: () => showDialog(failureTitle, STORAGE_FAILURE_MESSAGE),
  });

  return {
    isPending: mutation.isPending,
    mutate(input) {
      // A screen still receives taps during its exit transition.
      if (!navigation.isFocused()) return;
      mutation.mutate(input, { onSuccess: (result) => onSuccess?.(result) });
    },
  };
}
