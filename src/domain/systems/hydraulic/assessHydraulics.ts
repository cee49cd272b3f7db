import { getHydraulicLosses } from './hydraulicLosses';
import type { HydraulicToggles } from './hydraulicToggles';
import { HYDRAULIC_SYSTEMS, solveHydraulics, type HydraulicState } from './solveHydraulics';
import { getEngineProcedureIds } from '../engines';
import { selectApplicable, type Assessment } from '../systemModel';

type Outcome = Pick<Assessment, 'severity' | 'headline' | 'controlLaw'> & { procedureId?: string };

/** By the lost systems, in the order of HYDRAULIC_SYSTEMS. */
const OUTCOMES: Record<string, Outcome> = {
  green: createOutcome('caution', 'Green system lost', 'normal', 'hydraulic-green-low-pressure'),
  blue: createOutcome('caution', 'Blue system lost', 'normal', 'hydraulic-blue-low-pressure'),
  yellow: createOutcome('caution', 'Yellow system lost', 'normal', 'hydraulic-yellow-low-pressure'),
  'green+blue': createOutcome('warning', 'Green and blue lost', 'alternate', 'hydraulic-green-blue'),
  'green+yellow': createOutcome('warning', 'Green and yellow lost', 'alternate', 'hydraulic-green-yellow'),
  'blue+yellow': createOutcome('warning', 'Blue and yellow lost', 'normal', 'hydraulic-blue-yellow'),
  'green+blue+yellow': { severity: 'warning', headline: 'All three systems lost' },
};

function createOutcome(
  severity: Outcome['severity'],
  headline: string,
  controlLaw: Outcome['controlLaw'],
  procedureId: string,
): Outcome {
  return { severity, headline, controlLaw, procedureId };
}

function isOnNormalPumps({ green, blue, yellow }: HydraulicState['sources']): boolean {
  return green === 'enginePump' && blue === 'electricPump' && yellow === 'enginePump';
}

function getPressurizedOutcome({ sources }: HydraulicState): Outcome {
  return isOnNormalPumps(sources)
    ? { severity: 'normal', headline: 'All three systems normal', controlLaw: 'normal' }
    : { severity: 'caution', headline: 'Pressure kept by a backup', controlLaw: 'normal' };
}

function describeSupplies({ sources }: HydraulicState): string[] {
  if (isOnNormalPumps(sources)) {
    return [
      'Engine 1 drives green, engine 2 drives yellow and an electric pump drives blue, each at {{limit:hydraulic-pressure}}.',
    ];
  }
  const { green, blue, yellow } = sources;
  return selectApplicable([
    [green === 'ptu', 'The PTU takes over green, driven by yellow. No fluid passes between them.'],
    [yellow === 'ptu', 'The PTU takes over yellow, driven by green. No fluid passes between them.'],
    [yellow === 'electricPump', 'The electric pump takes over yellow.'],
    [blue === 'rat', 'The RAT takes over blue, at {{limit:rat-pressure}}.'],
    [green === 'enginePump', 'Green stays on the engine 1 pump.'],
    [blue === 'electricPump', 'Blue stays on its electric pump.'],
    [yellow === 'enginePump', 'Yellow stays on the engine 2 pump.'],
  ]);
}

function getAdvice(state: HydraulicState, activeIds: HydraulicToggles): string[] {
  const { green, blue, yellow } = state.sources;
  const canRecoverBlue = !blue && !activeIds.has('blueReservoir');
  const canRecoverYellow = !yellow && !activeIds.has('yellowReservoir');
  const canPtuRecoverGreen = !green && !activeIds.has('greenReservoir') && yellow === 'enginePump';
  const canPtuRecoverYellow = canRecoverYellow && green === 'enginePump';
  return selectApplicable([
    [state.isPtuRacing, 'Switch the PTU off. It races against the empty system and overheats the good one.'],
    [
      state.isElectricPumpOverloaded,
      'Switch the PTU off. The electric pump is too small to carry green too.',
    ],
    [canPtuRecoverGreen || canPtuRecoverYellow, 'The fluid is intact, so the PTU in AUTO would restore it.'],
    [
      canRecoverYellow && state.hasAcPower && !activeIds.has('yellowElectricPumpOn'),
      'Yellow still has its fluid, so its electric pump can restore it.',
    ],
    [canRecoverBlue && !(green && yellow), 'Blue still has its fluid, so the RAT can restore it.'],
    [canRecoverBlue && Boolean(green && yellow), 'Leave the RAT stowed unless a second system fails.'],
    [!state.hasAcPower, 'Without a generator the electric pumps stop, and the RAT extends by itself.'],
    [blue === 'rat', 'Keep at least {{limit:rat-min-speed}}, or the RAT stalls.'],
    [!green, 'Lower the gear by gravity. It cannot be raised again.'],
    [Boolean(green) && !blue && !yellow, 'Lower the gear by gravity, to spare the only system left.'],
  ]);
}

export function assessHydraulics(activeIds: HydraulicToggles): Assessment {
  const state = solveHydraulics(activeIds);
  const lostSystems = HYDRAULIC_SYSTEMS.filter((system) => state.sources[system] === null);
  const { procedureId, ...outcome } = OUTCOMES[lostSystems.join('+')] ?? getPressurizedOutcome(state);
  return {
    ...outcome,
    supplies: describeSupplies(state),
    losses: getHydraulicLosses(lostSystems, activeIds),
    advice: getAdvice(state, activeIds),
    procedureIds: [...getEngineProcedureIds(activeIds), ...(procedureId ? [procedureId] : [])],
  };
}
