import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import { Highlight, OVERLAY_COLORS } from './Highlight';
import type { CalloutLayout } from '../../domain/geometry/calloutLayout';
import { getNearestPoint, type Rect } from '../../domain/geometry/rect';
import { FONTS } from '../../ui/tokens';
import { createCirclePath, createLinePath } from '../paths';

const MAX_RADIUS_PX = 15;
const LEADER_COLOR = 'rgba(160,222,250,0.55)';

interface CalloutMarkersProps {
  calloutLayout: CalloutLayout;
  targets: Rect[];
  /** -1 when no callout is selected. */
  selectedIndex: number;
  scale: number;
}

/** Numbered markers with a leader line to each target. A selection hides the other leader lines. */
export function CalloutMarkers({
  calloutLayout,
  targets,
  selectedIndex,
  scale,
}: CalloutMarkersProps): ReactElement {
  const { markerCenters } = calloutLayout;
  const markerRadius = Math.min(calloutLayout.markerRadius, MAX_RADIUS_PX / scale);
  const selectedTarget = targets[selectedIndex];
  const selectedCenter = markerCenters[selectedIndex];
  const leaderPath = markerCenters
    .flatMap((center, index) => {
      const target = targets[index];
      if (!target || (selectedTarget && index !== selectedIndex)) return [];
      const end = getNearestPoint(target, center);
      return createLinePath([center, end]) + createCirclePath(end, 1 / scale);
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
        d={markerCenters.map((center) => createCirclePath(center, markerRadius)).join('')}
        fill={OVERLAY_COLORS.surfaceRaised}
        stroke={OVERLAY_COLORS.outline}
        strokeWidth={1 / scale}
      />
      {selectedCenter && (
        <Path d={createCirclePath(selectedCenter, markerRadius * 1.08)} fill={OVERLAY_COLORS.accent} />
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
