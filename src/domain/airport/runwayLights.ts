import type { AirportLight, LightColor, LightSystem, RunwayEnd } from './airport';
import { isRapidExit, type Junction } from './graph';
import { RUNWAY_09, RUNWAY_ENDS, RUNWAY_LENGTH_M, RUNWAY_WIDTH_M } from './layout';
import { createRange, getTangentLength } from './polyline';
import { getOffsetPoint, reversePose } from './pose';

export const INSET_LIGHT_HEIGHT_M = 0.05;
export const ELEVATED_LIGHT_HEIGHT_M = 0.35;

const EDGE_OFFSET_M = RUNWAY_WIDTH_M / 2 + 1.5;
const CENTER_LINE_SPACING_M = 15;
const BARRETTE_SPACING_M = 30;
const SIDE_BARRETTE_OFFSETS_M = [-12, -10.5, -9, 9, 10.5, 12];
const CENTER_BARRETTE_OFFSETS_M = createRange(-2, 2, 1);
const FLASH_PERIOD_S = 0.5;

/** A row of lamps across the runway axis, `distanceM` past the threshold, that faces the approach. */
interface LightRow {
  system: LightSystem;
  color: LightColor;
  distanceM: number;
  /** Positive to the right. */
  offsetsM: number[];
  heightM?: number;
  flash?: AirportLight['flash'];
}

function createRowLights(end: RunwayEnd, row: LightRow): AirportLight[] {
  const { system, color, distanceM, offsetsM, heightM = INSET_LIGHT_HEIGHT_M, flash } = row;
  const facingDeg = reversePose(end).headingDeg;
  const intensity = system === 'runwayCenterLine' || system === 'touchdownZone' ? 'medium' : 'high';
  return offsetsM.map((offsetM) => {
    const position = getOffsetPoint(end, distanceM, offsetM);
    return { system, position, heightM, color, intensity, facingDeg, flash };
  });
}

function mirrorOffsets(offsetsM: number[]): number[] {
  return offsetsM.flatMap((offsetM) => [-offsetM, offsetM]);
}

function getCenterLineColor(remainingM: number): LightColor {
  if (remainingM <= 300) return 'red';
  return remainingM <= 900 && remainingM % (2 * CENTER_LINE_SPACING_M) === 0 ? 'red' : 'white';
}

function planRunwayRows(): LightRow[] {
  return [
    { system: 'threshold', color: 'green', distanceM: -1.5, offsetsM: createRange(-22.5, 22.5, 3) },
    {
      system: 'runwayEnd',
      color: 'red',
      distanceM: RUNWAY_LENGTH_M + 1.5,
      offsetsM: createRange(-21, 21, 6),
    },
    ...createRange(60, RUNWAY_LENGTH_M - 60, 60).map<LightRow>((distanceM) => ({
      system: 'runwayEdge',
      color: RUNWAY_LENGTH_M - distanceM <= 600 ? 'yellow' : 'white',
      distanceM,
      offsetsM: mirrorOffsets([EDGE_OFFSET_M]),
      heightM: ELEVATED_LIGHT_HEIGHT_M,
    })),
    ...createRange(
      CENTER_LINE_SPACING_M,
      RUNWAY_LENGTH_M - CENTER_LINE_SPACING_M,
      CENTER_LINE_SPACING_M,
    ).map<LightRow>((distanceM) => ({
      system: 'runwayCenterLine',
      color: getCenterLineColor(RUNWAY_LENGTH_M - distanceM),
      distanceM,
      offsetsM: [0],
    })),
  ];
}

/** The masts rise by 1 m in 200 m away from the threshold. */
function planApproachRow(outboundM: number, offsetsM: number[], color: LightColor = 'white'): LightRow {
  return { system: 'approach', color, distanceM: -outboundM, offsetsM, heightM: 0.4 + outboundM / 200 };
}

function planPrecisionRows(): LightRow[] {
  const flasherDistancesM = createRange(300, 900, BARRETTE_SPACING_M).reverse();
  const flashStepS = FLASH_PERIOD_S / flasherDistancesM.length;
  return [
    ...createRange(30, 900, BARRETTE_SPACING_M).flatMap<LightRow>((distanceM) => [
      { system: 'touchdownZone', color: 'white', distanceM, offsetsM: SIDE_BARRETTE_OFFSETS_M },
      planApproachRow(distanceM, CENTER_BARRETTE_OFFSETS_M),
    ]),
    ...createRange(30, 270, BARRETTE_SPACING_M).map((outboundM) =>
      planApproachRow(outboundM, SIDE_BARRETTE_OFFSETS_M, 'red'),
    ),
    planApproachRow(150, mirrorOffsets([3.75, 5.5, 7.25])),
    planApproachRow(300, mirrorOffsets(createRange(4.5, 15, 1.5))),
    ...flasherDistancesM.map<LightRow>((outboundM, index) => ({
      ...planApproachRow(outboundM, [0]),
      system: 'approachFlasher',
      flash: { periodS: FLASH_PERIOD_S, offsetS: index * flashStepS, durationS: 2 * flashStepS },
    })),
  ];
}

function planSimpleApproachRows(): LightRow[] {
  return [
    ...createRange(60, 420, 60).map((outboundM) => planApproachRow(outboundM, CENTER_BARRETTE_OFFSETS_M)),
    planApproachRow(300, mirrorOffsets(createRange(4.5, 15, 1.5))),
  ];
}

/** Three, two and one lamps count down the hundreds of metres to the exit's curve. */
function planRapidExitRows({ corner, radiusM }: Junction): LightRow[] {
  const indicatorEndM = corner.position.x - getTangentLength(corner, radiusM) - 60;
  return [1, 2, 3].map((lampCount) => ({
    system: 'rapidExitIndicator',
    color: 'yellow',
    distanceM: indicatorEndM - 100 * lampCount,
    offsetsM: createRange(-2 * lampCount, -2, 2),
  }));
}

export function createRunwayLights(junctions: Junction[]): AirportLight[] {
  const rapidExitRows = junctions.filter(({ corner }) => isRapidExit(corner)).flatMap(planRapidExitRows);
  return [
    ...RUNWAY_ENDS.flatMap((end) =>
      [...planRunwayRows(), ...(end.isPrecision ? planPrecisionRows() : planSimpleApproachRows())].flatMap(
        (row) => createRowLights(end, row),
      ),
    ),
    ...rapidExitRows.flatMap((row) => createRowLights(RUNWAY_09, row)),
  ];
}
