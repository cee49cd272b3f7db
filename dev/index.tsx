import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createDevServices } from './createDevServices';
import { createFakeControllerService } from './createFakeControllerService';
import { createPersistentBillingService } from './createPersistentBillingService';
import { DevPanel } from './panel/DevPanel';
import { App } from '../src/app/App';

const fakes = { billing: createPersistentBillingService(), controller: createFakeControllerService() };
const services = createDevServices(fakes);

function DevRoot(): ReactElement {
  return (
    <>
      <App services={services} />
      <DevPanel {...fakes} />
    </>
  );
}

registerRootComponent(DevRoot);
