import { createRunningGenerator } from './electrical';
import type { ApuPageProps } from '../apu/ApuPage';

export const APU_RUNNING: ApuPageProps = {
  isAvailable: true,
  generator: createRunningGenerator(38),
  isGeneratorOnLine: true,
  bleedValve: { isOpen: true },
  bleedPressurePsi: 36,
  speedPercent: 100,
  egtCelsius: 520,
  maxEgtCelsius: 675,
  isFlapOpen: true,
};

export const APU_STARTING: ApuPageProps = {
  isAvailable: false,
  generator: null,
  isGeneratorOnLine: false,
  bleedValve: { isOpen: false },
  bleedPressurePsi: 0,
  speedPercent: 42,
  egtCelsius: 790,
  maxEgtCelsius: 1090,
  isFlapOpen: true,
};
