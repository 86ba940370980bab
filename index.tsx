import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { createServices } from '@/services/createServices';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is ${apiUrl}`);
}

if (!process.env.EXPO_PUBLIC_CONTACT_EMAIL) {
  throw new Error('EXPO_PUBLIC_CONTACT_EMAIL must be set, because Open Food Facts requires it');
}

const services = createServices(apiUrl, createDeviceServices());

function ProductionRoot(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(ProductionRoot);
