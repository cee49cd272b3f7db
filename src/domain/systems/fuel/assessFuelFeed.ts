import { FUEL_TOGGLES, type FuelToggles } from './fuelToggles';
import { findDrainingWing, solveFuelFeed, type FeedSource, type FuelState, type Wing } from './solveFuelFeed';
import { getEngineProcedureIds, haveBothEnginesFailed } from '../engines';
import { removeEmptyGroups, selectApplicable, type Assessment, type LossGroup } from '../systemModel';

const WINGS = ['left', 'right'] as const;
const ENGINE_NAMES: Record<Wing, string> = { left: 'Engine 1', right: 'Engine 2' };

function listGravityFedWings(state: FuelState): Wing[] {
  return WINGS.filter((wing) => state[wing].isEngineRunning && state[wing].source === 'gravity');
}

function isCenterFuelTrapped(state: FuelState, activeIds: FuelToggles): boolean {
  return !activeIds.has('centerTankEmpty') && WINGS.every((wing) => state[wing].centerPump !== 'running');
}

function getOutcome(state: FuelState, activeIds: FuelToggles): Pick<Assessment, 'severity' | 'headline'> {
  if (haveBothEnginesFailed(activeIds)) return { severity: 'warning', headline: 'Both engines out' };
  const [gravityFedWing, otherGravityFedWing] = listGravityFedWings(state);
  const drainingWing = findDrainingWing(state);
  const hasFailure = FUEL_TOGGLES.some(({ id, kind }) => kind === 'failure' && activeIds.has(id));
  const [headline] = selectApplicable([
    [otherGravityFedWing !== undefined, 'Both engines on gravity feed'],
    [gravityFedWing !== undefined, `${ENGINE_NAMES[gravityFedWing ?? 'left']} on gravity feed`],
    [drainingWing !== undefined, `The ${drainingWing} wing gets lighter`],
    [isCenterFuelTrapped(state, activeIds), 'Centre tank fuel out of reach'],
    [hasFailure, 'Feed pressure kept'],
  ]);
  return headline ? { severity: 'caution', headline } : { severity: 'normal', headline: 'Normal feed' };
}

function describeSource(source: FeedSource, wing: Wing): string {
  switch (source) {
    case 'center':
      return 'the centre tank, which overrides the wing pumps';
    case 'bothWings':
      return 'both wings, which the crossfeed joins';
    case 'gravity':
      return `the ${wing} wing by suction, with no pump pressure`;
    default:
      return source === wing ? `the ${wing} wing pumps` : `the ${source} wing pumps, through the crossfeed`;
  }
}

function describeSupplies(state: FuelState, activeIds: FuelToggles): string[] {
  const [leftText, rightText] = WINGS.map((wing) => describeSource(state[wing].source, wing));
  const isFeedShared = leftText === rightText && WINGS.every((wing) => state[wing].isEngineRunning);
  const hasApuPressure = state.left.source !== 'gravity';
  return selectApplicable([
    [isFeedShared, `Both engines draw from ${leftText}.`],
    [!isFeedShared && state.left.isEngineRunning, `Engine 1 draws from ${leftText}.`],
    [!isFeedShared && state.right.isEngineRunning, `Engine 2 draws from ${rightText}.`],
    [activeIds.has('apuOn') && hasApuPressure, 'The APU draws from the left feed line.'],
    [activeIds.has('apuOn') && !hasApuPressure, "The APU's own pump takes over, on the left feed line."],
  ]);
}

function getLosses(state: FuelState, activeIds: FuelToggles): LossGroup[] {
  const listWings = (runningPumpCount: number): string[] =>
    WINGS.filter(
      (wing) => state[wing].wingPumps.filter((pump) => pump === 'running').length === runningPumpCount,
    ).map((wing) => `${wing} wing`);
  const hasOneCenterPump = WINGS.filter((wing) => state[wing].centerPump === 'running').length === 1;
  return removeEmptyGroups([
    { title: 'Pump pressure', items: listWings(0) },
    {
      title: 'Usable fuel',
      items: selectApplicable([
        [isCenterFuelTrapped(state, activeIds), 'centre tank, which has no gravity feed'],
      ]),
    },
    {
      title: 'Pump redundancy',
      items: [...listWings(1), ...selectApplicable([[hasOneCenterPump, 'centre tank']])],
    },
  ]);
}

function getAdvice(state: FuelState, activeIds: FuelToggles): string[] {
  const isOnGravity = listGravityFedWings(state).length > 0;
  const sources = WINGS.map((wing) => state[wing].source);
  const isCrossfeedOpen = activeIds.has('crossfeedOn');
  const drainingWing = findDrainingWing(state);
  return selectApplicable([
    [isOnGravity, 'Select ignition, avoid negative g and descend to the gravity feed ceiling.'],
    [
      isOnGravity && sources.some((source) => source !== 'gravity'),
      'If there is no leak, the crossfeed can bring pump pressure from the other side.',
    ],
    [
      !isOnGravity && drainingWing !== undefined && sources.includes('center'),
      'If there is no leak, open the crossfeed so that one centre pump feeds both sides.',
    ],
    [
      drainingWing !== undefined,
      `The ${drainingWing} wing is being used and the other is not. The imbalance advisory comes at {{limit:fuel-imbalance-advisory}}.`,
    ],
    [isCrossfeedOpen, 'Rule out a leak first. An open crossfeed would feed it from both wings.'],
    [
      haveBothEnginesFailed(activeIds) && !activeIds.has('apuOn'),
      'Without a generator every tank pump stops.',
    ],
  ]);
}

export function assessFuelFeed(activeIds: FuelToggles): Assessment {
  const state = solveFuelFeed(activeIds);
  return {
    ...getOutcome(state, activeIds),
    supplies: describeSupplies(state, activeIds),
    losses: getLosses(state, activeIds),
    advice: getAdvice(state, activeIds),
    procedureIds: [
      ...getEngineProcedureIds(activeIds),
      ...selectApplicable([
        [listGravityFedWings(state).length > 0, 'gravity-fuel-feed'],
        [findDrainingWing(state) !== undefined, 'fuel-imbalance'],
        [activeIds.has('crossfeedOn'), 'fuel-leak'],
      ]),
    ],
  };
}
