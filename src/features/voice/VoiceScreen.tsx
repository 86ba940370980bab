import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StatusMessage } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { DraftRequestScreen } from '@/features/analysis/DraftRequestScreen';
import type { DraftRequest } from '@/features/analysis/useDraftRequest';
import { MealLoader } from '@/features/meals/MealLoader';
import { PermissionRefusedScreen } from '@/features/permissions/PermissionRefusedScreen';
import { usePermission } from '@/features/permissions/usePermission';
import { useServices } from '@/providers/ServicesContext';

import { StopReasonNotice } from './StopReasonNotice';
import { transcribeDraft } from './transcribeDraft';
import { TranscriptEditor } from './TranscriptEditor';
import { VoiceRecorder } from './VoiceRecorder';

const TITLE = 'Voice';

const transcriptionRequest: DraftRequest = { send: transcribeDraft };

function NewRecording(): ReactNode {
  const { RecorderProvider } = useServices();
  const permission = usePermission('microphone');

  if (permission === 'refused') {
    return (
      <PermissionRefusedScreen
        title={TITLE}
        permission="microphone"
        message="Farro needs the microphone to hear what you are eating. Allow it in Settings, or type your meal."
        alternative={{ label: 'Enter manually', onPress: () => router.replace('/manual') }}
      />
    );
  }
  return (
    <RecorderProvider>
      {(recorder) => <VoiceRecorder recorder={recorder} hasPermission={permission === 'granted'} />}
    </RecorderProvider>
  );
}

function RecordedDraft({ draft }: { draft: Meal }): ReactNode {
  if (!draft.audioUri) return <TranscriptEditor draft={draft} />;
  return (
    <DraftRequestScreen
      title={TITLE}
      draft={draft}
      subject="recording"
      request={transcriptionRequest}
      notice={<StopReasonNotice />}
    >
      <StatusMessage
        icon="spinner"
        title="Writing it down"
        message="You can correct the words next."
      />
    </DraftRequestScreen>
  );
}

/** Takes a `mealId` parameter to continue a recorded draft. */
export function VoiceScreen(): ReactNode {
  const { mealId } = useLocalSearchParams<{ mealId?: string }>();
  if (mealId === undefined) return <NewRecording />;
  return <MealLoader title={TITLE}>{(draft) => <RecordedDraft draft={draft} />}</MealLoader>;
}
