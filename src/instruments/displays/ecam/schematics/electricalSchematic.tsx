import type { SchematicDrawing } from './schematicDrawing';
import type {
  ElectricalToggleId,
  ElectricalToggles,
} from '../../../../domain/systems/electrical/electricalToggles';
import {
  isGeneratorRunning,
  isOnSingleGenerator,
  solveElectrics,
  type AcSource,
  type BusSources,
  type ChannelNumber,
} from '../../../../domain/systems/electrical/solveElectrics';
import { ElectricalPage, type ElectricalPageProps } from '../electrical/ElectricalPage';
import type { BatteryState, DcOutput, GeneratorState } from '../electrical/parameters';
import {
  CHARGED_BATTERY,
  createRunningGenerator,
  ELECTRICAL_NORMAL,
  FAILED_GENERATOR,
  NOMINAL_AC,
  UNPOWERED_RECTIFIER,
} from '../situations/electrical';

// Illustrative readings.
const LOAD_PERCENT_PER_BUS = 30;
const AMPS_PER_BUS = 50;
const DISCHARGING_BATTERY: BatteryState = { ...CHARGED_BATTERY, volts: 25, amps: -22 };

function getGenerator({ ac1, ac2 }: BusSources, source: AcSource): GeneratorState {
  return createRunningGenerator(LOAD_PERCENT_PER_BUS * [ac1, ac2].filter((bus) => bus === source).length);
}

function getRectifier(sources: BusSources, channel: ChannelNumber): DcOutput {
  if (sources[`dc${channel}`] !== `tr${channel}`) return UNPOWERED_RECTIFIER;
  const busCount = sources.dc1 === 'dcBattery' || sources.dc2 === 'dcBattery' ? 2 : 1;
  return { volts: 28, amps: AMPS_PER_BUS * busCount };
}

function getPageProps(activeIds: ElectricalToggles): ElectricalPageProps {
  const sources = solveElectrics(activeIds);
  const isOnBatteries = sources.acEssential === 'staticInverter';
  const battery = isOnBatteries ? DISCHARGING_BATTERY : CHARGED_BATTERY;
  const getEngineGenerator = (channel: ChannelNumber): GeneratorState =>
    isGeneratorRunning(activeIds, channel) ? getGenerator(sources, `generator${channel}`) : FAILED_GENERATOR;
  return {
    ...ELECTRICAL_NORMAL,
    sources,
    batteries: [battery, battery],
    rectifiers: [getRectifier(sources, 1), getRectifier(sources, 2)],
    generators: [getEngineGenerator(1), getEngineGenerator(2)],
    apuGenerator: activeIds.has('apuOn') ? getGenerator(sources, 'apu') : null,
    essentialRectifier: sources.dcEssential === 'essentialTr' ? { volts: 28, amps: AMPS_PER_BUS } : null,
    emergencyGenerator: sources.acEssential === 'emergencyGenerator' ? NOMINAL_AC : null,
    staticInverter: isOnBatteries ? NOMINAL_AC : null,
    isAcEssentialShed: isOnBatteries,
    isDcEssentialShed: isOnBatteries,
    isGalleyShed: isOnSingleGenerator(sources),
  };
}

export const ELECTRICAL_SCHEMATIC: SchematicDrawing<ElectricalToggleId> = {
  pageName: 'ELEC',
  touchRects: {
    generator1: { x: 2, y: 354, width: 106, height: 108 },
    generator2: { x: 492, y: 354, width: 106, height: 108 },
    ac1: { x: 2, y: 260, width: 142, height: 50 },
    ac2: { x: 456, y: 260, width: 142, height: 50 },
    tr1: { x: 2, y: 168, width: 106, height: 86 },
    tr2: { x: 492, y: 168, width: 106, height: 86 },
    dcEssential: { x: 229, y: 106, width: 142, height: 44 },
    emergencyGenerator: { x: 321, y: 168, width: 130, height: 86 },
    essentialFeedAlternate: { x: 229, y: 266, width: 142, height: 56 },
    apuOn: { x: 153, y: 366, width: 124, height: 108 },
  },
  renderPage: (activeIds) => <ElectricalPage {...getPageProps(activeIds)} />,
};
