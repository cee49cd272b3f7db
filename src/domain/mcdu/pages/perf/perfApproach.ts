import { createPerfTitle, createPhasePrompts } from './phasePrompts';
import {
  createRetractionSpeedCells,
  createTransitionAltitudeField,
  getLandingWeightKg,
} from './terminalFields';
import { findApproach, type Route } from '../../../navigation/route';
import { getVlsKt, type LandingConfiguration } from '../../../performance/characteristicSpeeds';
import { isDestinationDataDue } from '../../alerts';
import { createBaroMinimumFormat, RADIO_MINIMUM } from '../../entries/altitudeFormats';
import { createSpeedFormat } from '../../entries/performanceFormats';
import { QNH, TEMPERATURE, WIND } from '../../entries/weatherFormats';
import type { Plan } from '../../flight';
import { getApproachSpeedKt } from '../../forecast';
import { createEntryField, createPlanField } from '../../page/fields';
import {
  placeCells,
  type Field,
  type Fields,
  type PageContext,
  type PageView,
  type Update,
} from '../../page/pageView';
import { drawBoxes, drawBrackets, drawEditable, large, small, type Text } from '../../page/text';
import { updatePlan } from '../../page/updates';

/** BARO and RADIO exclude each other, and only an ILS approach offers RADIO. */
function createMinimumFields(context: PageContext, route: Route): Fields {
  const { baroMinimumFt, radioMinimum } = context.plan;
  const fallback = drawBrackets(5);
  const baroFormat = createBaroMinimumFormat(route.destination.elevationFt);
  const setMinimum = (minimum: Pick<Plan, 'baroMinimumFt' | 'radioMinimum'>): Update =>
    updatePlan(context, { baroMinimumFt: undefined, radioMinimum: undefined, ...minimum });
  const radioField = createEntryField(
    RADIO_MINIMUM,
    radioMinimum,
    (entry) => setMinimum({ radioMinimum: entry }),
    { label: 'RADIO', fallback },
  );
  return {
    R2: createEntryField(baroFormat, baroMinimumFt, (entry) => setMinimum({ baroMinimumFt: entry }), {
      label: 'BARO',
      fallback,
    }),
    R3: findApproach(route)?.type === 'ILS' ? radioField : undefined,
  };
}

function createConfigurationField(context: PageContext, configuration: LandingConfiguration): Field {
  const isSelected = context.plan.landingConfiguration === configuration;
  return {
    value: drawEditable(configuration + (isSelected ? ' ' : '*'), isSelected),
    onPress: () => updatePlan(context, { landingConfiguration: configuration }),
  };
}

export function createPerfApproachPage(context: PageContext): PageView {
  const { plan, model } = context;
  const { route } = plan;
  const weightKg = getLandingWeightKg(context);
  const isDue = isDestinationDataDue(context);
  const drawMissing = (mask: string, brackets: string): Text =>
    isDue ? drawBoxes(mask) : large('cyan', brackets);
  const approachName = route?.arrival.approachIdent ?? route?.arrival.runwayIdent;
  const vapp = weightKg === undefined ? '---' : small('cyan', String(getApproachSpeedKt(plan, weightKg)));
  return {
    title: createPerfTitle(context, 'approach', 'APPR'),
    fields: {
      L1: createPlanField(context, 'arrivalQnh', QNH, {
        label: 'QNH',
        fallback: drawMissing('####', '[  ]'),
      }),
      L2: createPlanField(context, 'arrivalTemperatureC', TEMPERATURE, {
        label: 'TEMP',
        fallback: drawMissing('###°', '[ ]°'),
      }),
      L3: createPlanField(context, 'arrivalWind', WIND, {
        label: 'MAG WIND',
        fallback: drawMissing('###°/###', '[ ]°/[ ]'),
      }),
      L4: createTransitionAltitudeField(context, 'arrivalTransitionAltitudeFt', route?.destination),
      L5: createPlanField(context, 'vappKt', createSpeedFormat(model), { label: 'VAPP', fallback: vapp }),
      R1: { label: 'FINAL', value: approachName ? large('green', approachName) : '------' },
      ...(route && createMinimumFields(context, route)),
      R4: { label: 'LDG CONF', ...createConfigurationField(context, 'CONF3') },
      R5: createConfigurationField(context, 'FULL'),
      ...createPhasePrompts(context, 'approach'),
    },
    cells: [
      ...createRetractionSpeedCells(weightKg, 9),
      ...placeCells(
        5,
        9,
        'VLS',
        weightKg === undefined
          ? '---'
          : large('green', String(getVlsKt(weightKg, plan.landingConfiguration))),
      ),
    ],
  };
}
