import type { Database } from './database';
import { userProfile } from './schema/profile';

export type UserProfile = typeof userProfile.$inferSelect;

export async function createProfileIfMissing(
  database: Database,
  profile: typeof userProfile.$inferInsert,
): Promise<void> {
  await database.write((orm) => orm.insert(userProfile).values(profile).onConflictDoNothing());
}

export async function getProfile(database: Database): Promise<UserProfile> {
  const profile = await database.read((orm) => orm.select().from(userProfile).get());
  if (!profile) throw new Error('Table user_profile has no row');
  return profile;
}

export async function updateProfile(
  database: Database,
  changes: Partial<UserProfile>,
): Promise<void> {
  await database.write((orm) => orm.update(userProfile).set(changes));
}
