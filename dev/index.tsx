import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { createDevServices } from './createDevServices';
import { createFakeControllerService } from './createFakeControllerService';
import { createPersistentBillingService } from './createPersistentBillingService';
import { FONT_FILES } from './fontFiles';
import { DevPanel } from './panel/DevPanel';
import { App } from '../src/app/App';

const fakes = { billing: createPersistentBillingService(), controller: createFakeControllerService() };
const services = createDevServices(fakes);

function DevRoot(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (fontError) throw fontError;
  if (!areFontsLoaded) return null;
  return (
    <>
      <App services={services} />
      <DevPanel {...fakes} />
    </>
  );
}

registerRootComponent(DevRoot);
