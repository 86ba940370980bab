import type { ComponentType, ReactNode, Ref } from 'react';

export type PermissionName = 'camera' | 'microphone';

export interface PermissionService {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and resolves to the answer. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): void;
}

export interface ScannedBarcode {
  digits: string;
  /** The digits alone do not tell UPC-E from EAN-8. */
  isUpcE: boolean;
}

export type CameraState = 'starting' | 'ready' | 'failed';

export interface CameraHandle {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isFlashOn?: boolean;
  isTorchOn?: boolean;
  onStateChange: (state: CameraState) => void;
  /** Called repeatedly while a barcode is in view. Scanning is off without it. */
  onBarcodeScanned?: (barcode: ScannedBarcode) => void;
}

export interface PhotoService {
  /** Returns the URI of a temporary copy of a library photo, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Returns the URI of a temporary, downscaled JPEG that has no metadata. */
  downscalePhoto(uri: string): Promise<string>;
}

export interface RecorderStatus {
  /** False once the system has paused or stopped the recording. */
  isRecording: boolean;
  durationMs: number;
  /** From -160 (silence) to 0 (full scale). */
  levelDb: number;
}

export interface RecordedFile {
  /** A temporary file. */
  uri: string;
  durationMs: number;
}

export interface Recorder {
  /** Resolves to the URI of the temporary file, or to null if it is created only on stopping. */
  startRecording(): Promise<string | null>;
  getStatus(): RecorderStatus;
  /** Rejects once `RecorderProvider` has unmounted, which also ends the recording. */
  stopRecording(): Promise<RecordedFile>;
}

export interface RecorderProviderProps {
  children: (recorder: Recorder) => ReactNode;
}

interface UploadFile {
  uri: string;
  name: string;
  /** The MIME type. Android rejects a file part without one. */
  type: string;
}

export type AppendFormFile = (form: FormData, fieldName: string, file: UploadFile) => Promise<void>;

/** The camera, the photo library and the microphone. */
export interface CaptureServices {
  permissions: PermissionService;
  /** Fills its parent with the back camera's picture. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  photos: PhotoService;
  /** Owns a native recorder for as long as it is mounted. */
  RecorderProvider: ComponentType<RecorderProviderProps>;
  appendFormFile: AppendFormFile;
  /** A missing file is not an error. */
  deleteTemporaryFile: (uri: string) => void;
}
