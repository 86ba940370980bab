import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/providers/ServicesContext';
import type { Services } from '@/services/Services';

// The first screen that has content hides the splash screen; see useHideSplashScreen.
void preventAutoHideAsync();

const routes = require.context('./app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
