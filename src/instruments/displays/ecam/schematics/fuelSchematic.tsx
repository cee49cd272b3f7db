import type { SchematicDrawing } from './schematicDrawing';
import type { FuelToggleId, FuelToggles } from '../../../../domain/systems/fuel/fuelToggles';
import { solveFuelFeed, type FuelSide } from '../../../../domain/systems/fuel/solveFuelFeed';
import type { FuelFeedState } from '../fuel/FuelFeed';
import { FuelPage, type FuelPageProps } from '../fuel/FuelPage';
import { createWing } from '../situations/fuel';

// Illustrative quantities, early and later in one flight.
const WITH_CENTER_FUEL = { innerKg: 5200, centerKg: 2400, usedPerEngineKg: 1100 };
const WITHOUT_CENTER_FUEL = { innerKg: 3600, centerKg: 0, usedPerEngineKg: 3900 };
const FLOW_PER_ENGINE_KG_PER_MIN = 20;

function getPageProps(activeIds: FuelToggles): FuelPageProps {
  const { left, right } = solveFuelFeed(activeIds);
  const quantities = activeIds.has('centerTankEmpty') ? WITHOUT_CENTER_FUEL : WITH_CENTER_FUEL;
  const getFeed = ({ isEngineRunning, wingPumps, centerPump }: FuelSide): FuelFeedState => ({
    isEngineRunning,
    wingPumps,
    centerPump,
    fuelUsedKg: quantities.usedPerEngineKg,
    lowPressureValve: { isOpen: isEngineRunning },
  });
  const runningEngineCount = [left, right].filter((side) => side.isEngineRunning).length;
  return {
    feeds: [getFeed(left), getFeed(right)],
    wings: [createWing(quantities.innerKg), createWing(quantities.innerKg)],
    centerQuantityKg: quantities.centerKg,
    crossfeedValve: { isOpen: activeIds.has('crossfeedOn') },
    apuValve: { isOpen: activeIds.has('apuOn') },
    totalFuelFlowKgPerMin: FLOW_PER_ENGINE_KG_PER_MIN * runningEngineCount,
  };
}

export const FUEL_SCHEMATIC: SchematicDrawing<FuelToggleId> = {
  pageName: 'FUEL',
  touchRects: {
    engine1: { x: 110, y: 8, width: 80, height: 70 },
    engine2: { x: 410, y: 8, width: 80, height: 70 },
    leftPump1: { x: 112, y: 204, width: 58, height: 64 },
    leftPump2: { x: 172, y: 204, width: 58, height: 64 },
    leftCenterPump: { x: 236, y: 200, width: 62, height: 62 },
    rightCenterPump: { x: 302, y: 200, width: 62, height: 62 },
    rightPump1: { x: 370, y: 204, width: 58, height: 64 },
    rightPump2: { x: 430, y: 204, width: 58, height: 64 },
    crossfeedOn: { x: 262, y: 122, width: 76, height: 60 },
    apuOn: { x: 56, y: 124, width: 86, height: 56 },
    centerTankEmpty: { x: 246, y: 274, width: 108, height: 62 },
  },
  renderPage: (activeIds) => <FuelPage {...getPageProps(activeIds)} />,
};
