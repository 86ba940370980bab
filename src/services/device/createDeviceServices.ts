import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import KeyValueStore from 'expo-sqlite/kv-store';
import { Alert, Appearance } from 'react-native';

import { captureServices } from './captureServices';
import { DateTimeField } from './DateTimeField';
import { documentService } from './documentService';
import { createFileStorage } from './fileStorage';
import { playHaptic } from './haptics';
import { networkMonitor } from './networkMonitor';
import { sqliteFiles } from './sqliteFiles';
import type { DeviceServices } from './types';

export function createDeviceServices(): DeviceServices {
  return {
    ...captureServices,
    secureStorage: {
      getItem: SecureStore.getItem,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    preferenceStorage: {
      getItem: (key) => KeyValueStore.getItemSync(key),
      setItem: (key, value) => KeyValueStore.setItem(key, value),
      removeItem: (key) => KeyValueStore.removeItem(key),
    },
    databaseFiles: sqliteFiles,
    persistentFiles: createFileStorage(Paths.document),
    cacheFiles: createFileStorage(Paths.cache),
    documents: documentService,
    network: networkMonitor,
    showDialog: (title, message, buttons) => Alert.alert(title, message, buttons),
    playHaptic,
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    getRegionCode: () => getLocales()[0].regionCode,
    createId: randomUUID,
    DateTimeField,
  };
}
