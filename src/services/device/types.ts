import type { ComponentType } from 'react';

import type { DatabaseFiles } from '@/db/connection';

import type { CaptureServices } from './captureTypes';

export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Files under one root directory. Paths are relative, and writing creates parent directories. */
export interface FileStorage {
  getUri(path: string): string;
  moveFile(sourceUri: string, path: string): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  appendToFile(path: string, content: Uint8Array): Promise<void>;
  /** Returns the paths of the files in `directory`, which has no subdirectories and may be missing. */
  listFiles(directory: string): Promise<string[]>;
  /** A missing file is not an error. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory(directory: string): Promise<void>;
}

export interface DialogButton {
  text: string;
  style?: 'cancel' | 'destructive';
  onPress?: () => void;
}

/** Has the signature of `Alert.alert`. Android shows at most three buttons. */
export type ShowDialog = (title: string, message: string, buttons?: DialogButton[]) => void;

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy of the document. */
  deleteCopy(): void;
}

interface MailMessage {
  subject: string;
  body: string;
  attachmentUris: string[];
}

/** The system interfaces that bring files into the app and send them out. */
export interface DocumentService {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  isMailAvailable(): Promise<boolean>;
  composeMail(message: MailMessage): Promise<void>;
  /** Returns the URI of a temporary PDF file. */
  printToPdf(html: string): Promise<string>;
}

export interface DateTimeFieldProps {
  /** Read by screen readers. */
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  onChange: (value: Date) => void;
  minimumDate?: Date;
  /** Android's time dialog ignores this limit, so validate the time of day after the change. */
  maximumDate?: Date;
}

export type HapticEffect = 'impact' | 'selection' | 'success';

export interface DeviceServices extends CaptureServices {
  secureStorage: KeyValueStorage;
  preferenceStorage: KeyValueStorage;
  databaseFiles: DatabaseFiles;
  /** For photos and recordings. */
  persistentFiles: FileStorage;
  /** For reports and exports. The system may delete these. */
  cacheFiles: FileStorage;
  documents: DocumentService;
  network: NetworkMonitor;
  showDialog: ShowDialog;
  playHaptic: (effect: HapticEffect) => void;
  /** Applies the appearance setting to the keyboard, alerts and pickers. */
  setSystemAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  getRegionCode: () => string | null;
  createId: () => string;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}
