import { createHangar } from './models/hangar';
import { createBridgeCab, createBridgeRotunda, createBridgeTunnel } from './models/jetBridge';
import { createFloodlightMast, createStandBoard, createWindsock } from './models/masts';
import { createSign } from './models/sign';
import { createTerminal } from './models/terminal';
import { createTower } from './models/tower';
import {
  createBaggageTrain,
  createCateringTruck,
  createFuelTruck,
  createPushbackTug,
} from './models/vehicles';
import type { Structure, StructureModel } from './structureModel';
import type { Airport, Building, JetBridge, Stand } from '../../domain/airport/airport';
import { getDistance, getHeadingDeg, getOffsetPoint, movePose, reversePose } from '../../domain/airport/pose';
import { getCenter, getNearestPoint, type Rect } from '../../domain/geometry/rect';

const BUILDING_FACTORIES = { terminal: createTerminal, tower: createTower, hangar: createHangar };
/** The buildings and the floodlights face the apron, which is south of them. */
const APRON_FACING_DEG = 180;
const STAND_BOARD_FORWARD_M = 36;
const WINDSOCK_OFFSET = { forwardM: 300, rightM: -75 };

/** Relative to a parked aircraft. `turnDeg` is from its heading. */
interface VehiclePlan {
  createModel: () => StructureModel;
  forwardM: number;
  rightM: number;
  turnDeg: number;
}

const TUG: VehiclePlan = { createModel: createPushbackTug, forwardM: 21.5, rightM: 0, turnDeg: 180 };
const BAGGAGE: VehiclePlan = { createModel: createBaggageTrain, forwardM: 19, rightM: 8, turnDeg: 15 };
const CATERING: VehiclePlan = { createModel: createCateringTruck, forwardM: -12, rightM: 7, turnDeg: -90 };
const FUEL: VehiclePlan = { createModel: createFuelTruck, forwardM: 6, rightM: 13, turnDeg: 0 };

function placeBuilding({ kind, rect, heightM }: Building): Structure {
  const model = BUILDING_FACTORIES[kind]({ widthM: rect.width, depthM: rect.height, heightM });
  return { model, position: getCenter(rect), headingDeg: APRON_FACING_DEG };
}

function placeJetBridge({ rotunda, cab }: JetBridge, stand: Stand, terminal: Rect): Structure[] {
  const entrance = getNearestPoint(terminal, rotunda);
  return [
    {
      model: createBridgeRotunda(getDistance(rotunda, entrance)),
      position: rotunda,
      headingDeg: getHeadingDeg(rotunda, entrance),
    },
    {
      model: createBridgeTunnel(getDistance(rotunda, cab)),
      position: rotunda,
      headingDeg: getHeadingDeg(rotunda, cab),
    },
    { model: createBridgeCab(), position: cab, headingDeg: stand.headingDeg + 90 },
  ];
}

function placeJetBridges({ buildings, jetBridges, stands }: Airport): Structure[] {
  const terminal = buildings.find(({ kind }) => kind === 'terminal');
  return jetBridges.flatMap((bridge) => {
    const stand = stands.find(({ id }) => id === bridge.standId);
    if (!stand || !terminal)
      throw new Error(`The jet bridge of standId "${bridge.standId}" has no stand or terminal`);
    return placeJetBridge(bridge, stand, terminal.rect);
  });
}

/** Vehicles attend only the occupied stands, where the user does not taxi. */
function placeVehicles(stands: Stand[]): Structure[] {
  return stands
    .filter(({ isOccupied }) => isOccupied)
    .flatMap((stand, index) =>
      (index % 2 === 0 ? [TUG, BAGGAGE, CATERING] : [BAGGAGE, FUEL]).map((plan) => ({
        model: plan.createModel(),
        position: getOffsetPoint(stand, plan.forwardM, plan.rightM),
        headingDeg: stand.headingDeg + plan.turnDeg,
      })),
    );
}

export function placeStructures(airport: Airport): Structure[] {
  const { buildings, floodlightMasts, runway, signs, stands } = airport;
  return [
    ...buildings.map(placeBuilding),
    ...placeJetBridges(airport),
    ...placeVehicles(stands),
    ...stands.map((stand) => ({
      model: createStandBoard(stand.name),
      ...reversePose(movePose(stand, STAND_BOARD_FORWARD_M)),
    })),
    ...floodlightMasts.map(({ position, heightM }) => ({
      model: createFloodlightMast(heightM),
      position,
      headingDeg: APRON_FACING_DEG,
    })),
    ...runway.ends.map((end) => ({
      model: createWindsock(),
      position: getOffsetPoint(end, WINDSOCK_OFFSET.forwardM, WINDSOCK_OFFSET.rightM),
      // Both socks show a light wind from the north-east.
      headingDeg: 325,
    })),
    ...signs.map(({ position, facingDeg, segments }) => ({
      model: createSign(segments),
      position,
      headingDeg: facingDeg,
    })),
  ];
}
