import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createDevServices } from './createDevServices';
import { App } from '../src/app/App';

const services = createDevServices();

function DevRoot(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(DevRoot);
