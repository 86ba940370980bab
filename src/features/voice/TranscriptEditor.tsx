import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { updateDraft } from '@/db/mealRepository';
import { Button, Notice, Screen, Text, TextField } from '@/design-system';
import { descriptionFieldSchema, getFieldError } from '@/domain/fieldSchemas';
import type { Meal } from '@/domain/meal';
import { useDeleteDraft } from '@/features/drafts/useDeleteDraft';
import { getDraftRoute } from '@/features/meals/draftRoute';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import type { StopReason } from './recordAudio';

const transcriptFieldSchema = descriptionFieldSchema.min(1, 'Describe what you are eating');

const WARNINGS_BY_STOP_REASON: Record<StopReason, string | null> = {
  user: null,
  limit: 'The recording stopped at 1 minute. Check that nothing is missing.',
  interruption: 'The recording was interrupted. Check that nothing is missing.',
};

export function TranscriptEditor({ draft }: { draft: Meal }): ReactNode {
  const { stopReason = 'user' } = useLocalSearchParams<{ stopReason?: StopReason }>();
  const [text, setText] = useState(draft.transcript ?? '');
  const error = getFieldError(transcriptFieldSchema, text);
  const warning = WARNINGS_BY_STOP_REASON[stopReason];

  const disableGuard = useDiscardGuard({
    hasChanges: text !== draft.transcript,
    title: 'Discard your changes?',
    message: 'What Farro heard stays on Today as a draft.',
  });
  const transcriptUpdate = useDiaryMutation({
    failureTitle: 'Could not save this description',
    write: ({ database }) => updateDraft(database, { ...draft, transcript: text.trim() }),
    onSuccess() {
      disableGuard();
      router.replace(getDraftRoute(draft));
    },
  });
  const draftDeletion = useDeleteDraft(draft, () => {
    disableGuard();
    router.replace('/voice');
  });

  return (
    <Screen
      title="Voice"
      footer={
        <Button label="Send" isDisabled={error !== undefined} onPress={transcriptUpdate.mutate} />
      }
    >
      <Text role="heading" variant="title" align="center">
        Is this right?
      </Text>
      {warning && <Notice tone="warning" icon="alert-outline" message={warning} />}
      <TextField
        label="What Farro heard"
        hint="Check the foods and amounts, and correct anything that was misheard."
        variant="bodyLarge"
        multiline
        value={text}
        onChangeText={setText}
        error={error}
      />
      <Button
        variant="text"
        icon="microphone-outline"
        label="Record again"
        onPress={draftDeletion.mutate}
      />
    </Screen>
  );
}
