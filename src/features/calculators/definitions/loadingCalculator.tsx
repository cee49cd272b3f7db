import type { ReactElement } from 'react';

import type { CalculatorContext } from '../../../domain/calculators/calculatorContext';
import { LOADING_PHASES } from '../../../domain/calculators/loading/envelopes';
import { createLoadingForm, type LoadingInput } from '../../../domain/calculators/loading/loadingForm';
import { calculateLoadsheet, formatCg, type Loadsheet } from '../../../domain/calculators/loading/loadsheet';
import {
  EMPTY_AIRCRAFT,
  getBalancePoint,
  PASSENGER_WEIGHT_KG,
} from '../../../domain/calculators/loading/stations';
import { formatCount, formatNumber } from '../../../domain/units/formatNumber';
import { convertFromKg, formatWeight, type WeightUnit } from '../../../domain/units/weight';
import { EnvelopeChart } from '../../../instruments/calculators/EnvelopeChart';
import { Callout } from '../../../ui/Callout';
import type { Calculator, Verdict } from '../calculator';
import { ResultTable } from '../ResultTable';

function getVerdict({ phases: { takeoff }, exceedances }: Loadsheet, weightUnit: WeightUnit): Verdict {
  if (exceedances.length === 0) {
    const detail = `Takeoff at ${formatWeight(takeoff.weightKg, weightUnit)}, CG ${formatCg(takeoff.cgPercentMac)} MAC`;
    return { status: 'within', title: 'Within limits', detail };
  }
  return {
    status: 'exceeded',
    title: `${formatCount(exceedances.length, 'limit')} exceeded`,
    detail: exceedances.map(({ title }) => title).join('. '),
  };
}

function renderDetails(loadsheet: Loadsheet, weightUnit: WeightUnit): ReactElement {
  const phases = LOADING_PHASES.map((phase) => loadsheet.phases[phase]);
  const formatCell = (weightKg: number): string => formatNumber(convertFromKg(weightKg, weightUnit));
  return (
    <>
      {loadsheet.exceedances.map(({ title, detail }) => (
        <Callout
          key={title}
          icon="triangle-alert"
          title={title}
          text={detail}
          color="warning"
          fill="warningTint"
        />
      ))}
      <ResultTable
        title="Weights"
        headings={['', `Weight\n${weightUnit}`, `Maximum\n${weightUnit}`]}
        rows={phases.map(({ name, weightKg, maxWeightKg, isTooHeavy }) => ({
          cells: [name, formatCell(weightKg), formatCell(maxWeightKg)],
          status: isTooHeavy ? 'exceeded' : undefined,
        }))}
        note={`The payload is ${formatWeight(loadsheet.payloadKg, weightUnit)}, with ${formatCount(loadsheet.passengerCount, 'passenger')}.`}
      />
      <ResultTable
        title="Centre of gravity, % MAC"
        headings={['', 'Forward\nlimit', 'CG', 'Aft\nlimit']}
        firstColumnFlex={1.5}
        rows={phases.map(({ name, forwardPercentMac, cgPercentMac, aftPercentMac, exceededCgLimit }) => ({
          cells: [name, ...[forwardPercentMac, cgPercentMac, aftPercentMac].map((value) => value.toFixed(1))],
          status: exceededCgLimit && 'exceeded',
        }))}
      />
    </>
  );
}

export function createLoadingCalculator(context: CalculatorContext): Calculator<LoadingInput, Loadsheet> {
  const { weightUnit } = context;
  const emptyCg = formatCg(getBalancePoint([EMPTY_AIRCRAFT]).cgPercentMac);
  return {
    form: createLoadingForm(context),
    sections: [
      {
        title: 'Passengers',
        rows: [
          ['zoneA', 'zoneB'],
          ['zoneC', 'zoneD'],
        ],
      },
      {
        title: 'Baggage and cargo',
        rows: [
          ['hold1', 'hold3'],
          ['hold4', 'hold5'],
        ],
      },
      { title: 'Fuel', rows: [['takeoffFuelKg', 'tripFuelKg']] },
    ],
    calculate: (input) => calculateLoadsheet(input, context),
    getVerdict: (loadsheet) => getVerdict(loadsheet, weightUnit),
    drawingLabel: 'The zero fuel, takeoff and landing points on the A320neo CG envelope',
    renderDrawing: (loadsheet, size) => (
      <EnvelopeChart loadsheet={loadsheet} weightUnit={weightUnit} size={size} />
    ),
    renderDetails: (loadsheet) => renderDetails(loadsheet, weightUnit),
    assumptions: [
      "The CG envelope and the station arms are an A320neo's, from a simulator. The envelope is cut off at the lower maximum weights of this app's A320ceo.",
      'The heavy outline is the takeoff envelope, the thin one is for landing and the dashed one is for zero fuel.',
      `The empty aircraft weighs ${formatWeight(EMPTY_AIRCRAFT.weightKg, weightUnit)} with its CG at ${emptyCg} MAC. Each passenger weighs ${formatWeight(PASSENGER_WEIGHT_KG, weightUnit)}.`,
      'Fuel fills the outer, inner and centre tanks in that order, and burns in reverse. The outer tanks drain into the inner tanks when those are down to {{limit:outer-tank-transfer-quantity}}.',
      "Taxi fuel, the CG between takeoff and landing, and an operator's margins are left out.",
    ],
    articleId: 'weight-and-balance',
  };
}
