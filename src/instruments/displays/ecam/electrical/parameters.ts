import { isInRange } from '../colorRules';
import type { Parameter } from '../indicators/ParameterBox';

const NORMAL_AC_VOLTS = { min: 110, max: 120 };
const NORMAL_FREQUENCY_HZ = { min: 390, max: 410 };
const NORMAL_DC_VOLTS = { min: 25, max: 31 };
const MAX_LOAD_PERCENT = 100;
const MIN_RECTIFIER_AMPS = 5;
const MAX_DISCHARGE_AMPS = 5;

export interface AcOutput {
  volts: number;
  frequencyHz: number;
}

export interface GeneratorState extends AcOutput {
  /** The position of the pushbutton. A failed generator that is still on shows zeros. */
  isOn: boolean;
  loadPercent: number;
}

export interface DcOutput {
  volts: number;
  amps: number;
}

/** `amps` is positive while charging and negative while discharging. */
export interface BatteryState extends DcOutput {
  isOn: boolean;
  /** The contactor to the DC BAT bus is closed. */
  isConnected: boolean;
}

export function getAcParameters({ volts, frequencyHz }: AcOutput): Parameter[] {
  return [
    { value: volts, unit: 'V', isNormal: isInRange(volts, NORMAL_AC_VOLTS) },
    { value: frequencyHz, unit: 'HZ', isNormal: isInRange(frequencyHz, NORMAL_FREQUENCY_HZ) },
  ];
}

export function getGeneratorParameters(generator: GeneratorState): Parameter[] {
  const { loadPercent } = generator;
  return [
    { value: loadPercent, unit: '%', isNormal: loadPercent <= MAX_LOAD_PERCENT },
    ...getAcParameters(generator),
  ];
}

function getDcParameters({ volts, amps }: DcOutput, isCurrentNormal: boolean): Parameter[] {
  return [
    { value: volts, unit: 'V', isNormal: isInRange(volts, NORMAL_DC_VOLTS) },
    { value: Math.abs(amps), unit: 'A', isNormal: isCurrentNormal },
  ];
}

export function getRectifierParameters(rectifier: DcOutput): Parameter[] {
  return getDcParameters(rectifier, rectifier.amps > MIN_RECTIFIER_AMPS);
}

export function getBatteryParameters(battery: BatteryState): Parameter[] {
  return getDcParameters(battery, battery.amps >= -MAX_DISCHARGE_AMPS);
}
