import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, IconButton, Screen, StatusMessage } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { formatDraftExpiry } from '@/features/drafts/draftExpiry';
import { useDeleteDraft } from '@/features/drafts/useDeleteDraft';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { type FailureAction, getRequestFailure, type RequestSubject } from './requestFailures';
import { type DraftRequest, useDraftRequest } from './useDraftRequest';

interface DraftRequestScreenProps {
  title: string;
  draft: Meal;
  subject: RequestSubject;
  request: DraftRequest;
  /** Shown in every state. */
  notice?: ReactNode;
  /** Shown while the request is pending. */
  children: ReactNode;
}

/** Runs `request` for `draft`, with Cancel while it is pending and the next steps after a failure. */
export function DraftRequestScreen({
  title,
  draft,
  subject,
  request,
  notice,
  children,
}: DraftRequestScreenProps): ReactNode {
  const now = useCurrentTime();
  const { errorCode, startRequest, cancelRequest } = useDraftRequest(request, draft.id);
  const recordingDeletion = useDeleteDraft(draft, () => router.replace('/voice'));
  const openManual = (): void =>
    router.replace({ pathname: '/manual', params: { mealId: draft.id } });

  const buttons: Record<FailureAction, { label: string; onPress: () => void }> = {
    retry: { label: 'Retry', onPress: startRequest },
    enterManually: { label: 'Enter manually', onPress: openManual },
    describeMeal: { label: 'Describe the meal', onPress: openManual },
    recordAgain: { label: 'Record again', onPress: recordingDeletion.mutate },
    signIn: { label: 'Sign in again', onPress: () => router.navigate('/reauthenticate') },
    close: { label: 'Back to Today', onPress: () => router.dismissTo('/') },
  };
  const failure =
    errorCode === null
      ? null
      : getRequestFailure(errorCode, subject, formatDraftExpiry(draft, now));

  return (
    <Screen
      title={title}
      headerLeft={
        <IconButton icon="close" label="Close" color="text" onPress={buttons.close.onPress} />
      }
      footer={
        failure ? (
          <>
            <Button {...buttons[failure.actions[0]]} />
            <Button variant="text" {...buttons[failure.actions[1]]} />
          </>
        ) : (
          <Button variant="secondary" label="Cancel" onPress={cancelRequest} />
        )
      }
    >
      {notice}
      {failure ? <StatusMessage {...failure} /> : children}
    </Screen>
  );
}
