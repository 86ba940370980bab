import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, Introduction, Notice, Screen, TextField } from '@/design-system';
import { HiddenWithKeyboard } from '@/features/auth/HiddenWithKeyboard';
import { StoredCountsCard } from '@/features/backup/DiaryCountsCard';

const CONFIRMATION_WORD = 'DELETE';

interface DeletionFormProps {
  /** The screen's title and the label of its button. */
  title: string;
  description: string;
  isPending: boolean;
  errorNotice: ReactNode;
  onConfirm: () => void;
}

/** Shows what a deletion removes, and enables it once the user has typed the confirmation word. */
export function DeletionForm({
  title,
  description,
  isPending,
  errorNotice,
  onConfirm,
}: DeletionFormProps): ReactNode {
  const [confirmation, setConfirmation] = useState('');
  return (
    <Screen
      title={title}
      footer={
        <>
          <HiddenWithKeyboard>{errorNotice}</HiddenWithKeyboard>
          <Button
            variant="destructiveFilled"
            icon="trash-can-outline"
            label={title}
            isDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
            isLoading={isPending}
            onPress={() => {
              Keyboard.dismiss();
              onConfirm();
            }}
          />
        </>
      }
    >
      <Introduction>{description}</Introduction>
      <StoredCountsCard />
      <Notice
        tone="warning"
        message="This cannot be undone."
        actions={[{ label: 'Export first', onPress: () => router.navigate('/settings/export') }]}
      />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}
