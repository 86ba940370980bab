import { z } from 'zod';

import type { KeyValueStorage } from '@/services/device/types';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  disclaimerAcceptedAt: z.string().nullable().default(null),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  isHapticsEnabled: z.boolean().default(true),
});

/** Settings of the phone, shared by all accounts on it. */
export type Preferences = z.infer<typeof preferencesSchema>;

export function loadPreferences(storage: KeyValueStorage): Preferences {
  return preferencesSchema.parse(JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}'));
}

export async function storePreferences(
  storage: KeyValueStorage,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  const preferences = { ...loadPreferences(storage), ...changes };
  await storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  return preferences;
}
