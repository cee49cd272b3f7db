import type { Airport, StartPosition, StopBar } from './airport';
import { createGraph, findJunctions } from './graph';
import { createStopBars } from './holdingPositions';
import {
  BUILDINGS,
  FLOODLIGHT_MASTS,
  JET_BRIDGES,
  NODES,
  RUNWAY_09,
  RUNWAY_ENDS,
  RUNWAY_RECT,
  STANDS,
} from './layout';
import { PAPI_UNITS } from './papi';
import { createPavement } from './pavement';
import { movePose } from './pose';
import { createRunwayLights } from './runwayLights';
import { createRunwayMarkings } from './runwayMarkings';
import { createSigns } from './signs';
import { createTaxiwayLights } from './taxiwayLights';
import { createTaxiwayMarkings } from './taxiwayMarkings';
import { getBoundingRect } from '../geometry/rect';
import { AIRCRAFT_GEOMETRY } from '../scene/sceneFrame';

/** From the eye to the stop bar: far enough for the signs on both sides to be in view. */
const HOLDING_START_DISTANCE_M = 30;

let cachedAirport: Airport | undefined;

function createStartPositions(stopBars: StopBar[]): StartPosition[] {
  return [
    ...STANDS.filter(({ isOccupied }) => !isOccupied).map(({ id, name, position, headingDeg }) => ({
      id,
      label: `Stand ${name}`,
      position,
      headingDeg,
    })),
    ...stopBars
      .filter(({ taxiwayName }) => taxiwayName === 'A1')
      .map((stopBar) => ({
        id: 'holding-point-09',
        label: 'Holding point 09',
        ...movePose(stopBar, -HOLDING_START_DISTANCE_M - AIRCRAFT_GEOMETRY.eyeForwardM),
      })),
    { id: 'threshold-09', label: 'Threshold 09', ...movePose(RUNWAY_09, 0) },
  ];
}

function createAirport(): Airport {
  const junctions = findJunctions();
  const { taxiways, turns } = createGraph(junctions);
  const { pavement, isOnPavement } = createPavement(taxiways, junctions);
  const stopBars = createStopBars();
  const network = { taxiways, turns, pavement, stopBars, isOnPavement };
  const runwayMarkings = createRunwayMarkings();
  return {
    ...network,
    bounds: getBoundingRect([...pavement.areas, ...BUILDINGS].map(({ rect }) => rect)),
    runway: { rect: RUNWAY_RECT, ends: RUNWAY_ENDS },
    nodes: NODES,
    stands: STANDS,
    buildings: BUILDINGS,
    jetBridges: JET_BRIDGES,
    floodlightMasts: FLOODLIGHT_MASTS,
    markings: {
      rects: runwayMarkings.rects,
      strokes: [...runwayMarkings.strokes, ...createTaxiwayMarkings(network)],
    },
    signs: createSigns(junctions, stopBars, isOnPavement),
    lights: [...createRunwayLights(junctions), ...createTaxiwayLights(network)],
    papiUnits: PAPI_UNITS,
    startPositions: createStartPositions(stopBars),
  };
}

/** Builds the model on the first call. Callers must not mutate it. */
export function getAirport(): Airport {
  cachedAirport ??= createAirport();
  return cachedAirport;
}

export function getStartPosition(startId: string): StartPosition {
  const startPosition = getAirport().startPositions.find(({ id }) => id === startId);
  if (!startPosition) throw new Error(`Unknown startId "${startId}"`);
  return startPosition;
}
