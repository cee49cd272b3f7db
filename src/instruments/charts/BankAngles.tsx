import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ChartFrame, CaptionedValue } from './ChartFrame';
import { getPolarPoint } from '../../domain/geometry/polar';
import type { KnownFigure } from '../../domain/limits/limitFigure';
import { useTheme } from '../../ui/theme';
import {
  createArcPath,
  createCapsulePath,
  createCirclePath,
  createLinePath,
  createRadialPath,
} from '../paths';

const HEIGHT = 204;
const CENTER_Y = 162;
const RADIUS = 124;
const ARC_WIDTH = 8;
/** The drawing's extent to the left of its centre, and its whole width with the labels. */
const LEFT_EXTENT = 58;
const CONTENT_WIDTH = 256;

/** Seen from behind, around the centre of the fuselage. */
const AIRCRAFT_PATH = [
  createCirclePath({ x: 0, y: 0 }, 8),
  createCapsulePath({ x: 0, y: 0 }, { x: 0, y: -30 }, 2, 1),
  ...[-1, 1].flatMap((side) => [
    createCapsulePath({ x: 0, y: 4 }, { x: side * 62, y: -2 }, 3, 1),
    createCapsulePath({ x: 0, y: -4 }, { x: side * 22, y: -7 }, 1.5, 1),
    createCirclePath({ x: side * 21, y: 8 }, 4.5),
  ]),
].join('');

interface BankAnglesProps {
  neutralStick: KnownFigure;
  alphaProtection: KnownFigure;
  fullStick: KnownFigure;
}

/** The aircraft from behind in a right turn, under a scale of the bank limits. */
export function BankAngles({ neutralStick, alphaProtection, fullStick }: BankAnglesProps): ReactElement {
  const { colors } = useTheme();
  const marks = [
    { figure: neutralStick, caption: 'Stick released', labelOffsetY: -22 },
    { figure: alphaProtection, caption: 'Alpha prot', labelOffsetY: 0 },
    { figure: fullStick, caption: 'Full stick', labelOffsetY: 4 },
  ];

  function renderContent(width: number): ReactElement {
    const center = { x: (width - CONTENT_WIDTH) / 2 + LEFT_EXTENT, y: CENTER_Y };
    const horizonPath = createLinePath(
      [-LEFT_EXTENT, RADIUS].map((offset) => ({ x: center.x + offset, y: CENTER_Y })),
    );
    const markAnglesDeg = marks.map(({ figure }) => figure.value);
    const radialsPath = [0, ...markAnglesDeg]
      .map((angleDeg) => createRadialPath(center, angleDeg, 36, RADIUS + ARC_WIDTH))
      .join('');
    return (
      <>
        <Path d={horizonPath} stroke={colors.border} strokeWidth={2} />
        <Path
          d={createArcPath(center, RADIUS, 0, neutralStick.value)}
          fill="none"
          stroke={colors.success}
          strokeWidth={ARC_WIDTH}
        />
        <Path
          d={createArcPath(center, RADIUS, neutralStick.value, fullStick.value)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={ARC_WIDTH}
        />
        <Path d={radialsPath} stroke={colors.outline} />
        <G transform={`translate(${center.x} ${center.y}) rotate(${neutralStick.value})`}>
          <Path d={AIRCRAFT_PATH} fill={colors.text} />
        </G>
        {marks.map(({ figure, caption, labelOffsetY }) => {
          const { x, y } = getPolarPoint(center, RADIUS + 2 * ARC_WIDTH, figure.value);
          return (
            <CaptionedValue
              key={caption}
              position={{ x: x + 4, y: y + labelOffsetY }}
              anchor="start"
              valueText={figure.text}
              caption={caption}
            />
          );
        })}
      </>
    );
  }

  const description = marks.map(({ figure, caption }) => `${caption}: ${figure.text}`).join(', ');
  return (
    <ChartFrame
      alternativeText={`Bank limits. ${description}`}
      height={HEIGHT}
      renderContent={renderContent}
    />
  );
}
