import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { createTransform } from './angles';
import { Cover } from './Cover';
import { getCenteredBaseline, getDrumReading } from './readouts';
import { Shape } from './Shape';
import type { Point } from '../../../../domain/geometry/rect';
import type { DisplayColor } from '../../displayDrawing';
import { DisplayText } from '../../DisplayText';

interface AltitudeWindowProps {
  altitudeFt: number;
  color: DisplayColor;
  /** The point where the hundreds meet the drum, on the reference line. */
  origin: Point;
  scale: number;
  hasLeftEdge?: boolean;
}

const DRUM_TEXT_SIZE = 18;
const DRUM_UNITS_PER_FT = 0.88;
const OUTLINE = 'M-51 -17H0V-27H36V27H0V17H-51';
const DRUM_COVERS = [-43, 27].map((y) => ({ x: 8, y, width: 28, height: 16 }));

/** The digital altitude: hundreds of feet, then a drum that rolls in 20 ft steps. */
export function AltitudeWindow({
  altitudeFt,
  color,
  origin,
  scale,
  hasLeftEdge,
}: AltitudeWindowProps): ReactElement {
  const { hundreds, drumValuesFt } = getDrumReading(altitudeFt);

  return (
    <G transform={`${createTransform(origin)} scale(${scale})`}>
      <Shape path={OUTLINE} fill="background" />
      <DisplayText
        text={hundreds}
        x={1}
        y={getCenteredBaseline(0, 25)}
        size={25}
        color={color}
        anchor="end"
      />
      {drumValuesFt.map((valueFt) => (
        <DisplayText
          key={valueFt}
          text={String(Math.abs(valueFt) % 100).padStart(2, '0')}
          x={9}
          y={getCenteredBaseline((altitudeFt - valueFt) * DRUM_UNITS_PER_FT, DRUM_TEXT_SIZE)}
          size={DRUM_TEXT_SIZE}
          color={color}
        />
      ))}
      <Cover rects={DRUM_COVERS} />
      <Shape path={hasLeftEdge ? `${OUTLINE}Z` : OUTLINE} stroke="yellow" />
      {altitudeFt < 0 && <DisplayText text="NEG" x={-4} y={-22} size={20} color="white" anchor="end" />}
    </G>
  );
}
