import { type ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { MAP_COLORS } from './mapColors';
import { convertToMapPoint, DETAIL_SCALE } from './mapGeometry';
import { getNode, RUNWAY_ENDS, STANDS } from '../../domain/airport/layout';
import { getOffsetPoint } from '../../domain/airport/pose';
import { interpolatePoint } from '../../domain/geometry/offsets';
import { containsRect, type Point, type Rect } from '../../domain/geometry/rect';
import { FONTS } from '../../ui/tokens';
import { createRectPath } from '../paths';

const FONT_SIZE_PX = 9;
const CHARACTER_WIDTH_PX = 5.8;
const TAG_PADDING_PX = 2.2;
const TAG_HEIGHT_PX = 11;
const BASELINE_OFFSET_PX = 3.25;

interface MapLabel {
  kind: 'taxiway' | 'runway' | 'stand';
  text: string;
  position: Point;
  /** Moves the label east of `position`, so that it does not hide a short taxiway. */
  offsetPx?: number;
  isDetail: boolean;
}

function placeName(
  text: string,
  startId: string,
  endId: string,
  fraction: number,
  isDetail = false,
): MapLabel {
  return {
    kind: 'taxiway',
    text,
    position: interpolatePoint(getNode(startId), getNode(endId), fraction),
    isDetail,
  };
}

const LABELS: MapLabel[] = [
  ...['A1', 'A2', 'A3'].map((name) => ({
    ...placeName(name, `RWY/${name}`, `A/${name}`, 0.57),
    offsetPx: 17,
  })),
  { ...placeName('A4', 'RWY/A4', 'A4/bend', 0.9), offsetPx: 17 },
  { ...placeName('A5', 'RWY/A5', 'A/A5', 0.57), offsetPx: -17 },
  ...['B', 'C'].map((name) => ({ ...placeName(name, `A/${name}`, `L/${name}`, 0.45), offsetPx: 13 })),
  placeName('A', 'A/A1', 'A/B', 0.7),
  placeName('A', 'A/B', 'A/A2', 0.6, true),
  placeName('A', 'A/A2', 'A/C', 0.5, true),
  placeName('A', 'A/C', 'A/A3', 0.5),
  ...[0.25, 0.65].flatMap((fraction) => [
    placeName('A', 'A/A3', 'A/A4', fraction, fraction < 0.5),
    placeName('A', 'A/A4', 'A/A5', fraction, fraction < 0.5),
  ]),
  placeName('L', 'L/B', 'L/C', 0.5),
  placeName('L', 'L/C', 'L/end', 0.6, true),
  ...RUNWAY_ENDS.map<MapLabel>((end) => ({
    kind: 'runway',
    text: end.designator,
    position: getOffsetPoint(end, 100),
    isDetail: false,
  })),
  ...STANDS.map<MapLabel>((stand) => ({
    kind: 'stand',
    text: stand.name,
    position: getOffsetPoint(stand, 62),
    isDetail: true,
  })),
];

function getLabelCenter({ position, offsetPx = 0 }: MapLabel, scale: number): Point {
  return convertToMapPoint({ x: position.x + offsetPx / scale, y: position.y });
}

function getTagRect(label: MapLabel, scale: number): Rect {
  const { x, y } = getLabelCenter(label, scale);
  const width = (label.text.length * CHARACTER_WIDTH_PX + 2 * TAG_PADDING_PX) / scale;
  const height = TAG_HEIGHT_PX / scale;
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Omits the labels that `visibleRect` would cut. */
export function MapLabels({ visibleRect, scale }: { visibleRect: Rect; scale: number }): ReactElement {
  const labels = LABELS.filter(
    (label) =>
      (!label.isDetail || scale >= DETAIL_SCALE) && containsRect(visibleRect, getTagRect(label, scale)),
  );
  const tagsPath = labels
    .filter(({ kind }) => kind !== 'stand')
    .map((label) => createRectPath(getTagRect(label, scale), 2 / scale))
    .join('');
  return (
    <G>
      <Path d={tagsPath} fill={MAP_COLORS.tag} />
      {labels.map((label) => (
        <Text
          key={`${label.text} ${label.position.x}`}
          x={getLabelCenter(label, scale).x}
          y={getLabelCenter(label, scale).y + BASELINE_OFFSET_PX / scale}
          fontSize={FONT_SIZE_PX / scale}
          fontFamily={FONTS.semibold}
          textAnchor="middle"
          fill={label.kind === 'taxiway' ? MAP_COLORS.taxiwayName : MAP_COLORS.name}
        >
          {label.text}
        </Text>
      ))}
    </G>
  );
}
