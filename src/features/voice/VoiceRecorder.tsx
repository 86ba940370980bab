import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { storeMeal } from '@/db/mealRepository';
import { Notice, Quantity, Screen, spacing, Text, useIsCompactWindow } from '@/design-system';
import { buildMeal } from '@/domain/mealDefaults';
import { getMediaPath } from '@/features/meals/mediaFiles';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useServices } from '@/providers/ServicesContext';
import type { Recorder } from '@/services/device/captureTypes';

import { MAX_RECORDING_MS, type Recording } from './recordAudio';
import { RecordButton } from './RecordButton';
import { useRecording } from './useRecording';
import { Waveform } from './Waveform';

/** "0:07" */
function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface VoiceRecorderProps {
  recorder: Recorder;
  hasPermission: boolean;
}

/** Stores the recording as a draft, then sets the route's `mealId` to have it transcribed. */
export function VoiceRecorder({ recorder, hasPermission }: VoiceRecorderProps): ReactNode {
  const { persistentFiles, createId } = useServices();
  const isCompact = useIsCompactWindow();
  const draftCreation = useDiaryMutation({
    failureTitle: 'Could not save this recording',
    async write({ database, userId }, { uri, stopReason }: Recording) {
      const mealId = createId();
      const audioUri = getMediaPath(userId, mealId, 'm4a');
      await persistentFiles.moveFile(uri, audioUri);
      const draft = buildMeal(mealId, new Date(), { userId, inputMethod: 'voice', audioUri });
      await storeMeal(database, draft);
      return { mealId, stopReason };
    },
    onSuccess: (params) => router.setParams(params),
  });
  const { statuses, errorMessage, startRecording, stopRecording } = useRecording(
    recorder,
    draftCreation.mutate,
  );

  return (
    <Screen
      title="Voice"
      footer={
        <RecordButton
          isRecording={statuses !== null}
          isDisabled={!hasPermission || draftCreation.isPending}
          onStart={startRecording}
          onStop={stopRecording}
        />
      }
    >
      <View style={[styles.prompt, isCompact && styles.compactPrompt]}>
        <Text role="heading" variant={isCompact ? 'title' : 'titleLarge'} align="center">
          What are you eating?
        </Text>
        <Text color="textSecondary" align="center">
          “A bowl of porridge with half a banana”
        </Text>
      </View>
      <View style={styles.status}>
        {errorMessage ? (
          <Notice tone="warning" message={errorMessage} />
        ) : (
          <View style={styles.meter}>
            <Waveform statuses={statuses ?? []} />
            <Quantity
              size="medium"
              color={statuses ? 'text' : 'textSecondary'}
              value={formatDuration(statuses?.at(-1)?.durationMs ?? 0)}
              unit={`of ${formatDuration(MAX_RECORDING_MS)}`}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm, paddingTop: spacing.xl },
  compactPrompt: { paddingTop: 0 },
  status: { flexGrow: 1, justifyContent: 'center' },
  meter: { alignItems: 'center', gap: spacing.lg },
});
