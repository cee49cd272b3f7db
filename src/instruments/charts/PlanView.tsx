import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createAircraftPlanPath } from './aircraftPlan';
import { BASELINE_DASHES, ChartFrame, CaptionedValue } from './ChartFrame';
import type { Point } from '../../domain/geometry/rect';
import type { KnownFigure } from '../../domain/limits/limitFigure';
import { useTheme } from '../../ui/theme';
import { createLinePath } from '../paths';

const HEIGHT = 220;
const CENTER_Y = 86;
const SPAN_LABEL_WIDTH = 76;
/** Every variant is drawn to the scale at which this length fits. */
const MAX_LENGTH_M = 45;
const MAX_DP_PER_METRE = 4.6;
const DIMENSION_GAP = 10;
const TICK_SIZE = 4;

interface PlanViewProps {
  length: KnownFigure;
  span: KnownFigure;
}

/** A horizontal or vertical line with a tick across each end. */
function createDimensionPath(start: Point, end: Point): string {
  const tick = start.y === end.y ? { x: 0, y: TICK_SIZE } : { x: TICK_SIZE, y: 0 };
  const createTick = ({ x, y }: Point): Point[] => [
    { x: x - tick.x, y: y - tick.y },
    { x: x + tick.x, y: y + tick.y },
  ];
  return [[start, end], createTick(start), createTick(end)].map(createLinePath).join('');
}

/** The aircraft from above, to scale, with its length and span. */
export function PlanView({ length, span }: PlanViewProps): ReactElement {
  const { colors } = useTheme();

  function renderContent(width: number): ReactElement {
    const scale = Math.min(MAX_DP_PER_METRE, (width - SPAN_LABEL_WIDTH) / MAX_LENGTH_M);
    const centerX = (width - SPAN_LABEL_WIDTH) / 2 + 1;
    const project = (aftM: number, rightM: number): Point => ({
      x: centerX + aftM * scale,
      y: CENTER_Y + rightM * scale,
    });
    const createOutline = (lengthM: number): string =>
      createAircraftPlanPath({ lengthM, spanM: span.value }, project);
    const topLeft = project(-length.value / 2, -span.value / 2);
    const bottomRight = project(length.value / 2, span.value / 2);
    const lengthY = bottomRight.y + DIMENSION_GAP;
    const spanX = project(Math.max(length.value, length.baselineValue ?? 0) / 2, 0).x + DIMENSION_GAP;
    const dimensionPath =
      createDimensionPath({ x: topLeft.x, y: lengthY }, { x: bottomRight.x, y: lengthY }) +
      createDimensionPath({ x: spanX, y: topLeft.y }, { x: spanX, y: bottomRight.y });

    return (
      <>
        <Path
          d={createOutline(length.value)}
          fill={colors.accentTint}
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {length.baselineValue !== undefined && (
          <Path
            d={createOutline(length.baselineValue)}
            fill="none"
            stroke={colors.textSecondary}
            strokeDasharray={BASELINE_DASHES}
          />
        )}
        <Path d={dimensionPath} fill="none" stroke={colors.outline} />
        <CaptionedValue
          position={{ x: centerX, y: lengthY + 24 }}
          anchor="middle"
          valueText={length.text}
          caption="Length"
        />
        <CaptionedValue
          position={{ x: spanX + 8, y: CENTER_Y }}
          anchor="start"
          valueText={span.text}
          caption="Sharklets"
        />
      </>
    );
  }

  const alternativeText = `The aircraft from above. Length ${length.text}, span with sharklets ${span.text}`;
  return <ChartFrame alternativeText={alternativeText} height={HEIGHT} renderContent={renderContent} />;
}
