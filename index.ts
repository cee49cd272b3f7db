import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/app/App';
import { createNativeServices } from './src/platform/createNativeServices';

const services = createNativeServices();

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
