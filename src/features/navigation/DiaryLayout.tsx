import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { sheetRouteOptions } from '@/design-system';
import { useOrphanFileCleanup } from '@/features/drafts/useOrphanFileCleanup';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';
import { useProfileQuery } from '@/hooks/useProfile';
import { DiaryProvider } from '@/providers/DiaryProvider';
import { useSession } from '@/providers/SessionProvider';

import { stackOptions } from './stackOptions';

function DiaryStack(): ReactNode {
  const isProfileLoaded = useProfileQuery() !== undefined;
  useHideSplashScreen(isProfileLoaded);
  useOrphanFileCleanup();
  if (!isProfileLoaded) return null;

  return (
    <Stack
      screenOptions={({ route }) =>
        route.name.startsWith('sheets/') ? sheetRouteOptions : stackOptions
      }
    >
      <Stack.Screen name="index" options={{ headerShown: false }} />
    </Stack>
  );
}

export function DiaryLayout(): ReactNode {
  const { session } = useSession();
  if (!session) return null;
  return (
    <DiaryProvider user={session.user}>
      <DiaryStack />
    </DiaryProvider>
  );
}
