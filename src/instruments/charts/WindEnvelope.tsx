import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createAircraftPlanPath } from './aircraftPlan';
import { BASELINE_DASHES, ChartFrame, CaptionedValue } from './ChartFrame';
import {
  layOutWindEnvelope,
  RUNWAY_BOTTOM,
  RUNWAY_TOP,
  WIND_ENVELOPE_HEIGHT,
  type WindEnvelopeLayout,
} from './windEnvelopeLayout';
import type { KnownFigure, LimitFigure } from '../../domain/limits/limitFigure';
import { useTheme } from '../../ui/theme';
import { createLinePath, createPolygonPath, createRectPath } from '../paths';

const RUNWAY_WIDTH = 28;
const SYMBOL_SIZE = { lengthM: 38, spanM: 36 };
const SYMBOL_DP_PER_METRE = 1.1;
const AREA_ALPHA_HEX = '24';
const LABEL_GAP = 6;

interface WindEnvelopeProps {
  /** Absent where there is no limit. */
  headwind?: LimitFigure;
  tailwind: LimitFigure;
  crosswind: KnownFigure;
}

function createEdgePath({ edges }: WindEnvelopeLayout): string {
  return edges.map(createLinePath).join('');
}

/** The wind components that are allowed, as an area around the aircraft on its runway. */
export function WindEnvelope({ headwind, tailwind, crosswind }: WindEnvelopeProps): ReactElement {
  const { colors } = useTheme();
  const headwindText = headwind?.text ?? 'No limit';
  const limitsKt = {
    headwindKt: headwind?.value ?? null,
    tailwindKt: tailwind.value,
    crosswindKt: crosswind.value,
  };
  const baselineLimitsKt = {
    headwindKt: headwind?.baselineValue ?? limitsKt.headwindKt,
    tailwindKt: tailwind.baselineValue ?? limitsKt.tailwindKt,
    crosswindKt: crosswind.baselineValue ?? limitsKt.crosswindKt,
  };

  function renderContent(width: number): ReactElement {
    const envelope = layOutWindEnvelope(limitsKt, width);
    const baselineEnvelope = layOutWindEnvelope(baselineLimitsKt, width);
    const { x, y } = envelope.origin;
    const sideOffset = Math.max(envelope.corners[1].x, baselineEnvelope.corners[1].x) - x + LABEL_GAP;
    const runway = {
      x: x - RUNWAY_WIDTH / 2,
      y: RUNWAY_TOP,
      width: RUNWAY_WIDTH,
      height: RUNWAY_BOTTOM - RUNWAY_TOP,
    };
    const aircraftPath = createAircraftPlanPath(SYMBOL_SIZE, (aftM, rightM) => ({
      x: x + rightM * SYMBOL_DP_PER_METRE,
      y: y + aftM * SYMBOL_DP_PER_METRE,
    }));
    return (
      <>
        <Path d={createRectPath(runway)} fill={colors.border} />
        <Path
          d={createLinePath([
            { x, y: RUNWAY_TOP + 4 },
            { x, y: y - 28 },
          ])}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray={[8, 7]}
        />
        <Path d={createPolygonPath(envelope.corners)} fill={colors.accent + AREA_ALPHA_HEX} />
        {/* Where the variant agrees with the baseline, its own edge covers this one. */}
        <Path
          d={createEdgePath(baselineEnvelope)}
          stroke={colors.textSecondary}
          strokeDasharray={BASELINE_DASHES}
        />
        <Path d={createEdgePath(envelope)} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
        <Path d={aircraftPath} fill={colors.text} />
        <CaptionedValue
          position={{ x, y: RUNWAY_TOP - 20 }}
          anchor="middle"
          valueText={headwindText}
          caption="Headwind"
        />
        <CaptionedValue
          position={{ x, y: RUNWAY_BOTTOM + 20 }}
          anchor="middle"
          valueText={tailwind.text}
          caption="Tailwind"
        />
        <CaptionedValue
          position={{ x: x - sideOffset, y }}
          anchor="end"
          valueText={crosswind.text}
          caption="Cross"
        />
        <CaptionedValue
          position={{ x: x + sideOffset, y }}
          anchor="start"
          valueText={crosswind.text}
          caption="Cross"
        />
      </>
    );
  }

  const alternativeText = `Wind envelope. Headwind: ${headwindText}, tailwind: ${tailwind.text}, crosswind: ${crosswind.text}`;
  return (
    <ChartFrame
      alternativeText={alternativeText}
      height={WIND_ENVELOPE_HEIGHT}
      renderContent={renderContent}
    />
  );
}
