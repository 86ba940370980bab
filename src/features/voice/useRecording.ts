import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/ServicesContext';
import type { Recorder, RecorderStatus } from '@/services/device/captureTypes';

import { recordAudio, type Recording } from './recordAudio';

const MIN_RECORDING_MS = 700;
const TOO_SHORT_MESSAGE = 'That was too short. Keep holding the button while you speak.';
const FAILURE_MESSAGE = 'Could not record. Another app or a call may be using the microphone.';

interface RecordingControls {
  /** The statuses of the current recording, oldest first, or null while there is none. */
  statuses: RecorderStatus[] | null;
  errorMessage: string | null;
  startRecording: () => void;
  stopRecording: () => void;
}

/** Passes each usable recording to `onRecorded`. Leaving the screen discards the current one. */
export function useRecording(
  recorder: Recorder,
  onRecorded: (recording: Recording) => void,
): RecordingControls {
  const { deleteTemporaryFile } = useServices();
  const playHaptic = useHaptics();
  const controllerRef = useRef<AbortController>(null);
  const isFocusedRef = useRef(false);
  const [statuses, setStatuses] = useState<RecorderStatus[] | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        controllerRef.current?.abort();
      };
    }, []),
  );

  async function startRecording(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    playHaptic('impact');
    setErrorMessage(null);
    setStatuses([]);
    try {
      const recording = await recordAudio(recorder, {
        signal: controllerRef.current.signal,
        onProgress: (status) => setStatuses((previous) => previous && [...previous, status]),
        deleteTemporaryFile,
      });
      if (isFocusedRef.current && recording.durationMs >= MIN_RECORDING_MS) {
        playHaptic('impact');
        onRecorded(recording);
      } else {
        deleteTemporaryFile(recording.uri);
        setErrorMessage(recording.stopReason === 'user' ? TOO_SHORT_MESSAGE : FAILURE_MESSAGE);
      }
    } catch {
      setErrorMessage(FAILURE_MESSAGE);
    } finally {
      controllerRef.current = null;
      setStatuses(null);
    }
  }

  return {
    statuses,
    errorMessage,
    startRecording: () => void startRecording(),
    stopRecording: () => controllerRef.current?.abort(),
  };
}
