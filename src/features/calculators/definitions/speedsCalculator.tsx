import type { ReactElement } from 'react';

import {
  calculateApproachSpeeds,
  createApproachSpeedsForm,
  type ApproachSpeeds,
  type ApproachSpeedsInput,
} from '../../../domain/calculators/approachSpeeds';
import type { CalculatorContext } from '../../../domain/calculators/calculatorContext';
import { formatWeight, type WeightUnit } from '../../../domain/units/weight';
import { SpeedTapeDrawing } from '../../../instruments/calculators/SpeedTapeDrawing';
import type { Calculator, Verdict } from '../calculator';
import { ResultTable } from '../ResultTable';

function getVerdict({ vappKt, vlsKt, overweightKg }: ApproachSpeeds, weightUnit: WeightUnit): Verdict {
  const title = `VAPP ${vappKt}\u00A0kt`;
  return overweightKg > 0
    ? {
        status: 'exceeded',
        title,
        detail: `${formatWeight(overweightKg, weightUnit)} above the maximum landing weight`,
      }
    : { status: 'neutral', title, detail: `VLS ${vlsKt}\u00A0kt plus ${vappKt - vlsKt}\u00A0kt` };
}

function renderDetails(speeds: ApproachSpeeds): ReactElement {
  return (
    <ResultTable
      title="On the approach"
      headings={['', 'Target speed in', 'kt']}
      rows={[
        { cells: ['Green dot', 'CONF 0', String(speeds.greenDotKt)] },
        { cells: ['S', 'CONF 1', String(speeds.slatRetractionKt)] },
        {
          cells: [
            'F',
            speeds.configuration === 'FULL' ? 'CONF 2, 3' : 'CONF 2',
            String(speeds.flapRetractionKt),
          ],
        },
        {
          cells: ['VAPP', speeds.configuration === 'FULL' ? 'FULL' : 'CONF 3', String(speeds.vappKt)],
          status: 'selected',
        },
      ]}
      note={`VLS, the lowest selectable speed, is ${speeds.vlsConf3Kt}\u00A0kt in CONF 3 and ${speeds.vlsFullKt}\u00A0kt in FULL.`}
    />
  );
}

export function createSpeedsCalculator(
  context: CalculatorContext,
): Calculator<ApproachSpeedsInput, ApproachSpeeds> {
  return {
    form: createApproachSpeedsForm(context),
    sections: [{ rows: [['weightKg', 'headwindKt'], ['configuration']] }],
    calculate: (input) => calculateApproachSpeeds(input, context.getLimit),
    getVerdict: (speeds) => getVerdict(speeds, context.weightUnit),
    drawingLabel: 'A speed tape with VLS, VAPP, F, S, green dot and VFE',
    renderDrawing: (speeds, size) => <SpeedTapeDrawing speeds={speeds} size={size} />,
    renderDetails,
    assumptions: [
      "These are the speeds of this app's MCDU, derived from a simulator's stall speeds for an A320ceo at sea level.",
      'VAPP is VLS plus one third of the steady headwind. The addition is at least 5 kt and at most 15 kt.',
      'There is no addition for ice or a failure, and no correction for the CG.',
      'A real PFD shows only the symbols of the current configuration.',
    ],
    articleId: 'landing-performance',
  };
}
