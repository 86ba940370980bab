import { getLocales } from 'expo-localization';
import { networkMonitor } from '@/services/device/networkMonitor';
import { sqliteFiles } from '@/services/device/sqliteFiles';
import type { DeviceServices, KeyValueStorage } from '@/services/device/types';

import { showFakeDialog } from '../fakes/DialogHost';
import { browserCaptureServices } from './browserCaptureServices';
import { BrowserDateTimeField } from './BrowserDateTimeField';
import { browserDocumentService } from './browserDocumentService';
import { createBrowserFileStorage } from './browserFileStorage';

const browserStorage: KeyValueStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** Replaces the native modules that a browser lacks. */
export async function createPreviewDeviceServices(): Promise<DeviceServices> {
  return {
    ...browserCaptureServices,
    secureStorage: browserStorage,
    preferenceStorage: browserStorage,
    databaseFiles: sqliteFiles,
    persistentFiles: await createBrowserFileStorage(await caches.open('farro-files')),
    cacheFiles: await createBrowserFileStorage(),
    documents: browserDocumentService,
    network: networkMonitor,
    showDialog: showFakeDialog,
    playHaptic: () => undefined,
    setSystemAppearance: () => undefined,
    getRegionCode: () => getLocales()[0].regionCode,
    createId: () => crypto.randomUUID(),
    DateTimeField: BrowserDateTimeField,
  };
}
