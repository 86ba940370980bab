import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Its props are on the element with the test ID "camera", where `fireEvent` reaches them. */
function FakeCameraPreview({ ref, ...props }) {
  const { onStateChange } = props;
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///temporary/camera.jpg' }));
  useEffect(() => onStateChange('ready'), [onStateChange]);
  return <View testID="camera" {...props} />;
}

export const RECORDING_URI = 'file:///temporary/recording.m4a';

function createFakeRecorder() {
  let startTimeMs = 0;
  let isRecording = false;
  return {
    async startRecording() {
      startTimeMs = Date.now();
      isRecording = true;
      return RECORDING_URI;
    },
    getStatus: () => ({ isRecording, durationMs: Date.now() - startTimeMs, levelDb: -20 }),
    async stopRecording() {
      isRecording = false;
      return { uri: RECORDING_URI, durationMs: Date.now() - startTimeMs };
    },
    /** Pauses the recording, as the system does for a phone call. */
    simulateInterruption() {
      isRecording = false;
    },
  };
}

/** Also returns the `recorder` that `RecorderProvider` provides, for tests to control. */
export function createFakeCaptureServices() {
  const recorder = createFakeRecorder();
  return {
    permissions: {
      isGranted: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      openSettings: jest.fn(),
    },
    CameraPreview: FakeCameraPreview,
    photos: {
      pickPhoto: jest.fn(async () => 'file:///temporary/library.jpg'),
      downscalePhoto: jest.fn(async (uri) => uri.replace('.jpg', '-downscaled.jpg')),
    },
    recorder,
    RecorderProvider: ({ children }) => children(recorder),
    deleteTemporaryFile: jest.fn(),
  };
}
