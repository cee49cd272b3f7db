import type { EngineWarningDisplayProps } from '../engineWarning/EngineWarningDisplay';

export const EWD_TAKEOFF_MEMO: EngineWarningDisplayProps = {
  n1Percent: [19.6, 19.5],
  leverN1Percent: [19.6, 19.5],
  maxN1Percent: 92,
  egtCelsius: [432, 441],
  egtLimitCelsius: null,
  n2Percent: [58.4, 58.3],
  fuelFlowKgPerHour: [300, 300],
  thrustLimit: { mode: 'FLX', n1Percent: 84.8, flexTemperatureCelsius: 55 },
  fuelOnBoardKg: 9500,
  flapConfiguration: '1+F',
  leftMessages: [
    { heading: 'T.O', text: 'AUTO BRK MAX', color: 'green' },
    { text: '    SIGNS ON', color: 'green' },
    { text: '    CABIN READY', color: 'green' },
    { text: '    SPLRS ARM', color: 'green' },
    { text: '    FLAPS T.O', color: 'green' },
    { text: '    T.O CONFIG', color: 'green', action: 'TEST' },
  ],
  rightMessages: [
    { text: 'PARK BRK', color: 'green' },
    { text: 'TCAS STBY', color: 'green' },
  ],
};

export const EWD_CRUISE: EngineWarningDisplayProps = {
  n1Percent: [84.6, 84.6],
  leverN1Percent: [89.4, 89.4],
  maxN1Percent: 96,
  egtCelsius: [628, 636],
  egtLimitCelsius: 915,
  n2Percent: [91.8, 91.6],
  fuelFlowKgPerHour: [1200, 1200],
  thrustLimit: { mode: 'CLB', n1Percent: 89.4 },
  fuelOnBoardKg: 6380,
  flapConfiguration: '0',
  leftMessages: [
    { text: 'SEAT BELTS', color: 'green' },
    { text: 'NO SMOKING', color: 'green' },
  ],
  rightMessages: [],
};

export const EWD_ENGINE_FIRE: EngineWarningDisplayProps = {
  ...EWD_CRUISE,
  leftMessages: [
    { heading: 'ENG 1', text: 'FIRE', color: 'red' },
    { text: '-THR LEVER 1', color: 'cyan', action: 'IDLE' },
    { text: '-ENG MASTER 1', color: 'cyan', action: 'OFF' },
    { text: '-ENG 1 FIRE P/B', color: 'cyan', action: 'PUSH' },
    { text: '-AGENT 1 AFT 10 S', color: 'cyan', action: 'DISCH' },
    { text: '-ATC', color: 'cyan', action: 'NOTIFY' },
  ],
  rightMessages: [{ text: 'LAND ASAP', color: 'red' }],
};
