import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { updateDraft } from '@/db/mealRepository';
import { Button, Screen, Text, TextField } from '@/design-system';
import { descriptionFieldSchema, getFieldError } from '@/domain/fieldSchemas';
import type { Meal } from '@/domain/meal';
import { useDeleteDraft } from '@/features/drafts/useDeleteDraft';
import { getDraftRoute } from '@/features/meals/draftRoute';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { StopReasonNotice } from './StopReasonNotice';

const transcriptFieldSchema = descriptionFieldSchema.min(1, 'Describe what you are eating');

export function TranscriptEditor({ draft }: { draft: Meal }): ReactNode {
  const [text, setText] = useState(draft.transcript ?? '');
  const error = getFieldError(transcriptFieldSchema, text);
  const isEdited = text !== draft.transcript;

  const disableGuard = useDiscardGuard({
    hasChanges: isEdited,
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
  const confirmDeletion = useDiscardConfirmation(isEdited, draftDeletion.mutate);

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
      <StopReasonNotice />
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
        onPress={confirmDeletion}
      />
    </Screen>
  );
}
