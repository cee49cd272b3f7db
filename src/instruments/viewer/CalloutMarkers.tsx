import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import { Highlight, OVERLAY_COLORS } from './Highlight';
import type { CalloutLayout } from '../../domain/geometry/calloutLayout';
import { getNearestPoint, type Point, type Rect } from '../../domain/geometry/rect';
import { FONTS } from '../../ui/tokens';

const LEADER_COLOR = 'rgba(160,222,250,0.55)';

interface CalloutMarkersProps {
  calloutLayout: CalloutLayout;
  targets: Rect[];
  /** -1 when no callout is selected. */
  selectedIndex: number;
  scale: number;
}

function getCirclePath({ x, y }: Point, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

/** Numbered markers with a leader line to each target. A selection hides the other leader lines. */
export function CalloutMarkers({
  calloutLayout,
  targets,
  selectedIndex,
  scale,
}: CalloutMarkersProps): ReactElement {
  const { markerCenters, markerRadius } = calloutLayout;
  const selectedTarget = targets[selectedIndex];
  const selectedCenter = markerCenters[selectedIndex];
  const leaderPath = markerCenters
    .flatMap((center, index) => {
      const target = targets[index];
      if (!target || (selectedTarget && index !== selectedIndex)) return [];
      const end = getNearestPoint(target, center);
      return `M${center.x} ${center.y}L${end.x} ${end.y}${getCirclePath(end, 1 / scale)}`;
    })
    .join('');

  return (
    <>
      <Path
        d={leaderPath}
        fill="none"
        stroke={selectedTarget ? OVERLAY_COLORS.accent : LEADER_COLOR}
        strokeWidth={(selectedTarget ? 1.5 : 1) / scale}
      />
      {selectedTarget && <Highlight rect={selectedTarget} scale={scale} />}
      <Path
        d={markerCenters.map((center) => getCirclePath(center, markerRadius)).join('')}
        fill={OVERLAY_COLORS.surfaceRaised}
        stroke={OVERLAY_COLORS.outline}
        strokeWidth={1 / scale}
      />
      {selectedCenter && (
        <Path d={getCirclePath(selectedCenter, markerRadius * 1.08)} fill={OVERLAY_COLORS.accent} />
      )}
      {markerCenters.map(({ x, y }, index) => (
        <Text
          key={index}
          x={x}
          y={y + markerRadius * 0.4}
          textAnchor="middle"
          fontFamily={FONTS.semibold}
          fontSize={markerRadius * 1.1}
          fill={index === selectedIndex ? OVERLAY_COLORS.onFill : OVERLAY_COLORS.text}
        >
          {String(index + 1)}
        </Text>
      ))}
    </>
  );
}
