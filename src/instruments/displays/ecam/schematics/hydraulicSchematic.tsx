import type { SchematicDrawing } from './schematicDrawing';
import type {
  HydraulicToggleId,
  HydraulicToggles,
} from '../../../../domain/systems/hydraulic/hydraulicToggles';
import { solveHydraulics, type HydraulicSystem } from '../../../../domain/systems/hydraulic/solveHydraulics';
import type { CircuitState } from '../hydraulic/HydraulicCircuit';
import { HydraulicPage, type HydraulicPageProps } from '../hydraulic/HydraulicPage';
import { EMPTY_RESERVOIR, FULL_RESERVOIR } from '../situations/hydraulic';

const PRESSURES_PSI = { enginePump: 3000, electricPump: 3000, ptu: 3000, rat: 2500 };

function getPageProps(activeIds: HydraulicToggles): HydraulicPageProps {
  const { sources, ptu, isRatExtended, hasAcPower } = solveHydraulics(activeIds);

  function getCircuit(system: HydraulicSystem): CircuitState {
    const source = sources[system];
    const normalSource = system === 'blue' ? 'electricPump' : 'enginePump';
    return {
      pressurePsi: source ? PRESSURES_PSI[source] : 0,
      pump: source === normalSource ? 'running' : 'lowPressure',
      reservoir: activeIds.has(`${system}Reservoir`) ? EMPTY_RESERVOIR : FULL_RESERVOIR,
    };
  }

  const electricPump = { isPowered: hasAcPower, isOverheated: false };
  return {
    green: { ...getCircuit('green'), isEngineRunning: !activeIds.has('engine1'), isFireValveOpen: true },
    blue: getCircuit('blue'),
    yellow: { ...getCircuit('yellow'), isEngineRunning: !activeIds.has('engine2'), isFireValveOpen: true },
    ptu,
    rat: isRatExtended ? 'running' : 'stowed',
    blueElectricPump: electricPump,
    yellowElectricPump: { ...electricPump, isOn: activeIds.has('yellowElectricPumpOn') },
  };
}

export const HYDRAULIC_SCHEMATIC: SchematicDrawing<HydraulicToggleId> = {
  pageName: 'HYD',
  touchRects: {
    greenPump: { x: 60, y: 270, width: 76, height: 64 },
    engine1: { x: 140, y: 284, width: 64, height: 64 },
    bluePump: { x: 268, y: 296, width: 118, height: 68 },
    engine2: { x: 396, y: 284, width: 64, height: 64 },
    yellowPump: { x: 464, y: 274, width: 76, height: 60 },
    greenReservoir: { x: 70, y: 398, width: 80, height: 120 },
    blueReservoir: { x: 260, y: 398, width: 80, height: 120 },
    yellowReservoir: { x: 450, y: 398, width: 80, height: 120 },
    ptuOff: { x: 328, y: 154, width: 128, height: 62 },
    ratOn: { x: 212, y: 216, width: 82, height: 60 },
    yellowElectricPumpOn: { x: 496, y: 210, width: 96, height: 60 },
  },
  renderPage: (activeIds) => <HydraulicPage {...getPageProps(activeIds)} />,
};
