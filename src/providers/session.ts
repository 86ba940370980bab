import { z } from 'zod';

import type { KeyValueStorage } from '@/services/device/types';

const STORAGE_KEY = 'session';

const sessionSchema = z.object({
  token: z.string(),
  email: z.string(),
  user: z.object({ id: z.string(), authSubject: z.string() }),
});

export type Session = z.infer<typeof sessionSchema>;

export function loadSession(secureStorage: KeyValueStorage): Session | null {
  try {
    const json = secureStorage.getItem(STORAGE_KEY);
    return json === null ? null : sessionSchema.parse(JSON.parse(json));
  } catch {
    // Android's keystore can lose its key. Signing in again opens the same diary.
    return null;
  }
}

export function storeSession(
  secureStorage: KeyValueStorage,
  session: Session | null,
): Promise<void> {
  return session
    ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(session))
    : secureStorage.removeItem(STORAGE_KEY);
}
