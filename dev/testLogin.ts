import { reloadAppAsync } from 'expo';
import { getDatabaseFileName } from '@/db/database';
import { openDiary } from '@/providers/diary';
import { storePreferences } from '@/providers/preferences';
import { loadSession, storeSession } from '@/providers/session';
import type { Services } from '@/services/Services';

import { storeSampleDiary } from './sample/sampleDiary';

/** The server's dev entry creates this account. */
export const TEST_LOGIN = { email: 'demo@example.com', password: 'farro-demo-password' };

const SAMPLE_REQUEST_KEY = 'dev.isSampleDiaryRequested';
const SAMPLE_DAY_COUNT = 21;

/** Signs in as the test account and restarts the app. */
export async function signInWithTestLogin(
  services: Services,
  { withSampleDiary }: { withSampleDiary: boolean },
): Promise<void> {
  const response = await services.auth.signIn(TEST_LOGIN);
  await storePreferences(services.preferenceStorage, {
    disclaimerAcceptedAt: new Date().toISOString(),
  });
  await storeSession(services.secureStorage, { ...response, email: TEST_LOGIN.email });
  if (withSampleDiary) await services.preferenceStorage.setItem(SAMPLE_REQUEST_KEY, 'true');
  await reloadAppAsync();
}

/** Replaces the test account's diary with the sample. It runs before the app opens the database. */
export async function storeRequestedSampleDiary(services: Services): Promise<void> {
  const session = loadSession(services.secureStorage);
  if (
    session?.email !== TEST_LOGIN.email ||
    !services.preferenceStorage.getItem(SAMPLE_REQUEST_KEY)
  )
    return;

  await services.databaseFiles.deleteFile(getDatabaseFileName(session.user.id));
  const diary = await openDiary(services, session.user);
  await storeSampleDiary(diary, { now: new Date(), dayCount: SAMPLE_DAY_COUNT });
  await diary.database.close();
  await services.preferenceStorage.removeItem(SAMPLE_REQUEST_KEY);
}
