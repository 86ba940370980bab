import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createServices } from '@/services/createServices';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/Services';

import { applyScenarios } from './fakes/applyScenarios';
import { createScenarioStore, type ScenarioStore } from './fakes/scenarios';
import { createPreviewDeviceServices } from './preview/createPreviewDeviceServices';
import { storeRequestedSampleDiary } from './testLogin';

/** The server runs on the bundler's host, which is also an address that a phone can reach. */
function getDevApiUrl(): string {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 8000}`;
}

export async function createDevServices(): Promise<{
  services: Services;
  scenarios: ScenarioStore;
}> {
  const device =
    Platform.OS === 'web' ? await createPreviewDeviceServices() : createDeviceServices();
  const scenarios = createScenarioStore();
  const settings = {
    apiUrl: getDevApiUrl(),
    contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL ?? 'development build',
  };
  const services = applyScenarios(createServices(settings, device), scenarios);
  await storeRequestedSampleDiary(services);
  return { services, scenarios };
}
