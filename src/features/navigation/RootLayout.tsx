import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { PendingDeletionGate } from '@/features/account/PendingDeletionGate';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';
import { PreferencesProvider, usePreferences } from '@/providers/PreferencesProvider';
import { QueryProvider } from '@/providers/QueryProvider';
import { SessionProvider, useSession } from '@/providers/SessionProvider';

import { stackOptions } from './stackOptions';

function RootStack(): ReactNode {
  const { preferences } = usePreferences();
  const { session } = useSession();
  const isDisclaimerAccepted = preferences.disclaimerAcceptedAt !== null;
  const isSignedIn = isDisclaimerAccepted && session !== null;
  useHideSplashScreen(!isSignedIn);

  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(diary)" options={{ headerShown: false }} />
      </Stack.Protected>
      <Stack.Protected guard={!isDisclaimerAccepted}>
        <Stack.Screen name="disclaimer" options={{ headerShown: false }} />
      </Stack.Protected>
      <Stack.Protected guard={isDisclaimerAccepted && !isSignedIn}>
        <Stack.Screen name="sign-in" options={{ headerShown: false }} />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryProvider>
          <PreferencesProvider>
            <PendingDeletionGate>
              <SessionProvider>
                <RootStack />
              </SessionProvider>
            </PendingDeletionGate>
          </PreferencesProvider>
        </QueryProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
