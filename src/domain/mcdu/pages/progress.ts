import { setCruiseAltitude } from './cruiseEntries';
import { getBearingDeg, getDistanceNm } from '../../navigation/coordinates';
import type { Fix } from '../../navigation/navigationDatabase';
import { createAltitudeFormat } from '../entries/altitudeFormats';
import type { EntryFormat } from '../entries/entryFormat';
import { parseFix, REQUIRED_ACCURACY } from '../entries/navigationFormats';
import { isPhaseAfter, type FlightPhase } from '../flight';
import { getForecast, getGrossWeightKg, PHASE_STAGES } from '../forecast';
import { createEntryField } from '../page/fields';
import { formatBearing, formatFlightLevel } from '../page/formatValue';
import { placeCells, type Field, type Fields, type PageContext, type PageView } from '../page/pageView';
import { drawBrackets, large, small, type Text } from '../page/text';
import { updateFlight } from '../page/updates';
import { getPresentPosition } from '../planContext';
import type { McduColor } from '../screen';

const PHASE_DISPLAYS: Record<FlightPhase, { name: string; requiredAccuracyNm: number }> = {
  preflight: { name: 'TO', requiredAccuracyNm: 1 },
  takeoff: { name: 'TO', requiredAccuracyNm: 1 },
  climb: { name: 'CLB', requiredAccuracyNm: 2 },
  cruise: { name: 'CRZ', requiredAccuracyNm: 2 },
  descent: { name: 'DES', requiredAccuracyNm: 2 },
  approach: { name: 'APPR', requiredAccuracyNm: 0.3 },
  goAround: { name: 'GA', requiredAccuracyNm: 1 },
};
const ESTIMATED_ACCURACY_NM = 0.08;

function createCruiseField(context: PageContext): Field {
  const { plan, phase, model } = context;
  const isShown = plan.cruiseAltitudeFt !== undefined && phase !== 'descent' && phase !== 'approach';
  return {
    label: ' CRZ',
    value: isShown ? large('cyan', formatFlightLevel(plan.cruiseAltitudeFt ?? 0)) : '-----',
    onEnter: plan.route && ((text) => setCruiseAltitude(context, createAltitudeFormat(model).parse(text))),
  };
}

function createVerticalDeviationField(context: PageContext): Field | undefined {
  const deviationFt = getForecast(context)?.prediction.verticalDeviationFt;
  if (deviationFt === undefined || PHASE_STAGES[context.phase] !== 'descent') return undefined;
  const roundedFt = Math.round(deviationFt / 10) * 10;
  return {
    value: [
      small('white', 'VDEV='),
      large('green', `${roundedFt < 0 ? '' : '+'}${roundedFt}`),
      small('white', 'FT'),
    ],
  };
}

function createBearingFields(context: PageContext): Fields {
  const { progressFix } = context.flight;
  const position = getPresentPosition(context);
  const format: EntryFormat<Fix> = {
    parse: (text) => parseFix(context, text),
    format: ({ ident }) => ident.padEnd(7),
  };
  const field = createEntryField(format, progressFix, (fix) => updateFlight(context, { progressFix: fix }), {
    fallback: drawBrackets(7),
  });
  const describeFix = (fix: Fix): string =>
    ` ${formatBearing(getBearingDeg(position, fix.position))}/${Math.min(getDistanceNm(position, fix.position), 9999).toFixed(1)}`;
  return {
    L4: {
      label: ' BRG /DIST',
      value: progressFix ? large('green', describeFix(progressFix)) : small('white', ' ---°/----.-'),
    },
    R4: { ...field, value: [small('white', 'TO '), field.value] },
  };
}

export function createProgressPage(context: PageContext): PageView {
  const { flight, plan, phase, model } = context;
  const { name, requiredAccuracyNm } = PHASE_DISPLAYS[phase];
  const weightKg = getGrossWeightKg(context);
  const drawLevel = (color: McduColor, getAltitudeFt: (weightKg: number) => number, stepFt: number): Text =>
    weightKg === undefined
      ? '-----'
      : large(color, formatFlightLevel(Math.floor(getAltitudeFt(weightKg) / stepFt) * stepFt));
  const isAccurate =
    flight.isIrsAligned && ESTIMATED_ACCURACY_NM <= (flight.requiredAccuracyNm ?? requiredAccuracyNm);
  return {
    title: [large('green', name), plan.flightNumber && ` ${plan.flightNumber}`],
    fields: {
      L1: createCruiseField(context),
      R1: { label: 'REC MAX ', value: [drawLevel('magenta', model.getMaximumAltitudeFt, 100), ' '] },
      R2: createVerticalDeviationField(context),
      ...createBearingFields(context),
      R5: { value: flight.isIrsAligned ? large('green', 'GPS PRIMARY') : undefined },
      L6: createEntryField(
        REQUIRED_ACCURACY,
        flight.requiredAccuracyNm,
        (accuracyNm) => updateFlight(context, { requiredAccuracyNm: accuracyNm }),
        {
          label: 'REQUIRED',
          fallback: small('cyan', REQUIRED_ACCURACY.format(requiredAccuracyNm)),
        },
      ),
      R6: {
        label: 'ESTIMATED',
        value: flight.isIrsAligned ? small('green', REQUIRED_ACCURACY.format(ESTIMATED_ACCURACY_NM)) : '----',
      },
    },
    cells: [
      ...placeCells(
        1,
        9,
        ' OPT',
        isPhaseAfter(phase, 'cruise') ? '-----' : drawLevel('green', model.getOptimumAltitudeFt, 500),
      ),
      ...placeCells(6, 9, 'ACCUR', isAccurate ? large('green', 'HIGH') : large('amber', 'LOW')),
    ],
  };
}
