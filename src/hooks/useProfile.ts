import { getProfile, type UserProfile } from '@/db/profileRepository';

import { useDiaryQuery } from './useDiaryQuery';

export function useProfileQuery(): UserProfile | undefined {
  return useDiaryQuery(['profile'], getProfile);
}

/** Returns the profile, which the diary's layout loads before it renders any screen. */
export function useProfile(): UserProfile {
  const profile = useProfileQuery();
  if (!profile) throw new Error('useProfile was called before the profile was loaded');
  return profile;
}
