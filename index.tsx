import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { readBuildSettings } from '@/services/buildSettings';
import { createServices } from '@/services/createServices';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createServices(readBuildSettings(), createDeviceServices());

function ProductionRoot(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(ProductionRoot);
