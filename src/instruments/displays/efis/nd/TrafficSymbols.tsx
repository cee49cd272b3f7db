import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { projectVisibleItems, type MapProjection } from './mapProjection';
import type { Traffic } from './ndProps';
import { createCirclePath, createDiamondPath, createRadialPath } from '../../../paths';
import type { DisplayColor } from '../../displayDrawing';
import { DisplayText } from '../../DisplayText';
import { createTransform, ORIGIN } from '../drawing/angles';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';

const TEXT_SIZE = 17;
const DIAMOND = createDiamondPath(ORIGIN, 7, 9);
const SYMBOLS: Record<Traffic['threat'], { path: string; color: DisplayColor; isFilled: boolean }> = {
  other: { path: DIAMOND, color: 'white', isFilled: false },
  proximate: { path: DIAMOND, color: 'white', isFilled: true },
  trafficAdvisory: { path: createCirclePath(ORIGIN, 7.5), color: 'amber', isFilled: true },
  resolutionAdvisory: { path: 'M-7 -7h14v14h-14Z', color: 'red', isFilled: true },
};
const TREND_ARROWS = { climbing: 'M18 9V-9m-5 7l5 -7l5 7', descending: 'M18 -9V9m-5 -7l5 7l5 -7' };

const RING_RADIUS_NM = 2.5;
/** The ring is left out at the ranges where it would crowd the aircraft symbol. */
const MIN_RING_RADIUS = 45;

function createRangeRingPath({ center, unitsPerNm }: MapProjection): string[] {
  const radius = RING_RADIUS_NM * unitsPerNm;
  if (radius < MIN_RING_RADIUS) return [];
  return listTickValues(165, 165, 30).map((angleDeg) =>
    createRadialPath(center, angleDeg, radius - 4, radius + 4),
  );
}

/** Hundreds of feet, signed. */
function formatRelativeAltitude(relativeAltitudeFt: number): string {
  const hundreds = String(Math.round(Math.abs(relativeAltitudeFt) / 100)).padStart(2, '0');
  return `${relativeAltitudeFt < 0 ? '-' : '+'}${hundreds}`;
}

export function TrafficSymbols({
  traffic,
  projection,
}: {
  traffic: Traffic[];
  projection: MapProjection;
}): ReactElement {
  return (
    <>
      <Shape path={createRangeRingPath(projection)} stroke="white" strokeWidth={2} />
      {projectVisibleItems(traffic, projection).map(
        ({ item: { threat, relativeAltitudeFt, verticalTrend }, point }, index) => {
          const { path, color, isFilled } = SYMBOLS[threat];
          return (
            <G key={index} transform={createTransform(point)}>
              <Shape path={path} stroke={color} fill={isFilled ? color : 'background'} strokeWidth={2} />
              {verticalTrend && <Shape path={TREND_ARROWS[verticalTrend]} stroke={color} strokeWidth={2} />}
              <DisplayText
                text={formatRelativeAltitude(relativeAltitudeFt)}
                x={-3}
                y={relativeAltitudeFt < 0 ? 27 : -14}
                size={TEXT_SIZE}
                color={color}
                anchor="middle"
              />
            </G>
          );
        },
      )}
    </>
  );
}
