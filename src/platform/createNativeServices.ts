import { expoBilling } from './billing/expoBilling';
import { createBaseServices } from './createBaseServices';
import { nativeController } from './nativeController';
import type { Services } from '../services/services';

export function createNativeServices(): Services {
  return { ...createBaseServices(), billing: expoBilling, controller: nativeController };
}
