import type { Airport, MarkingColor, MarkingStroke, Pose, Stand, StopBar } from './airport';
import { createDigitStrokes } from './digitStrokes';
import { getIlsHoldingPoses } from './holdingPositions';
import { STANDS, TAXIWAY_WIDTH_M } from './layout';
import { createRange, offsetPolyline } from './polyline';
import { getOffsetPoint, movePose } from './pose';
import { AIRCRAFT_GEOMETRY } from '../scene/sceneFrame';

const LINE_WIDTH_M = 0.3;
const EDGE_LINE_WIDTH_M = 0.15;
const EDGE_LINE_INSETS_M = [0.3, 0.6];
const DASH_LENGTH_M = 0.9;
const HALF_SPAN_M = TAXIWAY_WIDTH_M / 2 - 0.7;

type Offset = [forwardM: number, rightM: number];

function createStroke(pose: Pose, offsets: Offset[], color: MarkingColor = 'yellow'): MarkingStroke {
  return { points: offsets.map((offset) => getOffsetPoint(pose, ...offset)), widthM: LINE_WIDTH_M, color };
}

function createCrossLine(
  pose: Pose,
  forwardM: number,
  leftM = -HALF_SPAN_M,
  rightM = HALF_SPAN_M,
): MarkingStroke {
  return createStroke(pose, [
    [forwardM, leftM],
    [forwardM, rightM],
  ]);
}

/** Two solid lines on the holding side, then two dashed lines, just beyond the stop bar's lamps. */
function createPatternA(stopBar: StopBar): MarkingStroke[] {
  const dashOffsetsM = createRange(
    -HALF_SPAN_M + DASH_LENGTH_M / 2,
    HALF_SPAN_M - DASH_LENGTH_M,
    2 * DASH_LENGTH_M,
  );
  return [
    ...[0.6, 1.2].map((forwardM) => createCrossLine(stopBar, forwardM)),
    ...[1.8, 2.4].flatMap((forwardM) =>
      dashOffsetsM.map((leftM) => createCrossLine(stopBar, forwardM, leftM, leftM + DASH_LENGTH_M)),
    ),
  ];
}

/** A ladder with its rungs in pairs. */
function createPatternB(pose: Pose): MarkingStroke[] {
  const rungOffsetsM = createRange(-9, 9, 3).flatMap((rightM) => [
    rightM - LINE_WIDTH_M,
    rightM + LINE_WIDTH_M,
  ]);
  return [
    ...[0, 1.5].map((forwardM) => createCrossLine(pose, forwardM)),
    ...rungOffsetsM.map((rightM) =>
      createStroke(pose, [
        [0, rightM],
        [1.5, rightM],
      ]),
    ),
  ];
}

function createStandMarkings(stand: Stand): MarkingStroke[] {
  const safetyLine: Offset[] = [
    [-24, -21],
    [8, -21],
    [24, -7],
    [24, 7],
    [8, 21],
    [-24, 21],
  ];
  return [
    createCrossLine(stand, AIRCRAFT_GEOMETRY.wheelbaseM, -2, 2),
    createStroke(stand, safetyLine, 'red'),
    ...createDigitStrokes(stand.name, movePose(stand, -30, -3.5), {
      heightM: 4,
      widthM: 1.8,
      gapM: 0.5,
      strokeWidthM: 0.4,
      color: 'yellow',
    }),
  ];
}

export function createTaxiwayMarkings({
  taxiways,
  turns,
  pavement,
  stopBars,
}: Pick<Airport, 'taxiways' | 'turns' | 'pavement' | 'stopBars'>): MarkingStroke[] {
  const centerLines = [
    ...taxiways.filter(({ kind }) => kind !== 'runway').map(({ centerLine }) => centerLine),
    ...turns.map(({ points }) => points),
  ];
  const edgeLines = pavement.edges.flatMap((points) =>
    EDGE_LINE_INSETS_M.map((insetM) => offsetPolyline(points, -insetM)),
  );
  return [
    ...centerLines.map<MarkingStroke>((points) => ({ points, widthM: LINE_WIDTH_M, color: 'yellow' })),
    ...edgeLines.map<MarkingStroke>((points) => ({ points, widthM: EDGE_LINE_WIDTH_M, color: 'yellow' })),
    ...stopBars.flatMap(createPatternA),
    ...getIlsHoldingPoses(stopBars).flatMap(createPatternB),
    ...STANDS.flatMap(createStandMarkings),
  ];
}
