import { type Database, openDatabase } from '@/db/database';
import { createProfileIfMissing } from '@/db/profileRepository';
import { getRegionDefaults } from '@/domain/region';
import type { DeviceServices } from '@/services/device/types';

import { loadPreferences } from './preferences';
import type { Session } from './session';

/** One account's data on this phone. */
export interface Diary {
  userId: string;
  database: Database;
}

/** Returns the directory of an account's files, in both `persistentFiles` and `cacheFiles`. */
export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

export async function openDiary(
  device: Pick<DeviceServices, 'databaseFiles' | 'preferenceStorage' | 'getRegionCode'>,
  user: Session['user'],
): Promise<Diary> {
  const { disclaimerAcceptedAt } = loadPreferences(device.preferenceStorage);
  if (disclaimerAcceptedAt === null)
    throw new Error('Cannot open a diary while disclaimerAcceptedAt is null');

  const database = await openDatabase(device.databaseFiles, user.id);
  try {
    await createProfileIfMissing(database, {
      ...user,
      ...getRegionDefaults(device.getRegionCode()),
      disclaimerAcceptedAt,
      createdAt: new Date().toISOString(),
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return { userId: user.id, database };
}
