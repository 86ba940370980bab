import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import type { ReactNode } from 'react';

import type { Recorder, RecorderProviderProps } from './captureTypes';

const SILENCE_DB = -160;

/** Mono AAC at the speech recognizer's sample rate. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

function createRecorder(audioRecorder: AudioRecorder): Recorder {
  return {
    async startRecording() {
      // iOS rejects allowsRecording without playsInSilentMode.
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      // Android rejects a second prepare call, which would follow a record call that failed.
      if (!audioRecorder.getStatus().canRecord) await audioRecorder.prepareToRecordAsync();
      audioRecorder.record();
      return audioRecorder.uri;
    },
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DB } = audioRecorder.getStatus();
      return { isRecording, durationMs: durationMillis, levelDb: metering };
    },
    async stopRecording() {
      try {
        // Stopping resets the duration.
        const { durationMillis } = audioRecorder.getStatus();
        await audioRecorder.stop();
        if (!audioRecorder.uri) throw new Error('The recorder has no URI after stopping');
        return { uri: audioRecorder.uri, durationMs: durationMillis };
      } finally {
        // A failure to restore the audio mode must not lose the recording.
        await setAudioModeAsync({ allowsRecording: false }).catch(() => undefined);
      }
    },
  };
}

export function RecorderProvider({ children }: RecorderProviderProps): ReactNode {
  return children(createRecorder(useAudioRecorder(RECORDING_OPTIONS)));
}
