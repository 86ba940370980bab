import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/providers/ServicesContext';
import { storeSession } from '@/providers/session';

import { applyScenarios } from '../../dev/fakes/applyScenarios';
import { DialogHost } from '../../dev/fakes/DialogHost';
import { createScenarioStore } from '../../dev/fakes/scenarios';
import { NOW } from './builders';
import { createTestServices } from './createTestServices';
import { TEST_SESSION } from './fakeAuthService';
import { openTestDiary } from './openTestDiary';

/** Starts the app with its real routes. Pass the `services` of an earlier launch to restart it. */
export async function launchApp({
  services = createTestServices(),
  scenarios = {},
  now = NOW,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const scenarioStore = createScenarioStore(scenarios);
  const appServices = applyScenarios(services, scenarioStore);

  function Wrapper({ children }) {
    return (
      <ServicesContext value={appServices}>
        {children}
        <DialogHost />
      </ServicesContext>
    );
  }

  const { getPathname, unmount } = await renderRouter('./src/app', { wrapper: Wrapper });
  return { services, setScenarios: scenarioStore.setState, getPathname, unmount };
}

/** Starts the app signed in on Today, with `meals`, `readings` and `profile` changes stored. */
export async function launchSignedIn({
  services = createTestServices(),
  meals,
  readings,
  profile,
  ...options
} = {}) {
  const { database } = await openTestDiary(services, { meals, readings, profile });
  await storeSession(services.secureStorage, TEST_SESSION);
  const app = await launchApp({ services, ...options });
  await screen.findByText('Carbs today');
  return { ...app, database };
}
