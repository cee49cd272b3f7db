import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { RUNWAY_09 } from '../../domain/airport/layout';
import { ScreenBackground } from '../displays/efis/drawing/Cover';
import { DeviationScale } from '../displays/efis/drawing/DeviationScale';
import { AircraftSymbol } from '../displays/efis/pfd/AircraftSymbol';
import { AttitudeSphere } from '../displays/efis/pfd/AttitudeSphere';
import { PFD_CENTER } from '../displays/efis/pfd/pfdLayout';

/** The part of the PFD from the attitude sphere to the glideslope scale. */
const VIEW_BOX = `${PFD_CENTER.x - 150} ${PFD_CENTER.y - 166} 332 332`;
const GLIDESLOPE_SCALE = { center: { x: PFD_CENTER.x + 160, y: PFD_CENTER.y }, dotSpacing: 57 };

interface ApproachPfdProps {
  pitchDeg: number;
  radioHeightFt: number;
  decisionHeightFt: number | undefined;
  /** Undefined removes the scale. */
  glideslopeDots: number | undefined;
}

/** Fills a square parent. It is memoised, so round the props to what the display can resolve. */
export const ApproachPfd = memo(function ApproachPfd({
  pitchDeg,
  radioHeightFt,
  decisionHeightFt,
  glideslopeDots,
}: ApproachPfdProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <ScreenBackground />
      <AttitudeSphere
        pitchDeg={pitchDeg}
        rollDeg={0}
        headingDeg={RUNWAY_09.headingDeg}
        law="normal"
        radioHeightFt={radioHeightFt}
        minimum={
          decisionHeightFt === undefined ? undefined : { reference: 'RADIO', valueFt: decisionHeightFt }
        }
      />
      <AircraftSymbol />
      {glideslopeDots !== undefined && (
        <DeviationScale {...GLIDESLOPE_SCALE} orientation="vertical" deviationDots={glideslopeDots} />
      )}
    </Svg>
  );
});
