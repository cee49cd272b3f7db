import type { ElectricalPageProps } from '../electrical/ElectricalPage';
import type { AcOutput, BatteryState, DcOutput, GeneratorState } from '../electrical/parameters';

export const NOMINAL_AC: AcOutput = { volts: 115, frequencyHz: 400 };
export const FAILED_GENERATOR: GeneratorState = { isOn: true, loadPercent: 0, volts: 0, frequencyHz: 0 };
export const CHARGED_BATTERY: BatteryState = { isOn: true, isConnected: false, volts: 28, amps: 0 };
export const UNPOWERED_RECTIFIER: DcOutput = { volts: 0, amps: 0 };

export function createRunningGenerator(loadPercent: number): GeneratorState {
  return { ...NOMINAL_AC, isOn: true, loadPercent };
}

export const ELECTRICAL_NORMAL: ElectricalPageProps = {
  sources: {
    ac1: 'generator1',
    ac2: 'generator2',
    acEssential: 'ac1',
    dc1: 'tr1',
    dc2: 'tr2',
    dcBattery: 'dc1',
    dcEssential: 'dcBattery',
  },
  batteries: [CHARGED_BATTERY, CHARGED_BATTERY],
  rectifiers: [
    { volts: 28, amps: 62 },
    { volts: 28, amps: 48 },
  ],
  generators: [createRunningGenerator(34), createRunningGenerator(30)],
  drives: [
    { oilTemperatureCelsius: 102, fault: null },
    { oilTemperatureCelsius: 98, fault: null },
  ],
  apuGenerator: null,
  externalPower: null,
  essentialRectifier: null,
  emergencyGenerator: null,
  staticInverter: null,
  isAcEssentialShed: false,
  isDcEssentialShed: false,
  isGalleyShed: false,
};

export const ELECTRICAL_GENERATOR_FAULT: ElectricalPageProps = {
  ...ELECTRICAL_NORMAL,
  sources: { ...ELECTRICAL_NORMAL.sources, ac1: 'generator2' },
  generators: [FAILED_GENERATOR, createRunningGenerator(56)],
  isGalleyShed: true,
};

export const ELECTRICAL_EMERGENCY: ElectricalPageProps = {
  ...ELECTRICAL_NORMAL,
  sources: {
    ac1: null,
    ac2: null,
    acEssential: 'emergencyGenerator',
    dc1: null,
    dc2: null,
    dcBattery: null,
    dcEssential: 'essentialTr',
  },
  rectifiers: [UNPOWERED_RECTIFIER, UNPOWERED_RECTIFIER],
  generators: [FAILED_GENERATOR, FAILED_GENERATOR],
  essentialRectifier: { volts: 28, amps: 55 },
  emergencyGenerator: NOMINAL_AC,
};
