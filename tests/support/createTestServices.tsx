import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { showFakeDialog } from '../../dev/fakes/DialogHost';
import { createFakeAnalysisService } from '../../dev/fakes/fakeAnalysisService';
import { createFakeProductService } from '../../dev/fakes/fakeProductService';
import { createFakeTranscriptionService } from '../../dev/fakes/fakeTranscriptionService';
import { createMemoryFileStorage } from '../../dev/fakes/memoryFileStorage';
import { createFakeAuthService } from './fakeAuthService';
import { createFakeCaptureServices } from './fakeCaptureServices';
import { createMemoryDatabaseFiles } from './memoryDatabaseFiles';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** The content of a moved file is its source URI. */
function createTestFileStorage(rootUri) {
  return createMemoryFileStorage({
    getUri: (path) => `${rootUri}/${path}`,
    readUri: async (uri) => new TextEncoder().encode(uri),
  });
}

/** Takes a local time such as "2027-01-08T12:00" as text. */
function FakeDateTimeField({ label, value, onChange }) {
  return (
    <TextInput
      aria-label={label}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

/** The services of a phone on which Farro has just been installed. */
export function createTestServices(overrides = {}) {
  return {
    auth: createFakeAuthService(),
    analysis: createFakeAnalysisService('fixed reply'),
    transcription: createFakeTranscriptionService('fixed reply'),
    products: createFakeProductService('fixed reply'),
    ...createFakeCaptureServices(),
    secureStorage: createMemoryStorage(),
    preferenceStorage: createMemoryStorage(),
    databaseFiles: createMemoryDatabaseFiles(),
    persistentFiles: createTestFileStorage('file:///documents'),
    cacheFiles: createTestFileStorage('file:///cache'),
    documents: {
      pickDocument: jest.fn(async () => null),
      shareFile: jest.fn(async () => undefined),
      isMailAvailable: jest.fn(async () => true),
      composeMail: jest.fn(async () => undefined),
      printToPdf: jest.fn(async () => 'file:///print/report.pdf'),
    },
    network: { isOnline: async () => true, subscribe: () => () => undefined },
    showDialog: showFakeDialog,
    playHaptic: jest.fn(),
    setSystemAppearance: jest.fn(),
    getRegionCode: () => 'US',
    createId: () => randomUUID(),
    DateTimeField: FakeDateTimeField,
    ...overrides,
  };
}
