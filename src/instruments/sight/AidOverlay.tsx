import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { AID_COLORS, type SightAid } from './sightAids';
import { AIMING_POINT_DISTANCE_M, RUNWAY_LENGTH_M, RUNWAY_WIDTH_M } from '../../domain/airport/layout';
import type { Size } from '../../domain/geometry/rect';
import { getAimingPointDepressionDeg, getEyePoint } from '../../domain/sightPicture/pilotView';
import { getHorizonY, projectGroundPoint, type SightCamera } from '../../domain/sightPicture/sightCamera';
import { FONTS } from '../../ui/tokens';
import { createLinePath, createPolygonPath, createRectPath } from '../paths';

const SHADOW_COLOR = '#06131C';
/** The gap between the runway's edge and the aiming point's ticks, and the length of a tick. */
const TICK = { gap: 6, length: 12 };
const LABEL_SIZE = { width: 38, height: 18 };
/** The glareshield hides the ground nearer than this many eye heights. */
const HIDDEN_GROUND_RATIO = 3.7;

interface AidOverlayProps {
  /** In drawing units. The overlay fills its parent, which must have this aspect ratio. */
  size: Size;
  camera: SightCamera;
  /** The runway's outline is drawn as this camera sees it. */
  outlineCamera: SightCamera;
  aids: readonly SightAid[];
}

function AidLine({ path, aid }: { path: string; aid: SightAid }): ReactElement {
  return (
    <>
      <Path d={path} fill="none" stroke={SHADOW_COLOR} strokeOpacity={0.35} strokeWidth={2.8} />
      <Path d={path} fill="none" stroke={AID_COLORS[aid]} strokeWidth={1.3} />
    </>
  );
}

function createOutlinePath(camera: SightCamera, size: Size): string {
  const eye = getEyePoint(camera.state);
  const nearX = Math.max(0, eye.x + HIDDEN_GROUND_RATIO * eye.heightM);
  const y = RUNWAY_WIDTH_M / 2;
  const corners = [
    { x: nearX, y },
    { x: RUNWAY_LENGTH_M, y },
    { x: RUNWAY_LENGTH_M, y: -y },
    { x: nearX, y: -y },
  ].map((corner) => projectGroundPoint(camera, size, corner));
  return nearX === 0 ? createPolygonPath(corners) : createLinePath(corners);
}

function AimingPointMark({ camera, size }: Pick<AidOverlayProps, 'camera' | 'size'>): ReactElement {
  const edge = projectGroundPoint(camera, size, { x: AIMING_POINT_DISTANCE_M, y: -RUNWAY_WIDTH_M / 2 });
  const x = edge.x + TICK.gap;
  const labelRect = { x: x + TICK.length, y: edge.y - LABEL_SIZE.height / 2, ...LABEL_SIZE };
  return (
    <>
      <AidLine aid="aimingPoint" path={`M${x + 4} ${edge.y - 4}l-4 4l4 4m-4 -4h${TICK.length}`} />
      <Path d={createRectPath(labelRect, 5)} fill={SHADOW_COLOR} fillOpacity={0.8} />
      <Text
        x={labelRect.x + labelRect.width / 2}
        y={edge.y + 4.5}
        textAnchor="middle"
        fontFamily={FONTS.semibold}
        fontSize={13}
        fill={AID_COLORS.aimingPoint}
      >
        {`${getAimingPointDepressionDeg(getEyePoint(camera.state)).toFixed(1)}°`}
      </Text>
    </>
  );
}

export function AidOverlay({ size, camera, outlineCamera, aids }: AidOverlayProps): ReactElement {
  return (
    <Svg
      testID="sight-aids"
      width="100%"
      height="100%"
      viewBox={`0 0 ${size.width} ${size.height}`}
      style={StyleSheet.absoluteFill}
    >
      {aids.includes('horizon') && (
        <AidLine aid="horizon" path={`M0 ${getHorizonY(camera, size)}H${size.width}`} />
      )}
      {aids.includes('outline') && <AidLine aid="outline" path={createOutlinePath(outlineCamera, size)} />}
      {aids.includes('aimingPoint') && <AimingPointMark camera={camera} size={size} />}
    </Svg>
  );
}
