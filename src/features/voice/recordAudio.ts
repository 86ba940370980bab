import { AppState } from 'react-native';

import type { RecordedFile, Recorder, RecorderStatus } from '@/services/device/captureTypes';

export const MAX_RECORDING_MS = 60_000;
const POLL_INTERVAL_MS = 100;

export type StopReason = 'user' | 'limit' | 'interruption';

export interface Recording extends RecordedFile {
  stopReason: StopReason;
}

interface RecordingOptions {
  /** Aborts when the user stops the recording. */
  signal: AbortSignal;
  onProgress: (status: RecorderStatus) => void;
  deleteTemporaryFile: (uri: string) => void;
}

function waitForStop(
  recorder: Recorder,
  { signal, onProgress }: RecordingOptions,
): Promise<StopReason> {
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      const status = recorder.getStatus();
      if (!status.isRecording) stopWaiting('interruption');
      else if (status.durationMs >= MAX_RECORDING_MS) stopWaiting('limit');
      else onProgress(status);
    }, POLL_INTERVAL_MS);
    // Timers do not run in the background, and the recorder would resume unseen on return.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopWaiting('interruption');
    });

    function stopWaiting(reason: StopReason): void {
      clearInterval(timer);
      subscription.remove();
      resolve(reason);
    }

    signal.addEventListener('abort', () => stopWaiting('user'));
    if (signal.aborted) stopWaiting('user');
  });
}

/** Records until the user stops, the time limit is reached or the system interrupts. */
export async function recordAudio(
  recorder: Recorder,
  options: RecordingOptions,
): Promise<Recording> {
  const uri = await recorder.startRecording();
  const stopReason = await waitForStop(recorder, options);
  try {
    return { ...(await recorder.stopRecording()), stopReason };
  } catch (error) {
    if (uri) options.deleteTemporaryFile(uri);
    throw error;
  }
}
