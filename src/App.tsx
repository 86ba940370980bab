import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { ServicesContext } from '@/providers/ServicesContext';
import { deleteTemporaryFiles } from '@/services/device/temporaryFiles';
import type { Services } from '@/services/Services';

// The first screen that has content hides the splash screen; see useHideSplashScreen.
void preventAutoHideAsync();

const routes = require.context('./app');

export function App({ services }: { services: Services }): ReactNode {
  useEffect(() => void deleteTemporaryFiles(services.cacheFiles), [services]);

  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
