import { type ReactNode, Suspense, use } from 'react';
import { App } from '@/App';

import { createDevServices } from './createDevServices';
import { DevPanel } from './panel/DevPanel';
import { DialogHost } from './fakes/DialogHost';

const devServices = createDevServices();

function DevApp(): ReactNode {
  const { services, scenarios } = use(devServices);
  return (
    <>
      <App services={services} />
      <DevPanel services={services} scenarios={scenarios} />
      <DialogHost />
    </>
  );
}

export function DevRoot(): ReactNode {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}
